import { useEffect, useState } from "react";

type ClockListener = (now: Date) => void;

const UPDATE_INTERVAL_MS = 60_000;

const listeners = new Set<ClockListener>();
let interval: ReturnType<typeof setInterval> | undefined;

function notifyListeners(): void {
  const now = new Date();
  for (const listener of listeners) listener(now);
}

function subscribeToClock(listener: ClockListener): () => void {
  if (listeners.size === 0) interval = setInterval(notifyListeners, UPDATE_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(interval);
  };
}

/** Returns the current time, updated each minute by one shared timer, so that ages advance. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(setNow), []);
  return now;
}
