import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  FailedDeliveryCard,
  FailedDeliveryCardSkeleton,
} from "@/components/orgs/team/failed-delivery-card";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { useFailedDeliveries } from "@/hooks/orgs/use-failed-deliveries";
import { useNow } from "@/hooks/use-now";
import { flattenPages } from "@/lib/api/pagination";

export default function FailedDeliveriesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFailedDeliveries(id);
  const now = useNow();
  return (
    <>
      <Stack.Screen options={{ title: "Failed deliveries" }} />
      <QueryList
        query={query}
        items={flattenPages(query.data)}
        renderItem={(delivery) => <FailedDeliveryCard delivery={delivery} now={now} />}
        getItemKey={(delivery) => delivery.id}
        extraData={now}
        skeleton={<FailedDeliveryCardSkeleton />}
        emptyState={
          <EmptyState
            icon="checkCircle"
            title="Nothing has failed"
            message="A post that doesn't reach Slack or Microsoft Teams is listed here for 30 days."
          />
        }
      />
    </>
  );
}
