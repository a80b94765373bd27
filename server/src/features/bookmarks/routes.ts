import { z } from "zod";

import { createPageSchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { getCve } from "../cves/get-cve.ts";
import { cveParamsSchema } from "../cves/schemas.ts";
import { getItem } from "../items/item-detail.ts";
import {
  addBookmark,
  bookmarkSchema,
  listBookmarks,
  MAX_BOOKMARK_COUNT,
  removeBookmark,
} from "./bookmarks.ts";

const listBookmarksRoute = defineRoute({
  method: "get",
  path: "/me/bookmarks",
  operationId: "listBookmarks",
  summary: "List all of the user's bookmarks, newest first",
  response: createPageSchema(bookmarkSchema)
    .extend({ maxCount: z.int().describe("The most bookmarks that the user can keep.") })
    .meta({ id: "BookmarkList" }),
  handle: async ({ context, user }) => ({
    items: await listBookmarks(context, user.id),
    nextCursor: null,
    maxCount: MAX_BOOKMARK_COUNT,
  }),
});

const addItemBookmarkRoute = defineRoute({
  method: "put",
  path: "/me/bookmarks/items/{id}",
  operationId: "addItemBookmark",
  summary: "Bookmark an item; the limit gives a 409 with the code bookmark_limit",
  params: idParamsSchema,
  async handle({ context, user, params }) {
    const item = await getItem(context, params.id);
    await addBookmark(context.db, user.id, { itemId: item.id });
  },
});

const removeItemBookmarkRoute = defineRoute({
  method: "delete",
  path: "/me/bookmarks/items/{id}",
  operationId: "removeItemBookmark",
  summary: "Remove an item's bookmark, if there is one",
  params: idParamsSchema,
  handle: ({ context, user, params }) => removeBookmark(context.db, user.id, { itemId: params.id }),
});

const addCveBookmarkRoute = defineRoute({
  method: "put",
  path: "/me/bookmarks/cves/{id}",
  operationId: "addCveBookmark",
  summary: "Bookmark a CVE; the limit gives a 409 with the code bookmark_limit",
  params: cveParamsSchema,
  async handle({ context, user, params }) {
    const cve = await getCve(context.db, params.id);
    await addBookmark(context.db, user.id, { cveId: cve.id });
  },
});

const removeCveBookmarkRoute = defineRoute({
  method: "delete",
  path: "/me/bookmarks/cves/{id}",
  operationId: "removeCveBookmark",
  summary: "Remove a CVE's bookmark, if there is one",
  params: cveParamsSchema,
  handle: ({ context, user, params }) => removeBookmark(context.db, user.id, { cveId: params.id }),
});

export const bookmarkRoutes: Route[] = [
  listBookmarksRoute,
  addItemBookmarkRoute,
  removeItemBookmarkRoute,
  addCveBookmarkRoute,
  removeCveBookmarkRoute,
];
