import type { SQL } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import { findLowestFixForAll } from "../cves/versions/lowest-fix.ts";
import { loadLinkFixes } from "../follows/link-fixes.ts";
import { tasks } from "./tables.ts";
import { computeChecksum } from "./task-rules.ts";

const MAX_CACHED_FIX_COUNT = 50_000;

/** The key covers every input, so an entry is never stale and any list can use it. */
const fixesByKey = new Map<string, string | null>();

interface TaskSet {
  /** Selects the tasks, which belong to one product. */
  condition: SQL | undefined;
  /** The sum of their `fixesChecksum`. */
  checksum: string;
  version: string | null;
}

/** The lowest stated version that fixes all of the tasks. Finding it reads each one's fixes. */
export async function findGroupFix(
  executor: Executor,
  { condition, checksum, version }: TaskSet,
): Promise<string | null> {
  const cachedFix = fixesByKey.get(JSON.stringify([checksum, version]));
  if (cachedFix !== undefined) return cachedFix;

  const { cveId, productId } = tasks;
  const rows = await executor.select({ cveId, productId }).from(tasks).where(condition);
  const getFixes = await loadLinkFixes(executor, rows);
  const fixLists = rows.map((row) => getFixes(row) ?? []);
  const fix = findLowestFixForAll(fixLists, version);
  // The fixes may be newer than `checksum`, so the result is stored under their own checksum.
  const loadedChecksum = fixLists.reduce((sum, fixes) => sum + BigInt(computeChecksum(fixes)), 0n);
  if (fixesByKey.size >= MAX_CACHED_FIX_COUNT) fixesByKey.clear();
  fixesByKey.set(JSON.stringify([String(loadedChecksum), version]), fix);
  return fix;
}
