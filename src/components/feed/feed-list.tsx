import { useState, type ReactElement } from "react";

import { BriefingPreview } from "@/components/briefing/briefing-preview";
import { FeedEmptyState } from "@/components/feed/feed-empty-state";
import { NewItemsPill } from "@/components/feed/new-items-pill";
import { PreviousVisitLine } from "@/components/feed/previous-visit-line";
import { SeverityChips } from "@/components/feed/severity-chips";
import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { Banner } from "@/components/ui/banner";
import { QueryList } from "@/components/ui/query-list";
import { FEED_VIEWS, getFeedOrder } from "@/constants/feed-views";
import { useFeed, useNewItems } from "@/hooks/items/use-feed";
import { usePreviousVisit } from "@/hooks/items/use-previous-visit";
import { useSeverityFilter } from "@/hooks/items/use-severity-filter";
import type { FeedView, ItemSummary } from "@/lib/api/types";
import { formatNewItemCount } from "@/lib/items/item-labels";

interface FeedListProps {
  feedView: FeedView;
}

/** Beyond this scroll offset the severity chips have left the viewport. */
const TOP_REGION_HEIGHT = 60;

export function FeedList({ feedView }: FeedListProps): ReactElement {
  const { severities } = useSeverityFilter();
  const { icon, partialNotice, isGrouped = false } = FEED_VIEWS[feedView];
  const { getKey, getPosition } = getFeedOrder(feedView);
  const [isRefreshPaused, setIsRefreshPaused] = useState(false);
  const [listKey, setListKey] = useState(0);
  const { query, items, needsStoredData, newestPosition } = useFeed(
    feedView,
    severities,
    isRefreshPaused,
  );
  const { count, isCountPartial, showNewItems } = useNewItems(feedView, severities, newestPosition);
  const isPartial = needsStoredData && Boolean(query.storedRowCount || query.error);
  const isFiltered = severities.length > 0;

  const previousVisit = usePreviousVisit(feedView, isFiltered ? undefined : newestPosition);
  const firstSeenItem =
    previousVisit && items?.find((item) => getPosition(item) <= previousVisit.position);
  const firstSeenId = firstSeenItem === items?.[0] ? undefined : firstSeenItem?.id;

  function restartAtNewItems(): void {
    showNewItems();
    // Mounting the list again starts it at the top; a scroll would race with FlashList's anchoring.
    setListKey(listKey + 1);
    setIsRefreshPaused(false);
  }

  function renderRow(item: ItemSummary): ReactElement {
    return (
      <>
        {previousVisit && item.id === firstSeenId && (
          <PreviousVisitLine seenAt={previousVisit.seenAt} />
        )}
        <ItemCard
          item={item}
          story={isGrouped ? item.story : null}
          isFollowedBadgeHidden={feedView === "my_products"}
        />
      </>
    );
  }

  return (
    <>
      <QueryList
        key={listKey}
        query={query}
        items={items}
        renderItem={renderRow}
        getItemKey={getKey}
        onScroll={({ nativeEvent }) =>
          setIsRefreshPaused(
            newestPosition !== undefined && nativeEvent.contentOffset.y > TOP_REGION_HEIGHT,
          )
        }
        header={
          <>
            <SeverityChips />
            {isPartial && partialNotice && <Banner icon={icon} {...partialNotice} />}
            {feedView === "latest" && !isFiltered && (
              <BriefingPreview isRefreshPaused={isRefreshPaused} />
            )}
          </>
        }
        skeleton={<ItemCardSkeleton />}
        emptyState={<FeedEmptyState feedView={feedView} onRefresh={() => void query.refetch()} />}
      />
      {count > 0 && (
        <NewItemsPill
          label={formatNewItemCount(count, { isCountPartial, isGrouped })}
          isBelowChips={!isRefreshPaused}
          onPress={restartAtNewItems}
        />
      )}
    </>
  );
}
