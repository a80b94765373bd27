import { and, gte, inArray } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import type { EpssPoint } from "./schemas.ts";
import { type EpssDay, epssHistory } from "./tables.ts";

interface CurrentScore {
  cveId: string;
  score: number | null;
}

/** Expands the history of each CVE to a point for each of `days` on which it had a score. */
export async function loadScoreSeries(
  executor: Executor,
  currentScores: CurrentScore[],
  days: EpssDay[],
): Promise<Map<string, EpssPoint[]>> {
  const [firstDay] = days;
  if (firstDay === undefined) return new Map();

  const cveIds = currentScores.map(({ cveId }) => cveId);
  const deltas = await executor
    .select()
    .from(epssHistory)
    .where(and(inArray(epssHistory.cveId, cveIds), gte(epssHistory.scoreDate, firstDay.scoreDate)))
    .orderBy(epssHistory.scoreDate);

  return new Map(
    currentScores.map((current) => {
      const ownDeltas = deltas.filter((delta) => delta.cveId === current.cveId);
      const points = days.flatMap(({ scoreDate }) => {
        const { score } = ownDeltas.find((delta) => delta.scoreDate >= scoreDate) ?? current;
        return score === null ? [] : [{ date: scoreDate, score }];
      });
      return [current.cveId, points];
    }),
  );
}
