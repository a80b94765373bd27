import { MAX_CVE_ID_COUNT } from "./entry.ts";

const MAX_BATCH_SIZE = 250;

/**
 * Splits `values` so that the synchronous work on one batch is short. That work also grows with the
 * number of parts, such as CVE ids, so a batch has at most `MAX_CVE_ID_COUNT` of them.
 */
export function splitIntoBatches<Value>(
  values: Value[],
  listParts: (value: Value) => unknown[],
): Value[][] {
  const batches: Value[][] = [];
  let partCount = 0;
  for (const value of values) {
    const batch = batches.at(-1);
    partCount += listParts(value).length;
    if (batch && batch.length < MAX_BATCH_SIZE && partCount <= MAX_CVE_ID_COUNT) {
      batch.push(value);
    } else {
      batches.push([value]);
      partCount = listParts(value).length;
    }
  }
  return batches;
}
