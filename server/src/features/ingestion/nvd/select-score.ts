import { maxBy } from "es-toolkit";
import { z } from "zod";

import { readDataFile } from "../../../lib/data-file.ts";
import type { CveRow } from "../../cves/tables.ts";
import type { CvssMetric, NvdRecord } from "./nvd-record.ts";

/** A metric's `type` is "Primary" for some other scorers too; only this address identifies NVD. */
const NVD_SCORER = "nvd@nist.gov";

/** Keyed by the domain of a scorer's address, or by its UUID. */
const SCORER_NAMES = readDataFile("cvss-scorers.json", z.record(z.string(), z.string()));

type CvssFields = Pick<CveRow, "cvssScore" | "cvssVector" | "cvssVersion" | "cvssScorer">;

function getScorerName(scorer: string, { sourceIdentifier }: NvdRecord): string {
  const domain = scorer.split("@")[1]?.toLowerCase();
  const role = scorer === sourceIdentifier ? "CNA" : "Third party";
  return SCORER_NAMES[domain ?? scorer] ?? domain ?? role;
}

function selectMetric(metrics: CvssMetric[]): CvssMetric | undefined {
  const nvdMetrics = metrics.filter(({ source }) => source === NVD_SCORER);
  const nonZeroMetrics = metrics.filter(({ cvssData }) => cvssData.baseScore > 0);
  return maxBy(
    nvdMetrics.length > 0 ? nvdMetrics : nonZeroMetrics,
    ({ cvssData }) => cvssData.baseScore,
  );
}

/** NVD's own v3 or v4 score, else the highest non-zero one, else the same among v2 scores. */
export function selectScore(record: NvdRecord, isRejected: boolean): CvssFields {
  const { cvssMetricV40, cvssMetricV31, cvssMetricV30, cvssMetricV2 } = record.metrics;
  const metric =
    selectMetric([...cvssMetricV40, ...cvssMetricV31, ...cvssMetricV30]) ??
    selectMetric(cvssMetricV2);
  if (metric === undefined || isRejected) {
    return { cvssScore: null, cvssVector: null, cvssVersion: null, cvssScorer: null };
  }
  return {
    cvssScore: metric.cvssData.baseScore,
    cvssVector: metric.cvssData.vectorString,
    cvssVersion: metric.cvssData.version,
    cvssScorer: getScorerName(metric.source, record),
  };
}
