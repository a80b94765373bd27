import type { CveRecord } from "../../src/features/cves/cve-record.ts";
import type { SampleCve } from "./data/featured-cves.ts";
import { describeCve, getAdvisoryUrl, getFixedVersion } from "./sample-cves.ts";
import { getSampleTime } from "./sample-time.ts";

const REJECTION_REASON = "Rejected reason: the report could not be reproduced. Sample data.";

/** A record that states nothing but its description. */
export function buildMinimalRecord(id: string, publishedAt: Date, description: string): CveRecord {
  return {
    id,
    publishedAt: publishedAt.toISOString(),
    modifiedAt: publishedAt.toISOString(),
    isRejected: false,
    assigner: "cna@vendor.example",
    title: null,
    description,
    metrics: [],
    weaknessIds: [],
    affected: [],
    cpeMatches: [],
    references: [],
    solutions: [],
    workarounds: [],
    ssvc: null,
  };
}

/** The record as its CNA publishes it. The sample NVD adds the score. */
export function buildSampleRecord(cve: SampleCve, now: Date): CveRecord {
  const publishedAt = getSampleTime(now, cve.ageDays);
  if (cve.status === "Rejected") {
    return { ...buildMinimalRecord(cve.id, publishedAt, REJECTION_REASON), isRejected: true };
  }

  const { vendor, product, branch } = cve.product;
  const versions = [{ version: branch, lessThan: getFixedVersion(cve), status: "affected" }];
  return {
    ...buildMinimalRecord(cve.id, publishedAt, `${describeCve(cve)} Sample data.`),
    affected: [{ vendor, product, versions }],
    weaknessIds: [cve.weakness.cweId],
    references: [{ url: getAdvisoryUrl(cve), tags: [] }],
    ...cve.record,
  };
}
