import type { DecisionRecord } from "@/lib/decisions/decision-form";
import { formatDateTime } from "@/lib/format/dates";

/** With a `decisionCount` above 1, `userEmail` and `at` are those of the newest decision. */
export function formatAuthorship(
  { userEmail, at }: Pick<DecisionRecord, "userEmail" | "at">,
  decisionCount = 1,
): string {
  const prefix = decisionCount > 1 ? "Latest by" : "By";
  return `${prefix} ${userEmail ?? "a former member"} · ${formatDateTime(at)}`;
}
