import { setImmediate } from "node:timers/promises";

const SLICE_DURATION_MS = 1;

/** Like `Array.map`, but lets the event loop serve requests every `SLICE_DURATION_MS`. */
export async function mapInSlices<Value, Result>(
  values: Value[],
  mapValue: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const value of values) {
    results.push(mapValue(value));
    if (performance.now() - sliceStart < SLICE_DURATION_MS) continue;
    await setImmediate();
    sliceStart = performance.now();
  }
  return results;
}
