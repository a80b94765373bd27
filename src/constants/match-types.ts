import type { IconName } from "@/constants/icons";
import type { MatchType } from "@/lib/api/types";

export const MATCH_TYPES: readonly MatchType[] = ["direct", "scope", "control"];

export const MATCH_TYPE_DETAILS: Record<
  MatchType,
  { label: string; icon: IconName; explanation: string }
> = {
  direct: {
    label: "Direct",
    icon: "document",
    explanation: "The item names the framework, or comes from its regulator.",
  },
  scope: {
    label: "In scope",
    icon: "globe",
    explanation: "An incident or flaw in the sector or the data that the framework governs.",
  },
  control: {
    label: "Control",
    icon: "exploited",
    explanation:
      "A flaw that CISA lists as exploited, which bears on the framework's patching control.",
  },
};
