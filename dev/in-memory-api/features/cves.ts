import { format, subDays } from "date-fns";

import type { Cve, EpssTrend, Schemas } from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";

/** Returns the ISO date `dayCount` days before today; a negative count gives a future date. */
export function getDateDaysAgo(dayCount: number): string {
  return format(subDays(new Date(), dayCount), "yyyy-MM-dd");
}

export function buildCve(overrides: Partial<Cve> = {}): Cve {
  return {
    id: "CVE-2027-10001",
    title: "Example Gateway: OS command injection",
    description: "A crafted request to the login page runs commands as root.",
    publishedAt: "2027-01-04T12:00:00.000Z",
    isRejected: false,
    severity: "critical",
    severityBasis: "Highest CVSS 9.8",
    cvssScore: 9.8,
    cvssSeverity: "critical",
    cvssVector: "CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H",
    cvssVersion: "3.1",
    cvssScorer: "NVD",
    weakness: { id: "CWE-78", name: "OS command injection" },
    weaknesses: [{ id: "CWE-78", name: "OS command injection" }],
    references: [],
    solution: null,
    workaround: null,
    epss: 0.842,
    epssPercentile: 0.994,
    epssDate: getDateDaysAgo(0),
    affectedProducts: [{ vendor: "Example", product: "Gateway", versions: [">= 10.2, < 10.2.9"] }],
    knownAs: [],
    fixes: [
      {
        productId: "example.gateway",
        productName: "Example Gateway",
        affectedRange: "10.2 before 10.2.9",
        fixedVersion: "10.2.9",
      },
    ],
    exploitation: "none",
    exploitationEvidence: [],
    products: [],
    kev: false,
    kevDateAdded: null,
    kevDueDate: null,
    kevRequiredAction: null,
    kevLinks: [],
    kevRemark: null,
    kevRansomware: null,
    ...overrides,
  };
}

/** Returns a trend with one daily point for each of `scores`, ending today. */
export function buildEpssTrend(scores: number[], overrides: Partial<EpssTrend> = {}): EpssTrend {
  return {
    cveId: "CVE-2027-10001",
    score: scores.at(-1) ?? null,
    percentile: 0.994,
    scoreDate: getDateDaysAgo(0),
    isStale: false,
    sevenDayChange: null,
    points: scores.map((score, index) => ({
      date: getDateDaysAgo(scores.length - 1 - index),
      score,
    })),
    markers: [],
    ...overrides,
  };
}

export interface CvesState {
  cves: Cve[];
  /** By CVE id. */
  timelines: Record<string, Schemas["TimelineEvent"][]>;
  epssTrends: EpssTrend[];
  epssIncreases: Schemas["EpssIncrease"][];
}

export function createCvesState(): CvesState {
  return { cves: [], timelines: {}, epssTrends: [], epssIncreases: [] };
}

export const cveHandlers: Handlers<CvesState> = {
  "GET /cves/{id}": ({ state, params }) => findById(state.cves, params.id),
  "GET /items/{id}/cves": ({ state, query }) => getPage(state.cves, query),
  "GET /cves/{id}/timeline": ({ state, params }) => ({ events: state.timelines[params.id] ?? [] }),
  "GET /cves/{id}/epss": ({ state, params }) =>
    state.epssTrends.find((trend) => trend.cveId === params.id) ??
    buildEpssTrend([], { cveId: params.id }),
  "GET /epss/increases": ({ state, query }) => ({
    ...getPage(state.epssIncreases, query),
    scoreDate: getDateDaysAgo(0),
    baselineDate: getDateDaysAgo(Number(query.get("days"))),
    isStale: false,
  }),
};
