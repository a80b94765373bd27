import { snakeCase } from "es-toolkit";

import type { Context } from "../../src/context.ts";
import { saveCves } from "../../src/features/ingestion/save-cves.ts";
import { buildModuleIndex, getModulePath } from "../metasploit-index.ts";
import { SAMPLE_CVES } from "./sample-cves.ts";
import { getSampleTime } from "./sample-time.ts";

const SAMPLE_MODULES = SAMPLE_CVES.flatMap(({ id, exploitModule }) =>
  exploitModule
    ? { ...exploitModule, id, slug: `multi/http/${snakeCase(exploitModule.name)}` }
    : [],
);

export function buildSampleModuleIndex(): object {
  return buildModuleIndex(SAMPLE_MODULES.map((module) => ({ ...module, references: [module.id] })));
}

/** Stores the modules with the dates that daily polls would have given them. */
export async function saveSampleModules(context: Context, now: Date): Promise<void> {
  const updates = SAMPLE_MODULES.map(({ id, name, slug, daysAgo }) => {
    const firstSeenAt = daysAgo === undefined ? null : getSampleTime(now, daysAgo).toISOString();
    return { id, exploitModules: [{ path: getModulePath(slug), name, firstSeenAt }] };
  });
  await saveCves(context, updates, { shouldAlert: false });
}
