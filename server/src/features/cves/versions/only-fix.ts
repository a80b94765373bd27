import { compact, uniq } from "es-toolkit";

import type { AffectedVersion, CveRecord } from "../cve-record.ts";
import { listCveFixes, type StoredCve } from "./list-cve-fixes.ts";

/** One fix can be written three ways: by the CNA, by NVD and by a third party. */
const MAX_FIX_SPELLING_COUNT = 3;

/** A longer name does not fit on a card. */
const MAX_VERSION_LENGTH = 32;

const TEXT_BOUND_PATTERN = /<|before|prior|than|below/i;

function listPossibleFixes({ version = "", status, lessThan, changes }: AffectedVersion): string[] {
  return compact([
    lessThan,
    (status === "unaffected" || TEXT_BOUND_PATTERN.test(version)) && version,
    ...(changes?.map(({ at }) => at) ?? []),
  ]);
}

/** Lets the history load skip parsing the ranges of records that state no fix, or many. */
function mayHaveOneFix({ affected, cpeMatches }: CveRecord): boolean {
  const spellings = new Set([
    ...affected.flatMap(({ versions }) => versions.flatMap(listPossibleFixes)),
    ...compact(cpeMatches.map(({ versionEndExcluding }) => versionEndExcluding)),
  ]);
  return spellings.size > 0 && spellings.size <= MAX_FIX_SPELLING_COUNT;
}

/** The CVE's fixed version, if it states exactly one and that fixes all of its first product. */
export function findOnlyFixedVersion(cve: StoredCve, record: CveRecord | null): string | null {
  if (record && !mayHaveOneFix(record)) return null;
  const fixes = listCveFixes(cve, record);
  const [version, ...otherVersions] = uniq(compact(fixes.map(({ fixedVersion }) => fixedVersion)));
  if (version === undefined || otherVersions.length > 0) return null;
  const isComplete = fixes.every(
    ({ productId, fixedVersion }) => productId !== fixes[0]?.productId || fixedVersion !== null,
  );
  return isComplete && version.length <= MAX_VERSION_LENGTH ? version : null;
}
