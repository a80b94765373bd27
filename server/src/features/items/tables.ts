import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { EXPLOITATION_LEVELS } from "../../lib/exploitation.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import type { FrameworkMatch } from "../frameworks/schemas.ts";
import type { ProductRef } from "../products/schemas.ts";
import { sources } from "../sources/tables.ts";
import { type EpssChange, ITEM_KINDS } from "./entry.ts";
import { ITEM_FEED_VIEWS, STORED_FEED_VIEWS } from "./feed-views.ts";

export const items = pgTable(
  "items",
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: ITEM_KINDS }).notNull(),
    /** The source that published the item first. */
    sourceId: text()
      .notNull()
      .references(() => sources.id),
    /** Every source of a merged item, starting with `sourceId`. */
    sourceIds: text().array().notNull().default([]),
    title: text().notNull(),
    /** `title` without the CVE id that the server appended; null when it appended none. */
    headline: text(),
    summary: text().notNull(),
    url: text().notNull(),
    contentHash: text().notNull(),
    publishedAt: timestampColumn().notNull(),
    /** The source's calendar date, when it gave no time. */
    publishedDate: date(),
    fetchedAt: timestampColumn().notNull(),
    cveIds: text().array().notNull().default([]),
    /** The union of its entries' statements; see `extractFlawStatements`. */
    flawStatements: text().array().notNull().default([]),
    /** The worst severity that one of the item's sources states, and that source. */
    statedSeverity: text({ enum: SEVERITIES }),
    statingSourceId: text(),
    /** Set for an `epss_increase` item, whose text is derived from it. */
    epssChange: jsonb().$type<EpssChange>(),
    /** Equal for the items about one event. It starts as `id`; `assignStories` can change it. */
    storyId: uuid().notNull(),

    // The remaining columns are derived from the ones above and from the item's CVEs.
    severity: text({ enum: SEVERITIES }).notNull(),
    severityBasis: text().notNull().default(""),
    cvssScore: doublePrecision(),
    epss: doublePrecision(),
    fixedVersion: text(),
    exploitation: text({ enum: EXPLOITATION_LEVELS }).notNull().default("none"),
    kev: boolean().notNull().default(false),
    /** The distinct due dates of the item's CVEs, ascending. */
    kevDueDates: date().array().notNull().default([]),
    /** The last of `kevDueDates`. The item is past due once it has passed. */
    kevDueDate: date(),
    productNames: text().array().notNull().default([]),
    /** The affected products, curated ones first. `productNames` serves only keywords. */
    products: jsonb().$type<ProductRef[]>().notNull().default([]),
    tags: text().array().notNull().default([]),
    frameworks: text().array().notNull().default([]),
    frameworkMatches: jsonb().$type<FrameworkMatch[]>().notNull().default([]),
    isPromotional: boolean().notNull().default(false),
    /** Empty for a hidden item. With `latest`, the item makes its story appear in Latest. */
    feedViews: text({ enum: STORED_FEED_VIEWS }).array().notNull().default([]),
    /** True for the item of a rejected CVE or of a withdrawn KEV listing. */
    isHidden: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.publishedAt, table.id),
    index().on(table.storyId),
    ...ITEM_FEED_VIEWS.map((feedView) =>
      index(`items_${feedView}_index`)
        .on(table.severity, table.publishedAt, table.id)
        .where(sql.raw(`'${feedView}' = any(feed_views)`)),
    ),
  ],
);

export type ItemRow = typeof items.$inferSelect;

/** Each source's version of an item. Keys are digests, because a B-tree limits their length. */
export const itemEntries = pgTable(
  "item_entries",
  {
    sourceId: text()
      .notNull()
      .references(() => sources.id),
    externalIdHash: text().notNull(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    /** True for the entry that created the item; only its edits change the item's text. */
    isPrimary: boolean().notNull(),
    /** Changes when the source edits the entry. */
    fingerprint: text().notNull(),
    contentHash: text().notNull(),
    urlHash: text().notNull(),
    url: text().notNull(),
    /** Null where release 1.0.0 stored the entry and its title is unknown. */
    title: text(),
    cveIds: text().array().notNull(),
    flawStatements: text().array().notNull().default([]),
    statedSeverity: text({ enum: SEVERITIES }),
  },
  (table) => [
    primaryKey({ columns: [table.externalIdHash, table.sourceId] }),
    index().on(table.itemId),
    index().on(table.contentHash),
    index().on(table.urlHash),
  ],
);

export type ItemEntryRow = typeof itemEntries.$inferSelect;

/** `items.cveIds` inverted, so that any number of changed CVEs can be joined to their items. */
export const itemCves = pgTable(
  "item_cves",
  {
    cveId: text().notNull(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.cveId, table.itemId] })],
);

/**
 * `items.products` of visible items inverted, with the columns that a product's item list filters
 * and sorts by.
 */
export const itemProducts = pgTable(
  "item_products",
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    productId: text().notNull(),
    publishedAt: timestampColumn().notNull(),
    /** An article or a KEV listing, and not the record of a single CVE. */
    isNews: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.productId] }),
    index("item_products_newest_index").on(
      table.productId,
      table.publishedAt,
      table.itemId,
      table.isNews,
    ),
  ],
);

/** Progress of reclassification. Each subject has one row, for the version that is being applied. */
export const reclassifications = pgTable("reclassifications", {
  subject: text({ enum: ["items", "cves"] }).primaryKey(),
  version: text().notNull(),
  /** The `DERIVATION_REVISION` that `version` includes. */
  revision: integer().notNull(),
  requestedAt: timestampColumn().notNull(),
  completedPassCount: integer().notNull(),
  /** A pass reads the rows in id order. */
  lastId: text(),
});
