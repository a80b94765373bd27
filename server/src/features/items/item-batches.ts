import { MAX_CVE_ID_COUNT } from "./entry.ts";

const MAX_BATCH_SIZE = 250;

/**
 * Splits `values` so that the synchronous work on one batch is short. That work grows with the
 * number of CVE ids too, so a batch names no more of them than one entry may.
 */
export function splitIntoBatches<Value>(
  values: Value[],
  getCveIds: (value: Value) => string[],
): Value[][] {
  const batches: Value[][] = [];
  let cveIdCount = 0;
  for (const value of values) {
    const batch = batches.at(-1);
    cveIdCount += getCveIds(value).length;
    if (batch && batch.length < MAX_BATCH_SIZE && cveIdCount <= MAX_CVE_ID_COUNT) {
      batch.push(value);
    } else {
      batches.push([value]);
      cveIdCount = getCveIds(value).length;
    }
  }
  return batches;
}
