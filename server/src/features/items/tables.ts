import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import type { FrameworkMatch } from "../frameworks/schemas.ts";
import { sources } from "../sources/tables.ts";
import { ITEM_KINDS } from "./entry.ts";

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
    summary: text().notNull(),
    url: text().notNull(),
    contentHash: text().notNull(),
    publishedAt: timestampColumn().notNull(),
    fetchedAt: timestampColumn().notNull(),
    cveIds: text().array().notNull().default([]),

    // The remaining columns are derived from the ones above and from the item's CVEs.
    severity: text({ enum: SEVERITIES }).notNull(),
    cvssScore: doublePrecision(),
    epss: doublePrecision(),
    kev: boolean().notNull().default(false),
    kevDueDate: date(),
    productNames: text().array().notNull().default([]),
    tags: text().array().notNull().default([]),
    frameworks: text().array().notNull().default([]),
    frameworkMatches: jsonb().$type<FrameworkMatch[]>().notNull().default([]),
    /** True for the item of a rejected CVE or of a withdrawn KEV listing. */
    isHidden: boolean().notNull().default(false),
  },
  (table) => [index().on(table.publishedAt, table.id)],
);

export type ItemRow = typeof items.$inferSelect;
