import { defineUsageLimit } from "./usage-limit.ts";

// Each rate is above the app's request rate during continuous typing. Each `maxRunning` is well
// below the pool's size, and each process queue should drain within the app's timeout.

export const SEARCH_LIMIT = defineUsageLimit({
  pluralName: "searches",
  maxPerUserPerMinute: 300,
  perUser: { maxRunning: 2, maxWaiting: 30 },
  perProcess: { maxRunning: 6, maxWaiting: 500 },
});

/** For the routes that count a saved search's matches. */
export const SAVED_SEARCH_LIMIT = defineUsageLimit({
  pluralName: "requests for saved searches",
  maxPerUserPerMinute: 120,
  perUser: { maxRunning: 2, maxWaiting: 30 },
  perProcess: { maxRunning: 4, maxWaiting: 100 },
});

export const EXPORT_LIMIT = defineUsageLimit({
  pluralName: "exports",
  maxPerUserPerMinute: 20,
  perUser: { maxRunning: 1, maxWaiting: 3 },
  perProcess: { maxRunning: 2, maxWaiting: 20 },
});

export const PREVIEW_LIMIT = defineUsageLimit({
  pluralName: "previews",
  maxPerUserPerMinute: 150,
  perUser: { maxRunning: 1, maxWaiting: 3 },
  perProcess: { maxRunning: 2, maxWaiting: 6 },
});

export const COMPLIANCE_LIMIT = defineUsageLimit({
  pluralName: "compliance requests",
  maxPerUserPerMinute: 300,
  perUser: { maxRunning: 2, maxWaiting: 30 },
  perProcess: { maxRunning: 4, maxWaiting: 100 },
});

export const BRIEFING_LIMIT = defineUsageLimit({
  pluralName: "briefing requests",
  maxPerUserPerMinute: 300,
  perUser: { maxRunning: 2, maxWaiting: 30 },
  perProcess: { maxRunning: 3, maxWaiting: 300 },
});

export const PRODUCT_LIST_LIMIT = defineUsageLimit({
  pluralName: "pasted lists",
  maxPerUserPerMinute: 120,
  perUser: { maxRunning: 1, maxWaiting: 3 },
  perProcess: { maxRunning: 2, maxWaiting: 20 },
});

/** For the routes that compare a version with many CVEs. */
export const PRODUCT_CVE_LIMIT = defineUsageLimit({
  pluralName: "requests for a product's CVEs",
  maxPerUserPerMinute: 600,
  perUser: { maxRunning: 2, maxWaiting: 30 },
  perProcess: { maxRunning: 4, maxWaiting: 200 },
});
