import type { FeedView, Severity } from "@/lib/api/types";

/** Every query key. A key starts with its resource, so that a prefix invalidates related queries. */
export const queryKeys = {
  me: ["me"],
  alerts: {
    all: ["alerts"],
    lists: ["alerts", "list"],
    list: (filter: string) => ["alerts", "list", filter],
    unreadCount: ["alerts", "unreadCount"],
  },
  notificationPermission: ["notificationPermission"],
  plans: ["plans"],
  organisation: {
    current: ["organisation", "current"],
    failedDeliveries: (teamId: string) => ["organisation", "failedDeliveries", teamId],
  },
  digest: ["digest"],
  frameworks: ["frameworks"],
  frameworkItems: (filter: object) => ["frameworkItems", filter],
  compliance: {
    all: ["compliance"],
    dashboards: ["compliance", "dashboard"],
    dashboard: (days: number) => ["compliance", "dashboard", days],
    lists: ["compliance", "list"],
    list: (filter: object) => ["compliance", "list", filter],
    acknowledgement: (itemId: string) => ["compliance", "acknowledgement", itemId],
  },
  rules: {
    list: ["rules", "list"],
    detail: (ruleId: string) => ["rules", "detail", ruleId],
    previews: ["rules", "preview"],
    preview: (conditions: object) => ["rules", "preview", conditions],
    suggestions: (prefix: string) => ["rules", "suggestions", prefix],
  },
  search: {
    allResults: ["search", "results"],
    results: (params: object, tier?: string) => ["search", "results", params, tier],
    saved: ["search", "saved"],
    recentQueries: (userId?: string) => ["search", "recentQueries", userId],
  },
  sources: ["sources"],
  items: {
    feed: (view: FeedView, severities: Severity[]) => ["items", "feed", view, severities],
    myProductsFeeds: ["items", "feed", "my_products"],
    offline: ["items", "offline"],
    opened: ["items", "opened"],
    summary: (itemId: string) => ["items", "summary", itemId],
    detail: (itemId: string) => ["items", "detail", itemId],
    cves: (itemId: string) => ["items", "cves", itemId],
  },
  cves: {
    detail: (cveId: string) => ["cves", "detail", cveId],
    items: (cveId: string) => ["cves", "items", cveId],
    timeline: (cveId: string) => ["cves", "timeline", cveId],
    follows: (cveId: string, follows: object[]) => ["cves", "follows", cveId, follows],
  },
  epss: {
    trend: (cveId: string) => ["epss", "trend", cveId],
    increases: (dayCount: number) => ["epss", "increases", dayCount],
  },
  products: {
    followed: ["products", "followed"],
    categories: ["products", "categories"],
    category: (categoryId: string) => ["products", "category", categoryId],
    suggestions: (text: string) => ["products", "suggestions", text],
    detail: (productId: string) => ["products", "detail", productId],
    name: (productId: string) => ["products", "name", productId],
    named: (text: string) => ["products", "named", text],
    rows: (productId: string, filter: object) => ["products", "rows", productId, filter],
    versionCheck: (productId: string, version: string | null) => [
      "products",
      "versionCheck",
      productId,
      version,
    ],
  },
  tags: ["tags"],
} as const;
