import { useMe } from "@/hooks/session/use-me";

/** The Free tier's window, the minimum of all tiers. */
const MIN_WINDOW_DAYS = 30;

/** Returns the tier's search window in days. */
export function useSearchWindowDays(): number {
  return useMe().data?.limits.searchWindowDays ?? MIN_WINDOW_DAYS;
}
