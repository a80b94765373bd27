import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { StoryHeading } from "@/components/stories/story-heading";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { useReadItemAlerts } from "@/hooks/alerts/use-change-inbox";
import { useCachedItemSummary, useItem } from "@/hooks/items/use-item";
import { useCoverage } from "@/hooks/stories/use-coverage";
import { isUnknownIdError } from "@/lib/api/errors";
import { flattenPages } from "@/lib/api/pagination";

/** Lists every item in the story of the item `id`, starting with that item. */
export default function CoverageScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cachedSummary = useCachedItemSummary(id);
  const item = useItem(id).data ?? cachedSummary;
  useReadItemAlerts(item);
  const query = useCoverage(id);
  const otherItems = flattenPages(query.data);
  const isMissing = isUnknownIdError(query.error);
  const items = item ? [item, ...(otherItems ?? [])] : otherItems;

  return (
    <>
      <Stack.Screen options={{ title: item?.story?.isRecordGroup ? "New flaws" : "Coverage" }} />
      <QueryList
        // Until the first page arrives, the list ends with its spinner or its error.
        query={item && !otherItems && !isMissing ? { ...query, storedRowCount: 1 } : query}
        items={isMissing ? [] : items}
        renderItem={(row) => <ItemCard item={row} />}
        getItemKey={(row) => row.id}
        header={item?.story && !isMissing && <StoryHeading story={item.story} />}
        skeleton={<ItemCardSkeleton />}
        emptyState={
          <EmptyState
            icon="document"
            tone="neutral"
            title="This story isn't available"
            message="The link may be incomplete. Try searching for its title or CVE id."
            action={{ label: "Go to the feed", onPress: () => router.dismissTo("/feed") }}
          />
        }
      />
    </>
  );
}
