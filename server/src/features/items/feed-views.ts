import { z } from "zod";

export const FEED_VIEWS = ["latest", "all_cves", "exploited", "rising_epss", "regulatory"] as const;

export type FeedView = (typeof FEED_VIEWS)[number];

export const feedViewSchema = z.enum(FEED_VIEWS).meta({ id: "FeedView" });
