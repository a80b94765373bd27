import type { IconName } from "@/constants/icons";
import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { Tone } from "@/constants/theme";
import type { TaskState } from "@/lib/api/types";
import { formatAuthorship } from "@/lib/decisions/decision-labels";

interface TaskStateBadge {
  label: string;
  icon: IconName;
  tone: Tone;
  /** False once no task is open, when the badge replaces the item's deadline. */
  hasOpenTasks: boolean;
}

/** Summarises the tasks of an item's CVEs. */
export function describeTaskState({
  openCount,
  resolvedCount,
  resolution,
}: TaskState): TaskStateBadge {
  if (openCount > 0) {
    const label =
      resolvedCount > 0 ? `${resolvedCount} of ${resolvedCount + openCount} resolved` : "To do";
    return { label, icon: "checkAll", tone: "neutral", hasOpenTasks: true };
  }
  if (resolvedCount === 0) {
    return {
      label: "Your version isn't listed",
      icon: "check",
      tone: "neutral",
      hasOpenTasks: false,
    };
  }
  if (resolution === null)
    return { label: "Resolved", icon: "checkCircle", tone: "accent", hasOpenTasks: false };
  const { label, icon, tone } = RESOLUTION_DETAILS[resolution];
  return { label, icon, tone, hasOpenTasks: false };
}

/** Returns who made the newest decision and when, or null while a task is open. */
export function formatStateAuthorship({
  openCount,
  resolvedCount,
  resolvedAt,
  resolvedBy,
}: TaskState): string | null {
  if (openCount > 0 || resolvedAt === null) return null;
  return formatAuthorship({ userEmail: resolvedBy?.email ?? null, at: resolvedAt }, resolvedCount);
}
