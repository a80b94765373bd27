import type { NvdRecordFields } from "../nvd-api.ts";
import { ACCESS_MANAGER_CVE, type SampleCve } from "./data/featured-cves.ts";
import { describeCve, getFixedVersion, SAMPLE_CVES } from "./sample-cves.ts";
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
  const envelope = { id, published: getSampleTime(now, cve.ageDays), vulnStatus: status };
  if (status === "Rejected") {
    const description = "Rejected reason: the report could not be reproduced. Sample data.";
    return { ...envelope, description };
  }

  const { vendor, product, branch } = cve.product;
  const versions = [{ version: branch, lessThan: getFixedVersion(cve), status: "affected" }];
  return {
    ...envelope,
    description: `${describeCve(cve)} Sample data.`,
    affectedData: [{ vendor, product, versions }],
    scores: status === "Received" ? [] : [{ baseScore: weakness.score, vector: weakness.vector }],
    weaknessId: weakness.cweId,
  };
}

export function listSampleNvdRecords(now: Date): NvdRecordFields[] {
  return [ACCESS_MANAGER_RECORD, ...SAMPLE_CVES.map((cve) => toRecordFields(cve, now))];
}
