import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import { buildEpssFile } from "../dev/epss-file.ts";
import { getOnlyRow } from "../src/db/database.ts";
import { importEpss } from "../src/features/ingestion/import-epss.ts";
import { sources } from "../src/features/sources/tables.ts";
import { setUpLoopbackHost } from "./loopback-host.ts";
import type { TestServer } from "./test-server.ts";
import { buildSource, TEST_SOURCES } from "./test-sources.ts";

/** Unchanging rows, so that dropping a CVE from a test's file is not treated as truncation. */
const FILLER_SCORES = range(40).map((index): [string, number] => [
  `CVE-1999-${1000 + index}`,
  0.001,
]);

export function buildTestEpssFile(scoreDate: string, scores: Record<string, number>, model = "v4") {
  return buildEpssFile(scoreDate, model, [...Object.entries(scores), ...FILLER_SCORES]);
}

/** Serves EPSS files on loopback and runs the real importer on them. It runs no job. */
export function setUpEpssHost(server: TestServer) {
  const host = setUpLoopbackHost();

  async function importBytes(body: Buffer, headers?: Record<string, string>) {
    const url = host.serve("/scores/epss_scores-current.csv.gz", { body, headers });
    const source = buildSource({ id: "first-epss", parserId: "epss", url });
    await server.setSources([...TEST_SOURCES.filter(({ id }) => id !== source.id), source]);
    const states = await server.context.db.select().from(sources).where(eq(sources.id, source.id));
    return importEpss(server.context, source, getOnlyRow(states));
  }

  return {
    importBytes,
    importDay: (...file: Parameters<typeof buildTestEpssFile>) =>
      importBytes(buildTestEpssFile(...file)),
    serveDatedFile: (scoreDate: string, body: Buffer) =>
      host.serve(`/scores/epss_scores-${scoreDate}.csv.gz`, { body }),
  };
}
