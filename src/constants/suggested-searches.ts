import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { EMPTY_FILTERS, type SearchFilters } from "@/lib/search/filters";

interface SuggestedSearch {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  filters: SearchFilters;
}

/** Each uses only filters that every tier has. */
export const SUGGESTED_SEARCHES: SuggestedSearch[] = [
  {
    title: "Critical this week",
    description: "The worst of the last 7 days",
    icon: "severity",
    tone: "critical",
    filters: { ...EMPTY_FILTERS, severity: ["critical"], days: 7 },
  },
  {
    title: "Under attack",
    description: "Exploited flaws, highest EPSS first",
    icon: "exploited",
    tone: "high",
    filters: { ...EMPTY_FILTERS, tag: ["exploited"], sort: "epss" },
  },
  {
    title: "Government advisories",
    description: "From CISA, NIST, the FBI and others",
    icon: "government",
    tone: "low",
    filters: { ...EMPTY_FILTERS, sourceType: ["government"] },
  },
];
