import { router, Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { AcknowledgementSheet } from "@/components/compliance/acknowledgement-sheet";
import { EvidenceSheet } from "@/components/compliance/evidence-sheet";
import { ReviewCard } from "@/components/compliance/review-card";
import { ReviewEmptyState } from "@/components/compliance/review-empty-state";
import { ReviewFilters } from "@/components/compliance/review-filters";
import { SelectionBar } from "@/components/decisions/selection-bar";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { HeaderActions } from "@/components/navigation/header-actions";
import { QueryList } from "@/components/ui/query-list";
import { useComplianceItems, useDashboard } from "@/hooks/compliance/use-compliance";
import { useExportEvidence } from "@/hooks/compliance/use-export-evidence";
import { useItemSelection } from "@/hooks/compliance/use-item-selection";
import { useReviewActions } from "@/hooks/compliance/use-review-actions";
import { useTogglePin } from "@/hooks/frameworks/use-toggle-pin";
import { flattenPages } from "@/lib/api/pagination";
import { matchesStatus, type ReviewFilter } from "@/lib/compliance/review-filter";
import type { MenuItem } from "@/services/dialogs";
import type { HeaderAction } from "@/services/navigation-chrome";

interface ReviewListProps {
  initialFilter: ReviewFilter;
}

/** The dashboard's drill-down: the items included in a count, to acknowledge or reopen. */
export function ReviewList({ initialFilter }: ReviewListProps): ReactElement {
  const [filter, setFilter] = useState(initialFilter);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const dashboardQuery = useDashboard(filter.days);
  const query = useComplianceItems(filter);
  const selection = useItemSelection(query);
  const actions = useReviewActions();
  const exportEvidence = useExportEvidence();
  const togglePin = useTogglePin();
  const framework = dashboardQuery.data?.frameworks.find(({ id }) => id === filter.framework);
  const entries = flattenPages(query.data)?.filter((entry) => matchesStatus(entry, filter.status));

  function changeFilter(change: Partial<ReviewFilter>): void {
    selection.endSelection();
    setFilter({ ...filter, ...change });
  }

  function listMenuItems(): MenuItem[] {
    const exportItems: MenuItem[] = [
      { label: "Export this list", icon: "share", onPress: () => exportEvidence.mutate(filter) },
      { label: "Export other dates", icon: "calendar", onPress: () => setIsExportOpen(true) },
    ];
    if (!framework) return exportItems;
    const { id, shortName, isPinned } = framework;
    return [
      {
        label: `About ${shortName}`,
        icon: "info",
        onPress: () => router.push({ pathname: "/frameworks/[id]", params: { id } }),
      },
      {
        label: isPinned ? "Unpin" : "Pin",
        icon: isPinned ? "unpin" : "pin",
        onPress: () => togglePin(framework),
      },
      ...exportItems,
    ];
  }

  const headerActions: HeaderAction[] = selection.isActive
    ? [{ kind: "prominent", label: "Done", onPress: selection.endSelection }]
    : [
        {
          kind: "icon",
          icon: "checkAll",
          label: "Select items",
          isDisabled: !entries?.some((entry) => !entry.acknowledgement),
          onPress: selection.startSelection,
        },
        { kind: "menu", icon: "more", label: "More", items: listMenuItems() },
      ];

  return (
    <>
      <Stack.Screen options={{ title: framework?.shortName ?? "Review" }} />
      <HeaderActions right={headerActions} />
      <QueryList
        query={{
          ...query,
          // Acknowledging every loaded item empties the list although further pages exist.
          isPending: query.isPending || (query.hasNextPage && !query.error),
          refetch: () => Promise.all([query.refetch(), dashboardQuery.refetch()]),
        }}
        items={entries}
        extraData={selection}
        getItemKey={({ item }) => item.id}
        getItemType={({ acknowledgement }) => (acknowledgement ? "acknowledged" : "open")}
        renderItem={(entry) => <ReviewCard entry={entry} actions={actions} selection={selection} />}
        skeleton={<ItemCardSkeleton />}
        emptyState={<ReviewEmptyState filter={filter} onChange={changeFilter} />}
        header={
          <ReviewFilters
            filter={filter}
            dashboard={dashboardQuery.data}
            onChange={changeFilter}
            onStartSelection={selection.isActive ? undefined : selection.startSelection}
          />
        }
      />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          actionLabel="Acknowledge"
          onAction={() => actions.openBulkSheet(selection.selectedItems, selection.endSelection)}
        />
      )}
      {dashboardQuery.data && (
        <EvidenceSheet
          dashboard={dashboardQuery.data}
          frameworkId={filter.framework}
          isOpen={isExportOpen}
          onClose={() => setIsExportOpen(false)}
        />
      )}
      {actions.sheetProps && <AcknowledgementSheet {...actions.sheetProps} />}
    </>
  );
}
