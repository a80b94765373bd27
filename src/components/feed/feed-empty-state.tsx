import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { FEED_VIEWS } from "@/constants/feed-views";
import { useSeverityFilter } from "@/hooks/items/use-severity-filter";
import { openProductPicker } from "@/hooks/products/open-product";
import { useFollowList } from "@/hooks/products/use-follow-list";
import type { FeedView } from "@/lib/api/types";

interface FeedEmptyStateProps {
  feedView: FeedView;
  onRefresh: () => void;
}

export function FeedEmptyState({ feedView, onRefresh }: FeedEmptyStateProps): ReactElement {
  const { severities, clearSeverities } = useSeverityFilter();
  const followCount = useFollowList().data?.items.length;
  const { title, icon, contentLabel } = FEED_VIEWS[feedView];

  if (feedView === "my_products" && followCount === 0) {
    return (
      <EmptyState
        icon={icon}
        title="What do you run?"
        message="Follow your products to see only what affects them."
        action={{ label: "Add products", onPress: openProductPicker }}
      />
    );
  }
  if (severities.length > 0) {
    return (
      <EmptyState
        icon="filter"
        title="Nothing at this severity"
        message={`No item in ${title} matches your choice right now.`}
        action={{ label: "Show all severities", onPress: clearSeverities }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title="Nothing here yet"
      message={`${contentLabel} will appear here within minutes of publication.`}
      action={{ label: "Check again", onPress: onRefresh }}
    />
  );
}
