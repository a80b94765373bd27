import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { FeatureId } from "@/lib/api/types";
import type { RuleFields } from "@/lib/rules/rule-form";

export interface RuleTemplate {
  id: string;
  description: string;
  icon: IconName;
  iconTone: Tone;
  /** The paid feature that `fields` needs. */
  featureId?: FeatureId;
  fields: Pick<RuleFields, "name"> & Partial<RuleFields>;
}

export const RULE_TEMPLATES: RuleTemplate[] = [
  {
    id: "edge-devices",
    description: "Critical flaws in firewalls and VPNs",
    icon: "globe",
    iconTone: "accent",
    fields: {
      name: "Edge devices",
      keywords: ["fortios", "pan-os", "netscaler", "sonicwall", "ivanti", '"vpn"'],
    },
  },
  {
    id: "microsoft",
    description: "Critical flaws in Windows and its servers",
    icon: "organisation",
    iconTone: "low",
    fields: {
      name: "Microsoft",
      keywords: ["windows server", "exchange server", "sharepoint", "active directory"],
    },
  },
  {
    id: "linux-servers",
    description: "Critical flaws in the kernel, SSH and TLS",
    icon: "product",
    iconTone: "medium",
    fields: { name: "Linux servers", keywords: ["linux kernel", "openssl", "glibc", '"ssh"'] },
  },
  {
    id: "exploited",
    description: "Anything CISA lists as exploited",
    icon: "exploited",
    iconTone: "critical",
    featureId: "kev_only",
    fields: { name: "Exploited now", severities: [], kevOnly: true },
  },
  {
    id: "high-epss",
    description: "An EPSS score of 50% or more",
    icon: "trendUp",
    iconTone: "high",
    featureId: "min_epss",
    fields: { name: "Likely to be exploited", severities: [], minEpss: 0.5 },
  },
  {
    id: "card-data",
    description: "News and flaws that touch PCI DSS",
    icon: "compliance",
    iconTone: "low",
    featureId: "frameworks",
    fields: { name: "Card data", severities: [], frameworks: ["pci-dss"] },
  },
];
