import { limitAsync } from "es-toolkit";

interface Batch<Value, Result> {
  values: Value[];
  results: Promise<Result[]>;
}

/**
 * Runs one `handleValues` at a time, and combines the calls that arrive meanwhile into batches of
 * up to `maxValueCount` values. `handleValues` returns one result for each value, and must have no
 * effect when it throws: each call of a failed batch is then repeated alone.
 */
export function combineCalls<Value, Result>(
  handleValues: (values: Value[]) => Promise<Result[]>,
  maxValueCount: number,
): (values: Value[]) => Promise<Result[]> {
  let waitingBatch: Batch<Value, Result> | undefined;

  const handleInTurn = limitAsync((values: Value[]) => {
    if (waitingBatch?.values === values) waitingBatch = undefined;
    return handleValues(values);
  }, 1);

  function createBatch(): Batch<Value, Result> {
    const values: Value[] = [];
    return { values, results: Promise.resolve(values).then(handleInTurn) };
  }

  return async (values) => {
    if (waitingBatch === undefined || waitingBatch.values.length + values.length > maxValueCount) {
      waitingBatch = createBatch();
    }
    const batch = waitingBatch;
    const startIndex = batch.values.length;
    batch.values.push(...values);
    try {
      return (await batch.results).slice(startIndex, startIndex + values.length);
    } catch (error) {
      if (batch.values.length === values.length) throw error;
      return handleInTurn(values);
    }
  };
}
