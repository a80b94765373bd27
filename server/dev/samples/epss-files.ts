import { createHash } from "node:crypto";

import { round } from "es-toolkit";

import { buildEpssFile } from "../epss-file.ts";
import { ACCESS_MANAGER_CVE, type SampleCve } from "./data/featured-cves.ts";
import { SAMPLE_CVES } from "./sample-cves.ts";
import { getSampleDate } from "./sample-time.ts";

export const EPSS_HISTORY_DAY_COUNT = 90;
export const SAMPLE_MODEL_PREFIX = "sample-";

const MODEL_CHANGE_AGE_DAYS = 60;
/** The earlier model's scores are the current ones multiplied by this factor. */
const EARLIER_MODEL_FACTOR = 0.55;
const NOISE_PERIOD_DAYS = 3;

/** From -0.5 to 0.5, and constant for a few days, as most real scores are. */
function getNoise(cveId: string, ageDays: number): number {
  const period = Math.floor((ageDays + Number(cveId.slice(-2))) / NOISE_PERIOD_DAYS);
  return createHash("sha1").update(`${cveId} ${period}`).digest().readUInt8() / 255 - 0.5;
}

function computeScore({ id, epssSteps }: SampleCve, ageDays: number): number | null {
  const [, stepScore] = epssSteps.findLast(([stepAgeDays]) => stepAgeDays >= ageDays) ?? [];
  if (stepScore === undefined) return null;
  const score = ageDays > MODEL_CHANGE_AGE_DAYS ? stepScore * EARLIER_MODEL_FACTOR : stepScore;
  return round(score + 0.12 * score * (1 - score) * getNoise(id, ageDays), 5);
}

export function buildSampleEpssFile(now: Date, ageDays: number): Buffer {
  const scores = SAMPLE_CVES.flatMap((cve): [string, number][] => {
    const score = computeScore(cve, ageDays);
    return score === null ? [] : [[cve.id, score]];
  });
  scores.push([ACCESS_MANAGER_CVE.id, ACCESS_MANAGER_CVE.epss]);
  const modelVersion = `${SAMPLE_MODEL_PREFIX}${ageDays > MODEL_CHANGE_AGE_DAYS ? 1 : 2}`;
  return buildEpssFile(getSampleDate(now, ageDays), modelVersion, scores);
}
