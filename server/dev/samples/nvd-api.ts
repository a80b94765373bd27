import { z } from "zod";

import { getCvssSeverity } from "../../src/lib/severity.ts";
import { ACCESS_MANAGER_CVE, type SampleCve } from "./data/featured-cves.ts";
import { describeCve, getFixedVersion, SAMPLE_CVES } from "./sample-cves.ts";
import { getSampleTime } from "./sample-time.ts";

const NVD_SOURCE = "nvd@nist.gov";
const VENDOR_SOURCE = "psirt@samples.example";

const querySchema = z.object({
  startIndex: z.coerce.number().default(0),
  resultsPerPage: z.coerce.number().default(2000),
  cveIds: z.string().optional(),
  pubStartDate: z.string().optional(),
  pubEndDate: z.string().optional(),
  lastModStartDate: z.string().optional(),
  lastModEndDate: z.string().optional(),
});

interface NvdRecord {
  id: string;
  published: string;
  lastModified: string;
  [field: string]: unknown;
}

/** NVD writes UTC without a zone suffix. */
function formatTimestamp(time: Date | string): string {
  return new Date(time).toISOString().slice(0, -1);
}

function buildMetrics({ score, vector }: { score: number; vector: string }): object {
  const baseSeverity = getCvssSeverity(score).toUpperCase();
  const cvssData = { version: "3.1", vectorString: vector, baseScore: score, baseSeverity };
  return { cvssMetricV31: [{ source: NVD_SOURCE, type: "Primary", cvssData }] };
}

function buildRecord(cve: SampleCve, now: Date): NvdRecord {
  const published = formatTimestamp(getSampleTime(now, cve.ageDays));
  const { id, status = "Analyzed", weakness } = cve;
  const envelope = {
    id,
    sourceIdentifier: VENDOR_SOURCE,
    published,
    lastModified: published,
    vulnStatus: status,
    metrics: {},
    references: [],
  };
  if (status === "Rejected") {
    const value = "Rejected reason: the report could not be reproduced. Sample data.";
    return { ...envelope, descriptions: [{ lang: "en", value }] };
  }

  const { vendor, product, branch } = cve.product;
  const versions = [{ version: branch, lessThan: getFixedVersion(cve), status: "affected" }];
  return {
    ...envelope,
    descriptions: [{ lang: "en", value: `${describeCve(cve)} Sample data.` }],
    affected: [{ source: VENDOR_SOURCE, affectedData: [{ vendor, product, versions }] }],
    metrics: status === "Analyzed" ? buildMetrics(weakness) : {},
    weaknesses: [
      {
        source: VENDOR_SOURCE,
        type: "Primary",
        description: [{ lang: "en", value: weakness.cweId }],
      },
    ],
    references: [
      { url: `https://${vendor.toLowerCase()}.example/security/${id}`, source: VENDOR_SOURCE },
    ],
  };
}

const ACCESS_MANAGER_RECORD: NvdRecord = {
  id: ACCESS_MANAGER_CVE.id,
  sourceIdentifier: "security@opentext.com",
  published: formatTimestamp(ACCESS_MANAGER_CVE.published),
  lastModified: formatTimestamp(ACCESS_MANAGER_CVE.published),
  vulnStatus: "Analyzed",
  descriptions: [{ lang: "en", value: ACCESS_MANAGER_CVE.description }],
  metrics: buildMetrics(ACCESS_MANAGER_CVE),
  configurations: [
    {
      nodes: [
        {
          operator: "OR",
          negate: false,
          cpeMatch: [
            {
              vulnerable: true,
              criteria: "cpe:2.3:a:microfocus:access_manager:*:*:*:*:*:*:*:*",
              versionEndExcluding: "5.0",
            },
          ],
        },
      ],
    },
  ],
  references: [],
};

function isWithinRange(timestamp: string, start?: string, end?: string): boolean {
  if (start === undefined || end === undefined) return true;
  return formatTimestamp(start) <= timestamp && timestamp <= formatTimestamp(end);
}

/** Answers a request to NVD's CVE API 2.0. */
export function queryNvd(queryParameters: unknown, now: Date): object {
  const query = querySchema.parse(queryParameters);
  const records = [ACCESS_MANAGER_RECORD, ...SAMPLE_CVES.map((cve) => buildRecord(cve, now))]
    .filter((record) => query.cveIds?.split(",").includes(record.id) ?? true)
    .filter((record) => isWithinRange(record.published, query.pubStartDate, query.pubEndDate))
    .filter((record) =>
      isWithinRange(record.lastModified, query.lastModStartDate, query.lastModEndDate),
    )
    .toSorted((first, second) => first.published.localeCompare(second.published));
  const page = records.slice(query.startIndex, query.startIndex + query.resultsPerPage);
  return {
    resultsPerPage: page.length,
    startIndex: query.startIndex,
    totalResults: records.length,
    format: "NVD_CVE",
    version: "2.0",
    timestamp: formatTimestamp(now),
    vulnerabilities: page.map((cve) => ({ cve })),
  };
}
