import { boolean, date, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import type { SourceDefinition } from "./source-definition.ts";

export const sources = pgTable("sources", {
  id: text().primaryKey(),
  definition: jsonb().$type<SourceDefinition>().notNull(),
  /** False once the source is disabled in, or removed from, the catalogue. */
  active: boolean().notNull(),
  /** Null means due now. */
  nextPollAt: timestampColumn(),
  lastFetchedAt: timestampColumn(),
  /** Null until the first import has finished; that import alerts no one. */
  lastSuccessAt: timestampColumn(),
  lastError: text(),
  consecutiveFailureCount: integer().notNull().default(0),
  /** The latest UTC days on which the source published, oldest first. */
  publicationDays: date().array().notNull().default([]),
  etag: text(),
  lastModified: text(),
  /** Where an incremental importer resumes. Its format belongs to that importer. */
  syncCursor: text(),
  /** When a source with a `requestIntervalSeconds` may get its next request, from any server. */
  nextRequestAt: timestampColumn(),
});

export type SourceRow = typeof sources.$inferSelect;
