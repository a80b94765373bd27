import type { ReactElement } from "react";

import { SeverityChips } from "@/components/feed/severity-chips";
import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { FEED_VIEWS } from "@/constants/feed-views";
import { useFeed } from "@/hooks/items/use-feed";
import { useSeverityFilter } from "@/hooks/items/use-severity-filter";
import type { FeedView } from "@/lib/api/types";

interface FeedListProps {
  feedView: FeedView;
}

export function FeedList({ feedView }: FeedListProps): ReactElement {
  const { severities, clearSeverities } = useSeverityFilter();
  const { query, items, needsStoredData } = useFeed(feedView, severities);
  const isPartial =
    feedView === "all_cves" && needsStoredData && Boolean(query.storedRowCount || query.error);
  const { title, icon, contentLabel } = FEED_VIEWS[feedView];

  const emptyState =
    severities.length > 0 ? (
      <EmptyState
        icon="filter"
        title="Nothing at this severity"
        message={`No item in ${title} matches your choice right now.`}
        action={{ label: "Show all severities", onPress: clearSeverities }}
      />
    ) : (
      <EmptyState
        icon={icon}
        title="Nothing here yet"
        message={`${contentLabel} will appear here within minutes of publication.`}
        action={{ label: "Check again", onPress: () => void query.refetch() }}
      />
    );

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={(item) => <ItemCard item={item} />}
      getItemKey={(item) => item.id}
      header={
        <>
          <SeverityChips />
          {isPartial && (
            <Banner
              icon="vulnerability"
              title="Not every CVE is here"
              message="Your phone keeps only recent Critical CVEs and the ones you opened."
            />
          )}
        </>
      }
      skeleton={<ItemCardSkeleton />}
      emptyState={emptyState}
    />
  );
}
