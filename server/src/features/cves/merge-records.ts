import { differenceInHours } from "date-fns/differenceInHours";
import { compact, maxBy, partition, union } from "es-toolkit";

import {
  type CveRecord,
  NVD_SCORER,
  type RecordCopies,
  type RecordReference,
  type SsvcAssessment,
} from "./cve-record.ts";

/** The span of the CVE List's change log. After a longer gap, only NVD delivers the changes. */
const CHANGE_LOG_HOURS = 30 * 24;

/** Merges the references that have the same URL, with the union of their tags. */
export function mergeReferences(references: RecordReference[]): RecordReference[] {
  const referencesByUrl = new Map<string, RecordReference>();
  for (const reference of references) {
    const previous = referencesByUrl.get(reference.url);
    referencesByUrl.set(
      reference.url,
      previous
        ? { ...reference, ...previous, tags: union(previous.tags, reference.tags) }
        : reference,
    );
  }
  return [...referencesByUrl.values()];
}

export function findNewestAssessment(
  assessments: (SsvcAssessment | null)[],
): SsvcAssessment | null {
  return maxBy(compact(assessments), ({ assessedAt }) => Date.parse(assessedAt)) ?? null;
}

function selectNonEmpty<Value extends { length: number }>(preferred: Value, other: Value): Value {
  return preferred.length > 0 ? preferred : other;
}

/** Whether NVD has a change by the CNA that the stored copy from the CVE List lacks. */
function isListCopyOutdated(listCopy: CveRecord, nvdCopy: CveRecord): boolean {
  const isRejectedSince =
    nvdCopy.isRejected && !listCopy.isRejected && nvdCopy.modifiedAt > listCopy.modifiedAt;
  return (
    isRejectedSince || differenceInHours(nvdCopy.modifiedAt, listCopy.modifiedAt) > CHANGE_LOG_HOURS
  );
}

/**
 * The CVE List takes precedence for CNA and CISA data, and NVD adds its own score, CPEs and
 * reference tags. An empty field falls back to the other copy. Returns null when there is no copy.
 */
export function mergeRecords({ cve_list: listCopy, nvd: nvdCopy }: RecordCopies): CveRecord | null {
  if (listCopy === undefined || nvdCopy === undefined) return listCopy ?? nvdCopy ?? null;

  const [nvdMetrics, relayedMetrics] = partition(
    nvdCopy.metrics,
    ({ scorer }) => scorer === NVD_SCORER,
  );
  const relayedCopy = { ...nvdCopy, metrics: relayedMetrics };
  const [owner, other] = isListCopyOutdated(listCopy, nvdCopy)
    ? [relayedCopy, listCopy]
    : [listCopy, relayedCopy];

  return {
    ...listCopy,
    publishedAt: compact([listCopy.publishedAt, nvdCopy.publishedAt]).toSorted()[0] ?? null,
    modifiedAt: nvdCopy.modifiedAt > listCopy.modifiedAt ? nvdCopy.modifiedAt : listCopy.modifiedAt,
    isRejected: owner.isRejected,
    // An email address also contains the CNA's domain.
    assigner: nvdCopy.assigner.includes("@") ? nvdCopy.assigner : listCopy.assigner,
    description: selectNonEmpty(owner.description, other.description),
    metrics: [...nvdMetrics, ...selectNonEmpty(owner.metrics, other.metrics)],
    weaknessIds: union(listCopy.weaknessIds, nvdCopy.weaknessIds),
    affected: selectNonEmpty(owner.affected, other.affected),
    cpeMatches: selectNonEmpty(nvdCopy.cpeMatches, listCopy.cpeMatches),
    references: mergeReferences([...listCopy.references, ...nvdCopy.references]),
    ssvc: findNewestAssessment([listCopy.ssvc, nvdCopy.ssvc]),
  };
}
