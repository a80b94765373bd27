import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CveSummaryCard } from "@/components/cves/cve-summary-card";
import { ItemCard } from "@/components/items/item-card";
import { ItemCardSkeleton } from "@/components/items/item-card-skeleton";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useBookmarkAction } from "@/hooks/bookmarks/use-bookmark-action";
import { useBookmarks, useChangeBookmarks } from "@/hooks/bookmarks/use-bookmarks";
import { openCve } from "@/hooks/cves/open-cve";
import type { Bookmark } from "@/lib/api/types";
import { getBookmarkId } from "@/lib/bookmarks/bookmark-changes";
import { useServices } from "@/services/services";
import { filtersSlice } from "@/store/filters-slice";
import { useAppDispatch } from "@/store/store";

function BookmarkCard({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const removeAction = useBookmarkAction(bookmark);
  return (
    <SwipeRow actions={[{ ...removeAction, icon: "delete", isDestructive: true }]}>
      {(childProps) =>
        bookmark.kind === "item" ? (
          <ItemCard item={bookmark.item} {...childProps} />
        ) : (
          <CveSummaryCard
            cve={bookmark.cve}
            onPress={() => openCve(bookmark.cve.id)}
            {...childProps}
          />
        )
      }
    </SwipeRow>
  );
}

/** The account's bookmarked items and CVEs, newest first. */
export function BookmarkList(): ReactElement {
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const { query, bookmarks, unsentChangeCount } = useBookmarks({ isFetching: true });
  const changeBookmarks = useChangeBookmarks();

  async function removeAllBookmarks(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: "Remove all bookmarks?",
      message: "They are removed from all of your devices. This can't be undone.",
      confirmLabel: "Remove all",
      isDestructive: true,
    });
    if (!isConfirmed || !bookmarks) return;
    changeBookmarks(bookmarks.map((bookmark) => ({ bookmark, isBookmarked: false })));
  }

  const footer = query.data && bookmarks && bookmarks.length > 0 && (
    <View style={styles.footer}>
      <Text variant="caption" color="secondaryText" align="center">
        {bookmarks.length} of {query.data.maxCount} bookmarks.{" "}
        {unsentChangeCount > 0 && query.isError
          ? "Your changes reach your other devices once Sevline can be reached."
          : "They stay readable offline."}
      </Text>
      <Button
        variant="plain"
        size="small"
        label="Remove all"
        onPress={() => void removeAllBookmarks()}
      />
    </View>
  );

  return (
    <QueryList
      query={query}
      items={bookmarks}
      renderItem={(bookmark) => <BookmarkCard bookmark={bookmark} />}
      getItemKey={getBookmarkId}
      getItemType={(bookmark) => bookmark.kind}
      skeleton={<ItemCardSkeleton />}
      footer={footer}
      emptyState={
        <EmptyState
          icon="bookmark"
          title="No bookmarks yet"
          message="Tap the bookmark on an item or a CVE, or hold a card in the feed. It stays here, even offline."
          action={{
            label: "Go to Latest",
            onPress: () => dispatch(filtersSlice.actions.feedViewSelected("latest")),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { alignItems: "center", gap: 4 } });
