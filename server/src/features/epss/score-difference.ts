import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { round } from "es-toolkit";

export const MIN_LARGE_INCREASE = 0.2;

/** FIRST publishes five decimals. Rounding to them makes 0.3 - 0.1 equal 0.2. */
const SCORE_DECIMAL_COUNT = 5;

export function subtractScores(score: number, previousScore: number): number {
  return round(score - previousScore, SCORE_DECIMAL_COUNT);
}

export function selectScoreDifference(score: SQLWrapper, previousScore: SQLWrapper): SQL<number> {
  return sql`round((${score} - ${previousScore})::numeric, ${SCORE_DECIMAL_COUNT})::float8`;
}
