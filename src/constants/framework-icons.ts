import type { IconName } from "@/constants/icons";

const FRAMEWORK_ICONS: Record<string, IconName> = {
  "nist-csf": "severity",
  "nist-800-53": "government",
  "iso-27001": "globe",
  "soc-2": "checkAll",
  "pci-dss": "payment",
  hipaa: "health",
  gdpr: "privacy",
  ccpa: "person",
  sox: "chart",
  "sec-cyber": "document",
  nis2: "organisation",
  dora: "trendUp",
  cmmc: "key",
  fedramp: "cloud",
  "nerc-cip": "power",
};

/** The server defines the list of frameworks, so an id without an icon gets the tab's shield. */
export function getFrameworkIcon(frameworkId: string): IconName {
  return FRAMEWORK_ICONS[frameworkId] ?? "compliance";
}
