/** Bounds the memory and the time of one poll. */
const MAX_ENTRY_COUNT = 20_000;

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new Error(`Document has ${entryCount} entries; the limit is ${MAX_ENTRY_COUNT}`);
  }
}
