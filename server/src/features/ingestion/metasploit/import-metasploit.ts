import { sql } from "drizzle-orm";
import { groupBy, isEqual, sortBy, union } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../../context.ts";
import { cves, type ExploitModule } from "../../cves/tables.ts";
import { type Importer, sumCounts, ZERO_COUNTS } from "../importer.ts";
import { missingSinceSchema, planWithdrawals } from "../plan-withdrawals.ts";
import { saveCves } from "../save-cves.ts";
import { type IndexedModule, parseModuleIndex } from "./parse-module-index.ts";

const DOWNLOAD_LIMITS = { timeoutMs: 120_000, maxBytes: 100_000_000 };
/**
 * A few modules are added each week. More in one import mean that the stored copy was incomplete.
 */
const MAX_NEW_LINK_COUNT = 250;

const cursorSchema = z.object({ missingSince: missingSinceSchema });

/** One module of one CVE. */
interface ModuleLink extends ExploitModule {
  cveId: string;
}

function getLinkKey({ cveId, path }: ModuleLink): string {
  return `${cveId} ${path}`;
}

async function loadLinks({ db }: Context): Promise<ModuleLink[]> {
  const rows = await db
    .select({ cveId: cves.id, modules: cves.exploitModules })
    .from(cves)
    .where(sql`${cves.exploitModules} <> '[]'`);
  return rows.flatMap(({ cveId, modules }) => modules.map((module) => ({ cveId, ...module })));
}

/** A module that was moved or renamed keeps its date. The others that are new have none yet. */
function listLinks(
  modules: IndexedModule[],
  storedLinks: ModuleLink[],
): { knownLinks: ModuleLink[]; newLinks: ModuleLink[] } {
  const storedByCveId = groupBy(storedLinks, ({ cveId }) => cveId);
  const knownLinks: ModuleLink[] = [];
  const newLinks: ModuleLink[] = [];
  for (const { path, name, cveIds } of modules) {
    for (const cveId of cveIds) {
      const stored = storedByCveId[cveId]?.find((link) => link.path === path || link.name === name);
      const link = { cveId, path, name, firstSeenAt: stored?.firstSeenAt ?? null };
      (stored ? knownLinks : newLinks).push(link);
    }
  }
  return { knownLinks, newLinks };
}

function groupModules(links: ModuleLink[]): Partial<Record<string, ExploitModule[]>> {
  const modulesByCveId: Record<string, ExploitModule[]> = {};
  for (const { cveId, ...module } of sortBy(links, ["path"])) {
    (modulesByCveId[cveId] ??= []).push(module);
  }
  return modulesByCveId;
}

function listUpdates(
  storedLinks: ModuleLink[],
  links: ModuleLink[],
): { id: string; exploitModules: ExploitModule[] }[] {
  const previous = groupModules(storedLinks);
  const current = groupModules(links);
  return union(Object.keys(previous), Object.keys(current))
    .filter((id) => !isEqual(previous[id], current[id]))
    .map((id) => ({ id, exploitModules: current[id] ?? [] }));
}

/** Stores each CVE's exploit modules. It creates no item, and its counts are of module-CVE pairs. */
export const importMetasploit: Importer = async (context, source, state) => {
  const options = { validators: state, ...DOWNLOAD_LIMITS };
  const document = await context.gateways.http.streamDocument(source.url, options);
  if (document === null) return { counts: ZERO_COUNTS };
  const { modules, filteredCount, rejectedCount } = await parseModuleIndex(document.body);

  const now = context.clock.now();
  const storedLinks = await loadLinks(context);
  const { knownLinks, newLinks } = listLinks(modules, storedLinks);
  const isNews = state.lastSuccessAt !== null && newLinks.length <= MAX_NEW_LINK_COUNT;
  const firstSeenAt = isNews ? now.toISOString() : null;
  const listedLinks = [...knownLinks, ...newLinks.map((link) => ({ ...link, firstSeenAt }))];

  const { missingSince } = planWithdrawals(
    new Set(storedLinks.map(getLinkKey)),
    new Set(listedLinks.map(getLinkKey)),
    cursorSchema.parse(JSON.parse(state.syncCursor ?? "{}")).missingSince,
    now,
  );
  const deferredLinks = storedLinks.filter((link) => getLinkKey(link) in missingSince);
  const updates = listUpdates(storedLinks, [...listedLinks, ...deferredLinks]);
  await saveCves(context, updates, { shouldAlert: isNews });

  return {
    counts: sumCounts({
      stored: newLinks.length,
      unchanged: knownLinks.length,
      filtered: filteredCount,
      rejected: rejectedCount,
    }),
    // Without validators, each poll compares the index again until the removals are decided.
    validators: deferredLinks.length > 0 ? { etag: null, lastModified: null } : document.validators,
    syncCursor: JSON.stringify({ missingSince }),
  };
};
