import { boolean, date, doublePrecision, jsonb, pgTable, text } from "drizzle-orm/pg-core";

export interface AffectedProduct {
  vendor: string;
  product: string;
  versions: string[];
}

export const cves = pgTable("cves", {
  id: text().primaryKey(),
  description: text().notNull().default(""),
  isRejected: boolean().notNull().default(false),
  cvssScore: doublePrecision(),
  cvssVector: text(),
  cvssVersion: text(),
  affectedProducts: jsonb().$type<AffectedProduct[]>().notNull().default([]),
  kev: boolean().notNull().default(false),
  kevDateAdded: date(),
  kevDueDate: date(),
  kevRequiredAction: text(),
  kevRansomware: text({ enum: ["known", "unknown"] }),
});
