import path from "node:path";
import { parseArgs } from "node:util";

import { z } from "zod";

import { loadCatalogue } from "../src/features/sources/catalogue.ts";
import type { SourceDefinition } from "../src/features/sources/source-definition.ts";
import { DATABASE_URL, dropDatabase, ensureDatabase, getDatabaseName } from "./databases.ts";
import { type ReplayHost, type ReplayOptions, startReplayHost } from "./replay/replay-host.ts";
import { claimSampleDatabase } from "./samples/sample-database.ts";
import { type SampleHost, startSampleHost } from "./samples/sample-host.ts";

/** Where the dev server's items come from. Each mode has its own database. */
export interface SourceMode {
  description: string;
  databaseUrl: string;
  catalogue: SourceDefinition[];
  logLevel: "info" | "error";
  sampleHost: SampleHost | null;
  replayHost: ReplayHost | null;
}

const DATABASE_NAME = getDatabaseName(DATABASE_URL);

/** Throws for a database that the dev server did not mark as its own. */
async function openOwnDatabase(databaseName: string): Promise<string> {
  const databaseUrl = await ensureDatabase(databaseName);
  await claimSampleDatabase(databaseUrl);
  return databaseUrl;
}

async function startSampleMode(): Promise<SourceMode> {
  const databaseUrl = await openOwnDatabase(DATABASE_NAME);
  const sampleHost = await startSampleHost();
  return {
    description: "sample data, in which one source fails on purpose",
    databaseUrl,
    catalogue: sampleHost.catalogue,
    logLevel: "error",
    sampleHost,
    replayHost: null,
  };
}

async function startLiveMode(): Promise<SourceMode> {
  return {
    description: "the real sources",
    databaseUrl: await ensureDatabase(`${DATABASE_NAME}_live`),
    catalogue: loadCatalogue(process.env.SOURCES_FILE),
    logLevel: "info",
    sampleHost: null,
    replayHost: null,
  };
}

/** Every replay starts on an empty database. */
async function startReplayMode(directory: string, options: ReplayOptions): Promise<SourceMode> {
  // npm changes the working directory, and keeps the caller's in INIT_CWD.
  const resolvedDirectory = path.resolve(process.env.INIT_CWD ?? "", directory);
  const replayHost = await startReplayHost(resolvedDirectory, options);
  const { catalogue, ignoredPaths } = replayHost;
  for (const ignoredPath of ignoredPaths) console.log(`Not a capture: ${ignoredPath}`);

  const databaseName = `${DATABASE_NAME}_replay`;
  await openOwnDatabase(databaseName);
  await dropDatabase(databaseName);
  return {
    description: `the captures of ${catalogue.length} sources`,
    databaseUrl: await openOwnDatabase(databaseName),
    catalogue,
    logLevel: "error",
    sampleHost: null,
    replayHost,
  };
}

export async function startSourceMode(args: string[]): Promise<SourceMode> {
  const { values } = parseArgs({
    args,
    options: {
      live: { type: "boolean" },
      replay: { type: "string" },
      days: { type: "string", default: "0" },
      until: { type: "string" },
    },
  });
  if (values.live) return startLiveMode();
  if (values.replay === undefined) return startSampleMode();
  const dayCount = z.coerce.number().int().min(0).safeParse(values.days).data;
  if (dayCount === undefined)
    throw new Error(`--days must be a whole number, not "${values.days}"`);
  const { until } = values;
  if (until !== undefined && !z.iso.date().safeParse(until).success)
    throw new Error(`--until must be a date such as 2026-11-24, not "${until}"`);
  const capturedEndTime = until === undefined ? undefined : new Date(`${until}T23:00Z`);
  return startReplayMode(values.replay, { dayCount, capturedEndTime });
}
