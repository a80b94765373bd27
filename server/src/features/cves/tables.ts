import {
  boolean,
  date,
  doublePrecision,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { EXPLOITATION_LEVELS } from "../../lib/exploitation.ts";
import type { ProductRef } from "../products/schemas.ts";
import { type CveRecord, RECORD_ORIGINS } from "./cve-record.ts";
import type { EventFields } from "./timeline-event.ts";

export interface AffectedProduct {
  vendor: string;
  product: string;
  versions: string[];
}

/** A Metasploit exploit module. */
export interface ExploitModule {
  /** Within Metasploit's repository, with a leading slash. */
  path: string;
  name: string;
  /** Null for a module that the first import found. */
  firstSeenAt: string | null;
}

export type CveProduct = Pick<AffectedProduct, "vendor"> & ProductRef;

/** CISA states the `kev` columns, and `deriveCve` computes those that follow from the records. */
export const cves = pgTable("cves", {
  id: text().primaryKey(),
  description: text().notNull().default(""),
  /** A short title without the id. Null until a record is stored. */
  headline: text(),
  isRejected: boolean().notNull().default(false),
  cvssScore: doublePrecision(),
  cvssVector: text(),
  cvssVersion: text(),
  /** The display name of the scoring organisation. */
  cvssScorer: text(),
  /** A CWE id, such as `CWE-787`. */
  weaknessId: text(),
  affectedProducts: jsonb().$type<AffectedProduct[]>().notNull().default([]),
  /** The products in the records and KEV, resolved to product ids. */
  products: jsonb().$type<CveProduct[]>().notNull().default([]),
  /** Null until a record is stored. */
  publishedAt: timestampColumn(),
  /** The columns hold NVD's data, but `cve_records` lacks the copy that they came from. */
  isAwaitingNvdCopy: boolean().notNull().default(false),
  /** The time of the last NVD lookup of this id. */
  nvdCheckedAt: timestampColumn(),
  /** Null unless the CVE states exactly one. */
  fixedVersion: text(),
  exploitation: text({ enum: EXPLOITATION_LEVELS }).notNull().default("none"),
  exploitModules: jsonb().$type<ExploitModule[]>().notNull().default([]),
  /** The timeline's events that the newest records do not show. */
  observedEvents: jsonb().$type<EventFields[]>().notNull().default([]),
  kev: boolean().notNull().default(false),
  kevDateAdded: date(),
  kevDueDate: date(),
  kevRequiredAction: text(),
  kevRansomware: text({ enum: ["known", "unknown"] }),
  kevDescription: text(),
  kevProduct: jsonb().$type<AffectedProduct>(),
  /** Links and sentences, as published. */
  kevNotes: text(),
  kevWeaknessIds: text().array().notNull().default([]),
});

export type CveRow = typeof cves.$inferSelect;

/** Each source's newest copy of a CVE. */
export const cveRecords = pgTable(
  "cve_records",
  {
    cveId: text().notNull(),
    origin: text({ enum: RECORD_ORIGINS }).notNull(),
    content: jsonb().$type<CveRecord>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cveId, table.origin] })],
);
