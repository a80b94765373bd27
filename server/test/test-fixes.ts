import type {
  AffectedData,
  AffectedVersion,
  CpeMatch,
  CveRecord,
} from "../src/features/cves/cve-record.ts";
import type { Fix } from "../src/features/cves/versions/fix.ts";
import { listFixes } from "../src/features/cves/versions/list-fixes.ts";
import { buildCveRecord } from "./test-records.ts";

/** An element of `affected` for Acme Gateway. An entry without a status is affected. */
export function buildAffected(
  versions: AffectedVersion[],
  fields: Partial<AffectedData> = {},
): AffectedData {
  return {
    vendor: "Acme",
    product: "Gateway",
    versions: versions.map((entry) => ({ status: "affected", ...entry })),
    ...fields,
  };
}

export function buildCpe(bounds: Partial<CpeMatch>, name = "acme:gateway:*:*"): CpeMatch {
  return { criteria: `cpe:2.3:a:${name}:*:*:*:*:*:*`, ...bounds };
}

export function buildFixes(versions: AffectedVersion[], fields: Partial<CveRecord> = {}): Fix[] {
  return listFixes(buildCveRecord({ affected: [buildAffected(versions)], ...fields }));
}
