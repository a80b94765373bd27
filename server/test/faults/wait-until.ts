import { expect } from "vitest";

/** The time within which pending work must resume after a fault. */
const RECOVERY_TIMEOUT_MS = 120_000;

/** Repeats `getValue` until the matcher passes: `await waitUntil(getCount).toBe(3)`. */
export function waitUntil<Value>(getValue: () => Value) {
  return expect.poll(getValue, { timeout: RECOVERY_TIMEOUT_MS, interval: 100 });
}
