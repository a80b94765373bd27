import { and, eq } from "drizzle-orm";
import { orderBy } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { itemCves, items } from "../items/tables.ts";
import type { CveRecord } from "./cve-record.ts";
import { buildEmptyCve } from "./derive-cve.ts";
import {
  buildKevEvidence,
  buildModuleEvidence,
  findReferenceEvidence,
  findSsvcEvidence,
} from "./exploit-evidence.ts";
import { loadMergedRecords } from "./load-records.ts";
import { findOrganizationName } from "./select-score.ts";
import { type CveRow, cves } from "./tables.ts";
import { buildEvent, EVENT_KINDS, type TimelineEvent } from "./timeline-event.ts";

function listRecordEvents(cve: CveRow, record: CveRecord | null): TimelineEvent[] {
  if (cve.publishedAt === null) return [];
  const scoreChanges = cve.observedEvents.filter(({ kind }) => kind === "score_change");
  const publication = buildEvent({
    kind: "published",
    date: cve.publishedAt.toISOString(),
    label: record && findOrganizationName(record.assigner),
    score: scoreChanges[0] ? scoreChanges[0].previousScore : cve.cvssScore,
  });
  return [publication, ...scoreChanges.map(buildEvent)];
}

/** Each level has the date of its first assessment. A level that CISA withdrew has no event. */
function listSsvcEvents({ observedEvents }: CveRow, record: CveRecord | null): TimelineEvent[] {
  const kind = findSsvcEvidence(record)?.kind;
  if (kind === undefined) return [];
  const first = observedEvents.find((event) => event.kind === kind);
  const earlierEvents = observedEvents.filter(
    (event) => kind === "ssvc_active" && event.kind === "ssvc_poc",
  );
  return [...earlierEvents, first ?? { kind, date: record?.ssvc?.assessedAt ?? null }].map(
    buildEvent,
  );
}

function listEvidenceEvents(cve: CveRow, record: CveRecord | null): TimelineEvent[] {
  const events = cve.exploitModules.map((module) => {
    const date = module.firstSeenAt;
    return buildEvent({ ...buildModuleEvidence(module), date, isFirstSeen: date !== null });
  });
  const reference = findReferenceEvidence(record);
  if (reference) {
    const observed = cve.observedEvents.find(({ kind }) => kind === reference.kind);
    events.push(buildEvent({ ...reference, date: null, ...observed }));
  }
  if (cve.kev) events.push(buildEvent({ ...buildKevEvidence(cve.id), date: cve.kevDateAdded }));
  // CISA also assesses CVEs years after their listing, which adds no information.
  const ssvcEvents = listSsvcEvents(cve, record).filter(
    ({ date }) => cve.kevDateAdded === null || (date !== null && date < cve.kevDateAdded),
  );
  return [...events, ...ssvcEvents];
}

/**
 * Newest day first, and undated events last. Some sources give no time, so events of one day are
 * sorted by kind.
 */
function sortEvents(events: TimelineEvent[]): TimelineEvent[] {
  return orderBy(
    events,
    [
      ({ date }) => date?.slice(0, "YYYY-MM-DD".length) ?? "",
      ({ kind }) => EVENT_KINDS.indexOf(kind),
      ({ date }) => date ?? "",
    ],
    ["desc", "asc", "desc"],
  );
}

async function loadEpssEvents(executor: Executor, cveId: string): Promise<TimelineEvent[]> {
  const rows = await executor
    .select({ epssChange: items.epssChange })
    .from(itemCves)
    .innerJoin(items, eq(items.id, itemCves.itemId))
    .where(and(eq(itemCves.cveId, cveId), eq(items.kind, "epss_increase")));
  return rows
    .flatMap(({ epssChange }) => epssChange ?? [])
    .map(({ scoreDate, previousScore, score }) =>
      buildEvent({ kind: "epss_increase", date: scoreDate, previousScore, score }),
    );
}

export async function getTimeline(executor: Executor, cveId: string): Promise<TimelineEvent[]> {
  const [[cve = buildEmptyCve(cveId)], records, epssEvents] = await Promise.all([
    executor.select().from(cves).where(eq(cves.id, cveId)),
    loadMergedRecords(executor, [cveId]),
    loadEpssEvents(executor, cveId),
  ]);
  const record = records.get(cveId) ?? null;
  return sortEvents([
    ...listRecordEvents(cve, record),
    ...listEvidenceEvents(cve, record),
    ...epssEvents,
  ]);
}
