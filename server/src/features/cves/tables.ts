import { boolean, date, doublePrecision, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";

export interface AffectedProduct {
  vendor: string;
  product: string;
  versions: string[];
}

/** NVD writes the columns up to `nvdCheckedAt` and CISA the `kev` ones; either can come first. */
export const cves = pgTable("cves", {
  id: text().primaryKey(),
  description: text().notNull().default(""),
  isRejected: boolean().notNull().default(false),
  cvssScore: doublePrecision(),
  cvssVector: text(),
  cvssVersion: text(),
  /** The display name of whoever gave the score. */
  cvssScorer: text(),
  /** A CWE id, such as `CWE-787`. */
  weaknessId: text(),
  affectedProducts: jsonb().$type<AffectedProduct[]>().notNull().default([]),
  /** Null until NVD's record is stored. */
  publishedAt: timestampColumn(),
  /** When a lookup last asked NVD for this id. */
  nvdCheckedAt: timestampColumn(),
  kev: boolean().notNull().default(false),
  kevDateAdded: date(),
  kevDueDate: date(),
  kevRequiredAction: text(),
  kevRansomware: text({ enum: ["known", "unknown"] }),
  kevDescription: text(),
  kevProduct: jsonb().$type<AffectedProduct>(),
});

export type CveRow = typeof cves.$inferSelect;
