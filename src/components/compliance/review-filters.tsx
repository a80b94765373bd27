import type { ReactElement } from "react";

import { FrameworkProgress } from "@/components/compliance/framework-progress";
import { PeriodControl } from "@/components/frameworks/period-control";
import { ScopeRow } from "@/components/frameworks/scope-row";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ListSection } from "@/components/ui/list-section";
import { useScopeSwitch } from "@/hooks/frameworks/use-product-scope";
import type { ComplianceDashboard } from "@/lib/api/types";
import { findCounts } from "@/lib/compliance/dashboard-counts";
import { describeOverdueCount, formatCoverage } from "@/lib/compliance/labels";
import type { ReviewFilter, ReviewStatus } from "@/lib/compliance/review-filter";

interface ReviewFiltersProps {
  filter: ReviewFilter;
  dashboard: ComplianceDashboard | undefined;
  onChange: (change: Partial<ReviewFilter>) => void;
  /** Undefined during a selection. */
  onStartSelection: (() => void) | undefined;
}

/** The drill-down's period, progress and statuses. Each status shows the length of its list. */
export function ReviewFilters({
  filter,
  dashboard,
  onChange,
  onStartSelection,
}: ReviewFiltersProps): ReactElement {
  const { followedCount, isScoped } = useScopeSwitch();
  const framework = dashboard?.frameworks.find(({ id }) => id === filter.framework);
  const counts = dashboard && findCounts(dashboard, filter.framework);
  const overdueCount = (framework ?? dashboard)?.overdueCount;

  function renderChip(
    status: ReviewStatus,
    label: string,
    count: number | undefined,
  ): ReactElement {
    return (
      <Chip
        label={count === undefined ? label : `${label} ${count.toLocaleString("en")}`}
        dotColor={status === "overdue" ? "critical" : undefined}
        isSelected={filter.status === status}
        onPress={() => onChange({ status })}
      />
    );
  }

  return (
    <>
      <PeriodControl days={filter.days} onChange={(days) => onChange({ days })} />
      {dashboard && counts && (
        <Card>
          <FrameworkProgress
            name={framework?.name ?? formatCoverage(dashboard)}
            subject={framework?.subject ?? "Each item counts once"}
            counts={counts}
            isPinned={framework?.isPinned}
          />
        </Card>
      )}
      <ListSection>
        <ScopeRow />
      </ListSection>
      <ChipGroup isScrollable>
        {renderChip("open", "Open", counts?.open)}
        {(Boolean(overdueCount) || filter.status === "overdue") &&
          renderChip("overdue", "Past due", overdueCount)}
        {renderChip("acknowledged", "Acknowledged", counts?.acknowledged)}
        {renderChip("all", "All", counts?.total)}
      </ChipGroup>
      {filter.status === "overdue" && Boolean(overdueCount) && (
        <Banner
          tone="neutral"
          message={describeOverdueCount(followedCount, isScoped)}
          action={
            isScoped && onStartSelection
              ? { label: "Select", onPress: onStartSelection }
              : undefined
          }
        />
      )}
    </>
  );
}
