import { eq } from "drizzle-orm";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { loadItemRatings } from "../cves/item-ratings.ts";
import { decideRating, UNRATED } from "../cves/rating.ts";
import { cves } from "../cves/tables.ts";
import { epssScores } from "../epss/tables.ts";
import type { TaskCve } from "./task-rules.ts";

/** The stored CVEs among `cveIds`, with the severity that their own screens show. */
export async function loadTaskCves(
  executor: Executor,
  cveIds: string[],
): Promise<Map<string, TaskCve>> {
  const rows = await executor
    .select({
      id: cves.id,
      cvssScore: cves.cvssScore,
      epss: epssScores.score,
      exploitation: cves.exploitation,
      kev: cves.kev,
      kevDateAdded: cves.kevDateAdded,
      kevDueDate: cves.kevDueDate,
      publishedAt: cves.publishedAt,
      isRejected: cves.isRejected,
    })
    .from(cves)
    .leftJoin(epssScores, eq(epssScores.cveId, cves.id))
    .where(equalsAny(cves.id, cveIds));
  const unscoredIds = rows.filter(({ cvssScore }) => !cvssScore).map(({ id }) => id);
  const itemRatings = await loadItemRatings(executor, unscoredIds);
  return new Map(
    rows.map((row) => {
      const { severity } = decideRating(row, () => itemRatings.get(row.id) ?? UNRATED);
      return [row.id, { ...row, severity }];
    }),
  );
}
