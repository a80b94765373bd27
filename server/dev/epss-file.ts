import { gzipSync } from "node:zlib";

/** A logistic curve in the score's log-odds, close to the published distribution. */
function estimatePercentile(score: number): number {
  const logOdds = Math.log(score / (1 - score));
  return 1 / (1 + Math.exp(-0.75 * (logOdds + 6.1)));
}

/** Builds a gzipped file in FIRST's format. */
export function buildEpssFile(
  scoreDate: string,
  modelVersion: string,
  scores: [cveId: string, score: number][],
): Buffer {
  const lines = [
    `#model_version:${modelVersion},score_date:${scoreDate}T12:55:00Z`,
    "cve,epss,percentile",
    ...scores.map(([cveId, score]) => `${cveId},${score},${estimatePercentile(score).toFixed(5)}`),
  ];
  return gzipSync(`${lines.join("\n")}\n`);
}
