/** Builds records and responses in the format of NVD's CVE API 2.0. */

const MAX_PAGE_SIZE = 2000;
const NVD_SCORER = "nvd@nist.gov";
const CNA = "cna@vendor.example";

const CVSS_VERSIONS = {
  "4.0": {
    key: "cvssMetricV40",
    vector: "CVSS:4.0/AV:N/AC:L/AT:N/PR:N/UI:N/VC:H/VI:H/VA:H/SC:N/SI:N/SA:N",
  },
  "3.1": { key: "cvssMetricV31", vector: "CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H" },
  "3.0": { key: "cvssMetricV30", vector: "CVSS:3.0/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H" },
  "2.0": { key: "cvssMetricV2", vector: "AV:N/AC:L/Au:N/C:C/I:C/A:C" },
};

interface ScoreFields {
  baseScore: number;
  version?: keyof typeof CVSS_VERSIONS;
  vector?: string;
  /** The scorer's address. The default is NVD's. */
  source?: string;
}

export interface NvdRecordFields {
  id: string;
  published: Date;
  lastModified?: Date;
  vulnStatus?: string;
  description?: string;
  scores?: ScoreFields[];
  weaknessId?: string;
  /** Elements of `affected[].affectedData`, in NVD's format. */
  affectedData?: object[];
  /** Elements of `configurations[].nodes[].cpeMatch`, in NVD's format. */
  cpeMatches?: object[];
  references?: { url: string; tags?: string[] }[];
}

function formatTimestamp(time: Date): string {
  return time.toISOString().replace("Z", "");
}

function buildMetrics(scores: ScoreFields[]): Record<string, object[]> {
  const metrics: Record<string, object[]> = {};
  for (const { baseScore, version = "3.1", vector, source = NVD_SCORER } of scores) {
    const { key, vector: defaultVector } = CVSS_VERSIONS[version];
    const type = source === NVD_SCORER ? "Primary" : "Secondary";
    const cvssData = { version, vectorString: vector ?? defaultVector, baseScore };
    metrics[key] = [...(metrics[key] ?? []), { source, type, cvssData }];
  }
  return metrics;
}

/** Returns one element of a response's `vulnerabilities`. */
export function buildNvdRecord(fields: NvdRecordFields): { cve: object } {
  const { id, published, weaknessId, affectedData, cpeMatches } = fields;
  return {
    cve: {
      id,
      sourceIdentifier: CNA,
      published: formatTimestamp(published),
      lastModified: formatTimestamp(fields.lastModified ?? published),
      vulnStatus: fields.vulnStatus ?? "Analyzed",
      descriptions: [
        { lang: "en", value: fields.description ?? "A parser mishandles long input." },
      ],
      metrics: buildMetrics(fields.scores ?? []),
      weaknesses: weaknessId && [
        { source: CNA, type: "Secondary", description: [{ lang: "en", value: weaknessId }] },
      ],
      affected: affectedData && [{ source: CNA, affectedData }],
      configurations: cpeMatches && [{ nodes: [{ operator: "OR", cpeMatch: cpeMatches }] }],
      references: fields.references?.map(({ url, tags }) => ({ url, source: CNA, tags })),
    },
  };
}

export function buildNvdPage(
  vulnerabilities: unknown[],
  startIndex = 0,
  totalResults = vulnerabilities.length,
): object {
  const resultsPerPage = vulnerabilities.length;
  return {
    resultsPerPage,
    startIndex,
    totalResults,
    format: "NVD_CVE",
    version: "2.0",
    vulnerabilities,
  };
}

function isInDateRange(time: Date, query: URLSearchParams, dateField: string): boolean {
  const start = query.get(`${dateField}StartDate`);
  const end = query.get(`${dateField}EndDate`);
  return start === null || end === null || (time >= new Date(start) && time <= new Date(end));
}

/** Filters and pages `records` as NVD does for `query`. */
export function selectNvdPage<
  Fields extends Pick<NvdRecordFields, "id" | "published" | "lastModified">,
>(
  records: Fields[],
  query: URLSearchParams,
  maxPageSize = MAX_PAGE_SIZE,
): { page: Fields[]; startIndex: number; totalResults: number } {
  const cveIds = query.get("cveIds")?.split(",");
  const matches = records
    .filter(({ id }) => cveIds?.includes(id) ?? true)
    .filter(({ published }) => isInDateRange(published, query, "pub"))
    .filter(({ published, lastModified }) =>
      isInDateRange(lastModified ?? published, query, "lastMod"),
    )
    .toSorted((first, second) => first.published.getTime() - second.published.getTime());
  const startIndex = Number(query.get("startIndex"));
  const page = matches.slice(startIndex, startIndex + maxPageSize);
  return { page, startIndex, totalResults: matches.length };
}

export function buildNvdResponse(
  records: NvdRecordFields[],
  query: URLSearchParams,
  maxPageSize = MAX_PAGE_SIZE,
): object {
  const { page, startIndex, totalResults } = selectNvdPage(records, query, maxPageSize);
  return buildNvdPage(page.map(buildNvdRecord), startIndex, totalResults);
}
