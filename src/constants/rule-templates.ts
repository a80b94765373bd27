import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { FeatureId } from "@/lib/api/types";
import type { RuleTemplateFields } from "@/lib/rules/rule-form";

export interface RuleTemplate {
  id: string;
  description: string;
  icon: IconName;
  iconTone: Tone;
  /** The paid feature that `fields` needs. */
  featureId?: FeatureId;
  fields: Pick<RuleTemplateFields, "name"> & Partial<RuleTemplateFields>;
}

export const RULE_TEMPLATES: RuleTemplate[] = [
  {
    id: "my-products",
    description: "In any product you follow, now or later",
    icon: "product",
    iconTone: "accent",
    fields: { name: "Critical flaws in my products", includesFollowedProducts: true },
  },
  {
    id: "my-products-high",
    description: "Everything worth a patch window",
    icon: "severity",
    iconTone: "high",
    featureId: "rule_severities",
    fields: {
      name: "Critical and High in my products",
      includesFollowedProducts: true,
      severities: ["critical", "high"],
    },
  },
  {
    id: "my-products-exploits",
    description: "Public exploit code, or attacks",
    icon: "exploit",
    iconTone: "critical",
    featureId: "min_exploitation",
    fields: {
      name: "Exploits for my products",
      includesFollowedProducts: true,
      severities: [],
      minExploitation: "poc",
    },
  },
  {
    id: "edge-devices",
    description: "Critical flaws in firewalls and VPNs",
    icon: "globe",
    iconTone: "accent",
    fields: {
      name: "Edge devices",
      products: [
        { id: "fortios", name: "FortiOS" },
        { id: "pan-os", name: "PAN-OS" },
        { id: "cisco-asa", name: "Cisco ASA" },
        { id: "netscaler", name: "NetScaler" },
        { id: "sonicos", name: "SonicOS" },
        { id: "ivanti-connect-secure", name: "Ivanti Connect Secure" },
      ],
    },
  },
  {
    id: "microsoft",
    description: "Critical flaws in Windows and its servers",
    icon: "organisation",
    iconTone: "low",
    fields: {
      name: "Microsoft",
      products: [
        { id: "windows", name: "Windows" },
        { id: "windows-server", name: "Windows Server" },
        { id: "exchange-server", name: "Exchange Server" },
        { id: "sharepoint", name: "SharePoint Server" },
      ],
    },
  },
  {
    id: "linux-servers",
    description: "Critical flaws in the kernel, SSH and TLS",
    icon: "cloud",
    iconTone: "medium",
    fields: {
      name: "Linux servers",
      products: [
        { id: "linux-kernel", name: "Linux kernel" },
        { id: "openssh", name: "OpenSSH" },
        { id: "openssl", name: "OpenSSL" },
        { id: "glibc", name: "GNU C Library" },
        { id: "sudo", name: "Sudo" },
      ],
    },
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
