import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { Resolution, TaskResolution } from "@/lib/api/types";

export const TASK_RESOLUTIONS: readonly TaskResolution[] = [
  "remediated",
  "not_applicable",
  "risk_accepted",
];

export const RESOLUTIONS: readonly Resolution[] = ["reviewed", ...TASK_RESOLUTIONS];

export const RESOLUTION_DETAILS: Record<
  Resolution,
  { label: string; description: string; icon: IconName; tone: Tone }
> = {
  reviewed: { label: "Reviewed", description: "Read and assessed", icon: "show", tone: "accent" },
  remediated: {
    label: "Remediated",
    description: "Fixed or mitigated",
    icon: "checkCircle",
    tone: "accent",
  },
  not_applicable: {
    label: "Not applicable",
    description: "Doesn't affect us",
    icon: "exclude",
    tone: "neutral",
  },
  risk_accepted: {
    label: "Risk accepted",
    description: "Affects us, and stays as it is",
    icon: "warning",
    tone: "medium",
  },
};
