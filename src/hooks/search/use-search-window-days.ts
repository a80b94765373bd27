import { useMe } from "@/hooks/session/use-me";

/** Free's window, which every tier covers. */
const MIN_WINDOW_DAYS = 30;

/** Returns how many days back the tier searches. */
export function useSearchWindowDays(): number {
  return useMe().data?.limits.searchWindowDays ?? MIN_WINDOW_DAYS;
}
