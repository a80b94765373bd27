import { hash } from "node:crypto";

import { gt } from "drizzle-orm";
import { z } from "zod";

import { defineWorker } from "../../jobs/worker.ts";
import { readDataFile } from "../../lib/data-file.ts";
import { cves } from "../cves/tables.ts";
import { CLASSIFIER_VERSION } from "../items/classifier-version.ts";
import { DERIVATION_REVISION } from "../items/derive-item.ts";
import { type Reclassification, requestVersion, runDuePasses } from "../items/reclassification.ts";
import { reclassifyCvesJob } from "./jobs.ts";
import { refreshCves } from "./save-cves.ts";

/** Small, because the records' sizes are unknown until they are loaded. */
const BATCH_SIZE = 100;
const DATA_FILE_NAMES = ["weaknesses.json", "cvss-scorers.json"];

export const CVE_RECLASSIFICATION: Reclassification = {
  subject: "cves",
  computeVersion() {
    const contents = DATA_FILE_NAMES.map((fileName) => readDataFile(fileName, z.unknown()));
    return hash("sha256", JSON.stringify([DERIVATION_REVISION, CLASSIFIER_VERSION, contents]));
  },
  async applyNextBatch(context, tx, lastId) {
    const rows = await tx
      .select({ id: cves.id })
      .from(cves)
      .where(gt(cves.id, lastId ?? ""))
      .orderBy(cves.id)
      .limit(BATCH_SIZE);
    const cveIds = rows.map(({ id }) => id);
    await refreshCves(context, tx, cveIds, { shouldAlert: false });
    return cveIds.at(-1) ?? null;
  },
};

export const reclassifyCvesWorker = defineWorker({
  job: reclassifyCvesJob,
  cron: "*/15 * * * *",
  prepare: (context) => requestVersion(context, CVE_RECLASSIFICATION),
  handle: (context, _data, { signal }) => runDuePasses(context, CVE_RECLASSIFICATION, signal),
});
