import type { Bookmark } from "@/lib/api/types";

/** A change that the server has not confirmed yet. */
export interface BookmarkChange {
  bookmark: Bookmark;
  isBookmarked: boolean;
}

/** Item ids are UUIDs, so they never equal a CVE id. */
export function getBookmarkId(bookmark: Bookmark): string {
  return bookmark.kind === "item" ? bookmark.item.id : bookmark.cve.id;
}

/** Applies `changes`, oldest first, to `bookmarks`, which are ordered newest first. */
export function applyBookmarkChanges(bookmarks: Bookmark[], changes: BookmarkChange[]): Bookmark[] {
  return changes.reduce((result, { bookmark, isBookmarked }) => {
    const others = result.filter((other) => getBookmarkId(other) !== getBookmarkId(bookmark));
    return isBookmarked ? [bookmark, ...others] : others;
  }, bookmarks);
}
