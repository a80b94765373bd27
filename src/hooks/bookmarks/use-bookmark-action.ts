import { useToast } from "@/components/ui/toast";
import type { IconName } from "@/constants/icons";
import { useBookmarks, useChangeBookmarks } from "@/hooks/bookmarks/use-bookmarks";
import type { Bookmark } from "@/lib/api/types";
import { getBookmarkId } from "@/lib/bookmarks/bookmark-changes";

interface BookmarkAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isBookmarked: boolean;
}

/** Returns the header button, menu item or swipe action that adds or removes `bookmark`. */
export function useBookmarkAction(bookmark: Bookmark): BookmarkAction {
  const { query, bookmarks = [] } = useBookmarks({ isFetching: false });
  const changeBookmarks = useChangeBookmarks();
  const { showToast, showWarningToast } = useToast();
  const maxCount = query.data?.maxCount ?? Infinity;
  const isBookmarked = bookmarks.some((other) => getBookmarkId(other) === getBookmarkId(bookmark));

  function toggleBookmark(): void {
    if (!isBookmarked && bookmarks.length >= maxCount) {
      showWarningToast(`You can keep ${maxCount} bookmarks. Remove one to add another.`);
      return;
    }
    changeBookmarks([{ bookmark, isBookmarked: !isBookmarked }]);
    showToast(isBookmarked ? "Bookmark removed" : "Saved to Bookmarks");
  }

  return {
    label: isBookmarked ? "Remove bookmark" : "Bookmark",
    icon: isBookmarked ? "bookmarked" : "bookmark",
    onPress: toggleBookmark,
    isBookmarked,
  };
}
