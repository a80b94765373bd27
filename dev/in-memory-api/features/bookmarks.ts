import type { Bookmark } from "@/lib/api/types";
import { getBookmarkId } from "@/lib/bookmarks/bookmark-changes";

import { findById, type Handlers } from "../handler";
import type { CvesState } from "./cves";
import type { ItemsState } from "./items";

export interface BookmarksState {
  bookmarks: Bookmark[];
  maxBookmarkCount: number;
}

export function createBookmarksState(): BookmarksState {
  return { bookmarks: [], maxBookmarkCount: 200 };
}

function removeBookmark(state: BookmarksState, id: string): void {
  state.bookmarks = state.bookmarks.filter((bookmark) => getBookmarkId(bookmark) !== id);
}

function addBookmark(state: BookmarksState, bookmark: Bookmark): void {
  removeBookmark(state, getBookmarkId(bookmark));
  state.bookmarks.unshift(bookmark);
}

export const bookmarkHandlers: Handlers<BookmarksState & ItemsState & CvesState> = {
  "GET /me/bookmarks": ({ state }) => ({
    items: state.bookmarks,
    nextCursor: null,
    maxCount: state.maxBookmarkCount,
  }),
  "PUT /me/bookmarks/items/{id}": ({ state, params }) =>
    addBookmark(state, { kind: "item", item: findById(state.items, params.id) }),
  "PUT /me/bookmarks/cves/{id}": ({ state, params }) =>
    addBookmark(state, { kind: "cve", cve: findById(state.cves, params.id) }),
  "DELETE /me/bookmarks/items/{id}": ({ state, params }) => removeBookmark(state, params.id),
  "DELETE /me/bookmarks/cves/{id}": ({ state, params }) => removeBookmark(state, params.id),
};
