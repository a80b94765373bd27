import { compact } from "es-toolkit";

import type { Alert, Bookmark, InboxEntry, Me, OfflineItem, Schemas } from "@/lib/api/types";
import { formatProductName } from "@/lib/cves/cve-labels";

type FieldDefaults = {
  [Name in keyof Schemas]?: (stored: Schemas[Name]) => Partial<Schemas[Name]>;
};

/** A stored product has no id, and its versions have no fixed version. */
function toFixRows(product: Schemas["AffectedProduct"]): Schemas["Fix"][] {
  const ranges = product.versions.length > 0 ? product.versions : ["Versions not stated"];
  const productName = formatProductName(product);
  return ranges.map((affectedRange) => ({
    productId: "",
    productName,
    affectedRange,
    fixedVersion: null,
  }));
}

/**
 * The value of each field that a stored response lacks when an earlier release wrote it. It is
 * shown until the response is refreshed. `upgrade-responses.test.ts` reports any field missing
 * here.
 */
const ADDED_FIELDS: FieldDefaults = {
  Alert: () => ({ isProductMatch: false, escalation: null }),
  InboxEntry: ({ itemId, deliveries }) => ({
    storyId: itemId,
    earlierAlerts: [],
    alertCount: 1,
    itemCount: 1,
    ruleCount: 1,
    leadAlert: null,
    latestEscalation: null,
    push: deliveries.find(({ channel }) => channel === "push") ?? null,
  }),
  AlertRule: () => ({
    isPausedByPlan: false,
    productIds: [],
    products: [],
    includesFollowedProducts: false,
    minExploitation: null,
  }),
  ItemSummary: ({ id, kev, kevDueDate, products = [] }) => ({
    storyId: id,
    story: null,
    isPromotional: false,
    headline: null,
    titleCveId: null,
    publishedDate: null,
    kevDueDates: kevDueDate === null ? [] : [kevDueDate],
    epssChange: null,
    fixedVersion: null,
    products: [],
    productIds: products.map((product) => product.id),
    exploitation: kev ? "active" : "none",
  }),
  TierLimits: ({ featureIds }) => ({ maxFollowedProducts: featureIds.length === 0 ? 10 : 200 }),
  Framework: () => ({ matchTypes: ["direct", "scope", "control"] }),
  CoveredRule: () => ({ teamName: null }),
  Me: () => ({ isEmailConfirmed: true, hasSeenProductPicker: true }),
  Source: ({ status }) => ({
    publishesItems: true,
    delayKind: status === "delayed" ? "failing" : null,
  }),
  Cve: ({ kev, cvssSeverity, weakness, affectedProducts, affectedProducts: [product] }) => ({
    title: product ? compact([formatProductName(product), weakness?.name]).join(": ") : null,
    weaknesses: compact([weakness]),
    references: [],
    solution: null,
    workaround: null,
    kevLinks: [],
    kevRemark: null,
    severity: cvssSeverity ?? "unknown",
    severityBasis: "",
    products: [],
    fixes: affectedProducts.flatMap(toFixRows),
    knownAs: [],
    exploitation: kev ? "active" : "none",
    exploitationEvidence: [],
  }),
};

/** Returns `stored` with the fields that the schema `name` has added since it was written. */
export function addMissingFields<Name extends keyof Schemas, Stored extends Schemas[Name]>(
  name: Name,
  stored: Stored,
): Stored {
  return Object.assign({}, ADDED_FIELDS[name]?.(stored), stored);
}

export function upgradeMe(me: Me): Me {
  return { ...addMissingFields("Me", me), limits: addMissingFields("TierLimits", me.limits) };
}

function upgradeAlert(alert: Alert): Alert {
  return { ...addMissingFields("Alert", alert), item: addMissingFields("ItemSummary", alert.item) };
}

export function upgradeInboxEntry(stored: InboxEntry): InboxEntry {
  const entry = addMissingFields("InboxEntry", stored);
  return {
    ...entry,
    ...upgradeAlert(entry),
    earlierAlerts: entry.earlierAlerts.map(upgradeAlert),
    leadAlert: entry.leadAlert && upgradeAlert(entry.leadAlert),
  };
}

export function upgradeBookmark(bookmark: Bookmark): Bookmark {
  return bookmark.kind === "item"
    ? { ...bookmark, item: addMissingFields("ItemSummary", bookmark.item) }
    : { ...bookmark, cve: addMissingFields("CveSummary", bookmark.cve) };
}

export function upgradeItem(item: OfflineItem): OfflineItem {
  return {
    ...addMissingFields("ItemSummary", item),
    cves: item.cves.map((cve) => addMissingFields("Cve", cve)),
    relatedItems: item.relatedItems.map((related) => addMissingFields("ItemSummary", related)),
  };
}

export function upgradeDigest(digest: Schemas["Digest"]): Schemas["Digest"] {
  return {
    ...addMissingFields("Digest", digest),
    coveredRules: digest.coveredRules.map((rule) => addMissingFields("CoveredRule", rule)),
  };
}
