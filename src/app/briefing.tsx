import { router, Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { BriefingCard, BriefingCardSkeleton } from "@/components/briefing/briefing-card";
import { BriefingTotals } from "@/components/briefing/briefing-totals";
import { HeaderActions } from "@/components/navigation/header-actions";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useToast } from "@/components/ui/toast";
import { useBriefing } from "@/hooks/briefing/use-briefing";
import { flattenPages } from "@/lib/api/pagination";
import {
  formatSharedBriefing,
  PERIOD_LABELS,
  type BriefingHours,
} from "@/lib/briefing/briefing-labels";
import { useServices } from "@/services/services";

const PERIOD_OPTIONS = ([24, 168] as const).map((value) => ({
  value,
  label: PERIOD_LABELS[value],
}));

export default function BriefingScreen(): ReactElement {
  const { apiUrl, sharing } = useServices();
  const { showErrorToast } = useToast();
  const [hours, setHours] = useState<BriefingHours>(24);
  const query = useBriefing(hours);
  const items = flattenPages(query.data);
  const totals = query.data?.pages[0]?.totals;

  function shareBriefing(): void {
    const loadedAt = new Date(query.dataUpdatedAt);
    const text = formatSharedBriefing(items ?? [], { hours, loadedAt, apiUrl });
    sharing.shareText(text).catch(showErrorToast);
  }

  const emptyAction =
    hours === 24
      ? { label: "Show 7 days", onPress: () => setHours(168) }
      : { label: "Go to the feed", onPress: () => router.dismissTo("/feed") };

  return (
    <>
      <Stack.Screen options={{ title: "Briefing" }} />
      <HeaderActions
        right={[
          {
            kind: "icon",
            icon: "share",
            label: "Share",
            isDisabled: !items?.length,
            onPress: shareBriefing,
          },
        ]}
      />
      <QueryList
        query={query}
        items={items}
        renderItem={(item, index) => <BriefingCard item={item} rank={index + 1} />}
        getItemKey={(item) => item.storyId}
        header={
          <>
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={hours}
              onChange={setHours}
            />
            {totals && <BriefingTotals totals={totals} />}
          </>
        }
        skeleton={<BriefingCardSkeleton />}
        emptyState={
          <EmptyState
            icon="feed"
            title="All quiet"
            message={`No new stories in the last ${PERIOD_LABELS[hours]}.`}
            action={emptyAction}
          />
        }
      />
    </>
  );
}
