import { z } from "zod";

/** The views that list items, and not stories. */
export const ITEM_FEED_VIEWS = ["all_cves", "exploited", "rising_epss", "regulatory"] as const;

export type ItemFeedView = (typeof ITEM_FEED_VIEWS)[number];

/** The views that are the same for every user, and that an item's row names. */
export const STORED_FEED_VIEWS = ["latest", ...ITEM_FEED_VIEWS] as const;

export type StoredFeedView = (typeof STORED_FEED_VIEWS)[number];

export const feedViewSchema = z
  .enum([...STORED_FEED_VIEWS, "my_products"])
  .meta({ id: "FeedView" });
