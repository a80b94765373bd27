import { differenceInHours } from "date-fns/differenceInHours";
import { partition, uniqBy } from "es-toolkit";

import type { CveRecord, RecordCopies, RecordOrigin } from "./cve-record.ts";
import { findReferenceEvidence, findSsvcEvidence } from "./exploit-evidence.ts";
import { mergeRecords } from "./merge-records.ts";
import { selectScore } from "./select-score.ts";
import type { EventFields } from "./timeline-event.ts";

const MAX_SCORE_CHANGE_COUNT = 20;

/** For this long after publication, the content of a source's first copy creates dated events. */
const NEW_RECORD_HOURS = 7 * 24;

function findScoreChange(previous: CveRecord, current: CveRecord, date: string): EventFields[] {
  const previousScore = selectScore(previous).cvssScore;
  const { cvssScore: score, cvssScorer: label } = selectScore(current);
  if (score === null || score === previousScore) return [];
  return [{ kind: "score_change", date, isFirstSeen: true, label, previousScore, score }];
}

/** A record holds only its newest assessment, so the one that it replaces is kept as an event. */
function findReplacedAssessment(previous: CveRecord, current: CveRecord): EventFields[] {
  const evidence = findSsvcEvidence(previous);
  const date = previous.ssvc?.assessedAt;
  if (evidence === null || date === undefined || date === current.ssvc?.assessedAt) return [];
  return [{ kind: evidence.kind, date }];
}

function findChanges(previous: CveRecord | null, current: CveRecord, now: Date): EventFields[] {
  const date = now.toISOString();
  const events = previous
    ? [...findScoreChange(previous, current, date), ...findReplacedAssessment(previous, current)]
    : [];
  if (findReferenceEvidence(current) && !findReferenceEvidence(previous)) {
    events.push({ kind: "exploit_reference", date, isFirstSeen: true });
  }
  return events;
}

/** Keeps the newest score changes, and the first event of each other kind. */
function limitEvents(events: EventFields[]): EventFields[] {
  const [scoreChanges, others] = partition(events, ({ kind }) => kind === "score_change");
  return [...uniqBy(others, ({ kind }) => kind), ...scoreChanges.slice(-MAX_SCORE_CHANGE_COUNT)];
}

/**
 * Returns `events` plus those for the differences between `record` and the stored `copies`. A
 * source's first copy of an old CVE adds none, because the time at which its content was added is
 * unknown.
 */
export function addObservedEvents(
  events: EventFields[],
  copies: RecordCopies,
  { origin, record }: { origin: RecordOrigin; record: CveRecord },
  now: Date,
): EventFields[] {
  const isNewRecord =
    record.publishedAt !== null && differenceInHours(now, record.publishedAt) < NEW_RECORD_HOURS;
  if (copies[origin] === undefined && !isNewRecord) return events;

  const current = mergeRecords({ ...copies, [origin]: record }) ?? record;
  return limitEvents([...events, ...findChanges(mergeRecords(copies), current, now)]);
}
