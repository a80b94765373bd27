import type { NvdRecordFields } from "../nvd-api.ts";
import { ACCESS_MANAGER_CVE, type SampleCve } from "./data/featured-cves.ts";
import { SAMPLE_CVES } from "./sample-cves.ts";
import { buildSampleRecord } from "./sample-records.ts";
import { getSampleTime } from "./sample-time.ts";

const ACCESS_MANAGER_RECORD: NvdRecordFields = {
  id: ACCESS_MANAGER_CVE.id,
  published: new Date(ACCESS_MANAGER_CVE.published),
  description: ACCESS_MANAGER_CVE.description,
  scores: [{ baseScore: ACCESS_MANAGER_CVE.score, vector: ACCESS_MANAGER_CVE.vector }],
  cpeMatches: [
    {
      vulnerable: true,
      criteria: "cpe:2.3:a:microfocus:access_manager:*:*:*:*:*:*:*:*",
      versionEndExcluding: "5.0",
    },
  ],
};

function toRecordFields(cve: SampleCve, now: Date): NvdRecordFields {
  const { id, status, weakness } = cve;
  const record = buildSampleRecord(cve, now);
  return {
    id,
    published: getSampleTime(now, cve.ageDays),
    vulnStatus: status,
    description: record.description,
    affectedData: record.affected,
    cpeMatches: record.cpeMatches.map((match) => ({ vulnerable: true, ...match })),
    references: record.references,
    scores: status === undefined ? [{ baseScore: weakness.score, vector: weakness.vector }] : [],
    weaknessId: record.weaknessIds[0],
  };
}

export function listSampleNvdRecords(now: Date): NvdRecordFields[] {
  return [ACCESS_MANAGER_RECORD, ...SAMPLE_CVES.map((cve) => toRecordFields(cve, now))];
}
