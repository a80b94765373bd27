import { focusManager, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useNow } from "@/hooks/use-now";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeedView } from "@/lib/api/types";
import { advanceVisit, type FeedVisit, type SeenPosition } from "@/lib/stories/feed-visit";

const LAUNCHED_AT = new Date().toISOString();

/**
 * Returns the newest position of the user's previous visit to `feedView`, and records
 * `newestPosition` as seen for as long as the screen is visible.
 */
export function usePreviousVisit(
  feedView: FeedView,
  newestPosition: string | undefined,
): SeenPosition | undefined {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const now = useNow();

  useEffect(() => {
    if (!newestPosition || !isFocused || !focusManager.isFocused()) return;
    const seen = { position: newestPosition, seenAt: new Date().toISOString() };
    queryClient.setQueryData<FeedVisit>(queryKeys.feedVisits.view(feedView), (visit) =>
      advanceVisit(visit, seen, LAUNCHED_AT),
    );
  }, [queryClient, feedView, newestPosition, isFocused, now]);

  return useQuery({
    queryKey: queryKeys.feedVisits.view(feedView),
    queryFn: skipToken,
    select: (visit: FeedVisit) => visit.previous,
  }).data;
}
