import { isSameMinute } from "date-fns";
import { useSyncExternalStore } from "react";

const UPDATE_INTERVAL_MS = 60_000;

const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;
let now = new Date();

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    interval = setInterval(() => listeners.forEach((notify) => notify()), UPDATE_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(interval);
  };
}

/** Returns the same `Date` until the minute changes, as `useSyncExternalStore` requires. */
function getNow(): Date {
  const currentTime = new Date();
  if (!isSameMinute(currentTime, now)) now = currentTime;
  return now;
}

/** Returns the current time, updated each minute by one shared timer, so that ages advance. */
export function useNow(): Date {
  return useSyncExternalStore(subscribeToClock, getNow);
}
