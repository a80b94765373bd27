import type { Importer } from "../importer.ts";
import { createHistoryPass } from "./history-pass.ts";
import { createLookupPass } from "./look-up-cves.ts";
import { createNvdClient } from "./nvd-client.ts";
import type { NvdPoll } from "./nvd-poll.ts";
import { runPasses } from "./run-passes.ts";
import { getWindow, readSyncCursor } from "./sync-cursor.ts";
import { createWindowPass } from "./window-pass.ts";
import {
  DAILY_REREAD,
  FIRST_IMPORT,
  LATE_MODIFICATIONS,
  MODIFICATIONS,
  PUBLICATIONS,
} from "./window-plans.ts";

export const importNvd: Importer = (context, source, state) => {
  const startedAt = context.clock.now();
  const cursor = readSyncCursor(state.syncCursor, startedAt);
  const isFirstImport = getWindow(cursor, FIRST_IMPORT.id).startIndex !== null;
  const client = createNvdClient(context, source);
  const poll: NvdPoll = { context, source, client, cursor, startedAt, isFirstImport };

  // Sorted by priority, highest first.
  return runPasses(poll, [
    createWindowPass(poll, PUBLICATIONS),
    createWindowPass(poll, FIRST_IMPORT),
    createWindowPass(poll, MODIFICATIONS),
    createWindowPass(poll, LATE_MODIFICATIONS),
    createLookupPass(poll),
    createWindowPass(poll, DAILY_REREAD),
    createHistoryPass(poll),
  ]);
};
