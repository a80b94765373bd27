import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import type { ReviewFilter, ReviewStatus } from "@/lib/compliance/review-filter";

interface ReviewEmptyStateProps {
  filter: ReviewFilter;
  onChange: (change: Partial<ReviewFilter>) => void;
}

const EMPTY_TEXTS: Record<ReviewStatus, { title: string; message: string }> = {
  open: { title: "Nothing open", message: "is waiting for review." },
  overdue: { title: "Nothing past due", message: "is open past CISA's due date." },
  acknowledged: { title: "Nothing acknowledged", message: "has been acknowledged yet." },
  all: { title: "No matching items", message: "matched." },
};

export function ReviewEmptyState({
  filter: { days, status },
  onChange,
}: ReviewEmptyStateProps): ReactElement {
  const { title, message } = EMPTY_TEXTS[status];
  const hasPeriod = status !== "overdue";
  const isDone = status === "open" || status === "overdue";

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (hasPeriod && days === 30)
      return { label: "Show 90 days", onPress: () => onChange({ days: 90 }) };
    if (status === "all") return undefined;
    return { label: "Show all items", onPress: () => onChange({ status: "all" }) };
  }

  return (
    <EmptyState
      icon={isDone ? "checkCircle" : "compliance"}
      title={title}
      message={hasPeriod ? `No item of the last ${days} days ${message}` : `No item ${message}`}
      action={getAction()}
    />
  );
}
