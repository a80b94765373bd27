import type { ReactElement } from "react";

import { FeedEmptyState } from "@/components/feed/feed-empty-state";
import { SeverityChips } from "@/components/feed/severity-chips";
import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { Banner } from "@/components/ui/banner";
import { QueryList } from "@/components/ui/query-list";
import { FEED_VIEWS } from "@/constants/feed-views";
import { useFeed } from "@/hooks/items/use-feed";
import { useSeverityFilter } from "@/hooks/items/use-severity-filter";
import type { FeedView } from "@/lib/api/types";

interface FeedListProps {
  feedView: FeedView;
}

export function FeedList({ feedView }: FeedListProps): ReactElement {
  const { severities } = useSeverityFilter();
  const { query, items, needsStoredData } = useFeed(feedView, severities);
  const { icon, partialNotice } = FEED_VIEWS[feedView];
  const isPartial = needsStoredData && Boolean(query.storedRowCount || query.error);

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={(item) => (
        <ItemCard item={item} isFollowedBadgeHidden={feedView === "my_products"} />
      )}
      getItemKey={(item) => item.id}
      header={
        <>
          <SeverityChips />
          {isPartial && partialNotice && <Banner icon={icon} {...partialNotice} />}
        </>
      }
      skeleton={<ItemCardSkeleton />}
      emptyState={<FeedEmptyState feedView={feedView} onRefresh={() => void query.refetch()} />}
    />
  );
}
