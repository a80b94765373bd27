import { millisecondsInHour } from "date-fns/constants";

import type { Clock } from "../../src/lib/clock.ts";

/** Runs at the real speed, a number of hours behind the real time. */
export interface ReplayClock extends Clock {
  getRemainingHours(): number;
  /** Does not advance past the real time. */
  advanceOneHour(): void;
}

export function createReplayClock(startTime: Date): ReplayClock {
  let remainingHours = Math.round((Date.now() - startTime.getTime()) / millisecondsInHour);
  return {
    now: () => new Date(Date.now() - remainingHours * millisecondsInHour),
    getRemainingHours: () => remainingHours,
    advanceOneHour() {
      remainingHours = Math.max(remainingHours - 1, 0);
    },
  };
}
