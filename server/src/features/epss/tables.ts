import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";

/** The current score of every scored CVE, whether or not `cves` has its record. */
export const epssScores = pgTable("epss_scores", {
  cveId: text().primaryKey(),
  score: doublePrecision().notNull(),
  percentile: doublePrecision().notNull(),
  scoreDate: date().notNull(),
});

/** One row for each imported file. `epss_scores` holds the newest. */
export const epssDays = pgTable("epss_days", {
  scoreDate: date().primaryKey(),
  modelVersion: text().notNull(),
  rowCount: integer().notNull(),
  /** True from a first import or a model change until every item has the new scores. */
  isRescoringItems: boolean().notNull().default(false),
});

export type EpssDay = Omit<typeof epssDays.$inferSelect, "isRescoringItems">;

/**
 * Reverse deltas: a row exists only where a CVE's score on `scoreDate` differs from its score on
 * the next imported day. The score on any imported day is therefore that of the first row on or
 * after that day, or else the current score. No day needs a full copy, not even the oldest.
 */
export const epssHistory = pgTable(
  "epss_history",
  {
    cveId: text().notNull(),
    scoreDate: date().notNull(),
    /** Null when the CVE was not scored on that day. */
    score: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.cveId, table.scoreDate] }), index().on(table.scoreDate)],
);

/** The largest increases of each window, rebuilt by every import. */
export const epssIncreases = pgTable(
  "epss_increases",
  {
    windowDays: integer().notNull(),
    cveId: text().notNull(),
    increase: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.windowDays, table.cveId] })],
);
