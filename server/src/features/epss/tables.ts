import { date, doublePrecision, pgTable, text } from "drizzle-orm/pg-core";

/** The current score of every scored CVE, whether or not `cves` has its record. */
export const epssScores = pgTable("epss_scores", {
  cveId: text().primaryKey(),
  score: doublePrecision().notNull(),
  percentile: doublePrecision().notNull(),
  scoreDate: date().notNull(),
});
