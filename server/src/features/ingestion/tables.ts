import { boolean, pgTable, text } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";

/** The changes that the CVE List's log has listed, until their records are stored. */
export const cveListChanges = pgTable("cve_list_changes", {
  cveId: text().primaryKey(),
  /** The log lists the CVE's publication, not only an update. */
  isNew: boolean().notNull(),
  /** A copy that was modified before this is stale. */
  modifiedAt: timestampColumn().notNull(),
  queuedAt: timestampColumn().notNull(),
  /** Null until a fetch has failed. */
  retryAt: timestampColumn(),
});

export type CveListChangeRow = typeof cveListChanges.$inferSelect;
