import { maxBy, partition } from "es-toolkit";
import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { type CveRecord, type CvssMetric, NVD_SCORER } from "./cve-record.ts";
import type { CveRow } from "./tables.ts";

/** Keyed by the domain of a scorer's address, by its UUID, or by its short name in lower case. */
const SCORER_NAMES = new Map(
  Object.entries(readDataFile("cvss-scorers.json", z.record(z.string(), z.string()))),
);
const UUID_PATTERN = /^[\da-f-]{36}$/;

export type CvssFields = Pick<CveRow, "cvssScore" | "cvssVector" | "cvssVersion" | "cvssScorer">;

/** Returns the display name of a record's scorer or assigner, or null for an unknown UUID. */
export function findOrganizationName(identifier: string): string | null {
  const name = identifier.slice(identifier.indexOf("@") + 1);
  const isUnnamed = name === "" || UUID_PATTERN.test(name);
  return SCORER_NAMES.get(name.toLowerCase()) ?? (isUnnamed ? null : name.replaceAll("_", " "));
}

function getScorerName(scorer: string, assigner: string): string {
  return findOrganizationName(scorer) ?? (scorer === assigner ? "CNA" : "Third party");
}

function selectMetric(metrics: CvssMetric[]): CvssMetric | undefined {
  const nvdMetrics = metrics.filter(({ scorer }) => scorer === NVD_SCORER);
  const nonZeroMetrics = metrics.filter(({ score }) => score > 0);
  return maxBy(nvdMetrics.length > 0 ? nvdMetrics : nonZeroMetrics, ({ score }) => score);
}

/** NVD's own v3 or v4 score, else the highest non-zero one, else the same among v2 scores. */
export function selectScore({ metrics, assigner, isRejected }: CveRecord): CvssFields {
  const [v2Metrics, laterMetrics] = partition(metrics, ({ version }) => version === "2.0");
  const metric = selectMetric(laterMetrics) ?? selectMetric(v2Metrics);
  if (metric === undefined || isRejected) {
    return { cvssScore: null, cvssVector: null, cvssVersion: null, cvssScorer: null };
  }
  return {
    cvssScore: metric.score,
    cvssVector: metric.vector,
    cvssVersion: metric.version,
    cvssScorer: getScorerName(metric.scorer, assigner),
  };
}
