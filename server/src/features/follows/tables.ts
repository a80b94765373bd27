import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { timestampColumn, tsvectorColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import type { Fix } from "../cves/versions/fix.ts";
import { organisations } from "../orgs/tables.ts";

/** Every product that a CVE has named. A curated product's details come from its data file. */
export const products = pgTable(
  "products",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    vendor: text().notNull(),
    /** The number of its rows in `cve_products`. */
    cveCount: integer().notNull(),
    /** Built by `buildProductVector`. */
    searchVector: tsvectorColumn().notNull(),
  },
  (table) => [index().using("gin", table.searchVector).with({ fastupdate: false })],
);

/** `cves.products` inverted. A rejected CVE has no row. */
export const cveProducts = pgTable(
  "cve_products",
  {
    cveId: text().notNull(),
    productId: text().notNull(),
    /** The day of the KEV listing, for a CVE without a record. */
    publishedAt: timestampColumn().notNull(),
    isExploited: boolean().notNull(),
    /**
     * The CVE's fixes for this product, so that checking a version loads no record. The history load
     * leaves it null until a later pass, so read it through `completeLinkFixes`.
     */
    fixes: jsonb().$type<Fix[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.cveId, table.productId] }),
    index("cve_products_newest_index").on(
      table.productId,
      table.publishedAt,
      table.cveId,
      table.isExploited,
    ),
  ],
);

/** A row is on the list of either a user or an organisation. */
export const followedProducts = pgTable(
  "followed_products",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    orgId: uuid().references(() => organisations.id, { onDelete: "cascade" }),
    listId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(org_id, user_id)`),
    productId: text().notNull(),
    version: text(),
    /** The undoable write that set `version`, and the version that it replaced. */
    versionChangeId: uuid(),
    previousVersion: text(),
    /** The row was added or changed, and its tasks do not reflect that yet. */
    areTasksOutdated: boolean().notNull().default(true),
    /** On an organisation's list, the member who added the row. */
    addedById: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: timestampColumn().notNull(),
    /** Orders a list, oldest first. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    unique().on(table.listId, table.productId),
    index().on(table.userId),
    index().on(table.orgId),
    index().on(table.addedById),
    index().on(table.productId),
    index("followed_products_outdated_index")
      .on(table.listId)
      .where(sql`${table.areTasksOutdated}`),
    check("followed_products_one_owner", sql`num_nonnulls(user_id, org_id) = 1`),
  ],
);

export type FollowRow = typeof followedProducts.$inferSelect;
