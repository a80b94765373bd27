import { differenceInMinutes } from "date-fns";

export interface SeenPosition {
  /** The sort time of the newest card that the list had. */
  position: string;
  seenAt: string;
}

export interface FeedVisit {
  current: SeenPosition;
  /** The previous visit's newest position. It is constant during the current visit. */
  previous: SeenPosition;
}

const VISIT_TIMEOUT_MINUTES = 10;

/** Returns `visit` after `seen`. A launch since then, or a long absence, starts another visit. */
export function advanceVisit(
  visit: FeedVisit | undefined,
  seen: SeenPosition,
  launchedAt: string,
): FeedVisit {
  if (!visit) return { current: seen, previous: seen };
  const { seenAt } = visit.current;
  const hasEnded =
    seenAt < launchedAt || differenceInMinutes(seen.seenAt, seenAt) >= VISIT_TIMEOUT_MINUTES;
  return { current: seen, previous: hasEnded ? visit.current : visit.previous };
}
