/**
 * Splits `values`, in order, into chunks whose sizes add up to at most `maxSize`. A larger value
 * gets a chunk of its own.
 */
export function chunkBySize<Value>(
  values: Value[],
  getSize: (value: Value) => number,
  maxSize: number,
): Value[][] {
  const chunks: Value[][] = [];
  let remainingSize = 0;
  for (const value of values) {
    const size = getSize(value);
    const lastChunk = chunks.at(-1);
    if (lastChunk !== undefined && size <= remainingSize) {
      lastChunk.push(value);
      remainingSize -= size;
    } else {
      chunks.push([value]);
      remainingSize = maxSize - size;
    }
  }
  return chunks;
}
