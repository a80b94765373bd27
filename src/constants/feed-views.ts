import type { IconName } from "@/constants/icons";
import type { FeedView } from "@/lib/api/types";

interface FeedViewOption {
  title: string;
  icon: IconName;
  /** Completes "… will appear here" in the empty state. */
  contentLabel: string;
}

/** The feed's views in menu order. */
export const FEED_VIEWS: Record<FeedView, FeedViewOption> = {
  latest: { title: "Latest", icon: "feed", contentLabel: "Advisories and security news" },
  my_products: { title: "My products", icon: "feed", contentLabel: "Flaws in what you run" },
  all_cves: { title: "All CVEs", icon: "vulnerability", contentLabel: "Newly published CVEs" },
  exploited: { title: "Exploited", icon: "exploited", contentLabel: "Flaws under known attack" },
  rising_epss: { title: "Rising EPSS", icon: "trendUp", contentLabel: "CVEs whose score goes up" },
  regulatory: { title: "Regulatory", icon: "government", contentLabel: "New rules and guidance" },
};

export const FEED_VIEW_IDS = Object.keys(FEED_VIEWS) as FeedView[];
