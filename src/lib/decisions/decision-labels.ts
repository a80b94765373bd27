import type { DecisionRecord } from "@/lib/decisions/decision-form";
import { formatDateTime } from "@/lib/format/dates";

export function formatAuthorship({
  userEmail,
  at,
}: Pick<DecisionRecord, "userEmail" | "at">): string {
  return `By ${userEmail ?? "a former member"} · ${formatDateTime(at)}`;
}
