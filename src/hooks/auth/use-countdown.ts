import { differenceInSeconds } from "date-fns";
import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

/** Returns the whole seconds until `endTime`, an ISO timestamp; 0 when it is past or invalid. */
export function useCountdown(endTime: string): number {
  const [now, setNow] = useState(() => new Date());
  const secondsLeft = differenceInSeconds(endTime, now, { roundingMethod: "ceil" });
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return isRunning ? secondsLeft : 0;
}
