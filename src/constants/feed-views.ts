import type { IconName } from "@/constants/icons";
import type { FeedView } from "@/lib/api/types";
import { ITEM_ORDER, STORY_ORDER, type ListOrder } from "@/lib/items/list-order";

interface FeedViewOption {
  title: string;
  icon: IconName;
  /** Completes "… will appear here" in the empty state. */
  contentLabel: string;
  /** The view has one card for each story. */
  isGrouped?: boolean;
  /** The notice above the stored items, for a view that the device stores only partly. */
  partialNotice?: { title: string; message: string };
}

/** The feed's views in menu order. */
export const FEED_VIEWS: Record<FeedView, FeedViewOption> = {
  latest: {
    title: "Latest",
    icon: "feed",
    contentLabel: "Advisories and security news",
    isGrouped: true,
  },
  my_products: {
    title: "My products",
    icon: "product",
    contentLabel: "Flaws in what you run",
    isGrouped: true,
    partialNotice: {
      title: "Some items may be missing",
      message: "Your phone keeps only the newest items of Latest and the ones you opened.",
    },
  },
  all_cves: {
    title: "All CVEs",
    icon: "vulnerability",
    contentLabel: "Newly published CVEs",
    partialNotice: {
      title: "Not every CVE is here",
      message: "Your phone keeps only recent Critical CVEs and the ones you opened.",
    },
  },
  exploited: { title: "Exploited", icon: "exploited", contentLabel: "Flaws under known attack" },
  rising_epss: { title: "Rising EPSS", icon: "trendUp", contentLabel: "CVEs whose score goes up" },
  regulatory: { title: "Regulatory", icon: "government", contentLabel: "New rules and guidance" },
};

/** A view of the Feed tab. The server's feed does not serve bookmarks. */
export type FeedTabView = FeedView | "bookmarks";

export const FEED_TAB_VIEWS: Record<FeedTabView, Pick<FeedViewOption, "title" | "icon">> = {
  ...FEED_VIEWS,
  bookmarks: { title: "Bookmarks", icon: "bookmark" },
};

export const FEED_TAB_VIEW_IDS = Object.keys(FEED_TAB_VIEWS) as FeedTabView[];

export function getFeedOrder(feedView: FeedView): ListOrder {
  return FEED_VIEWS[feedView].isGrouped ? STORY_ORDER : ITEM_ORDER;
}
