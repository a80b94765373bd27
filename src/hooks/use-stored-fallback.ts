import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useIsOnline } from "@/hooks/use-is-online";
import { isTransientError } from "@/lib/api/errors";
import type { ListQuery } from "@/lib/api/list-query";

/** The stored items replace the skeleton when the first page takes longer than this. */
const SLOW_LOAD_MS = 1000;

interface StoredFallback {
  /** The device is offline, or the first page is slow or has failed. */
  needsStoredData: boolean;
  /** `needsStoredData` has been true since the caller mounted. */
  hasNeededStoredData: boolean;
  /** Returns the list's state when it ends with `storedRowCount` stored rows. */
  getListQuery: (storedRowCount: number) => ListQuery;
}

/** Determines when the stored items are the fallback for the pages of `query`. */
export function useStoredFallback(query: UseInfiniteQueryResult): StoredFallback {
  const isOnline = useIsOnline();
  const isLoading = query.isPending || query.isPlaceholderData;
  const isSlow = useDebouncedValue(isLoading, SLOW_LOAD_MS, false) && isLoading;

  // A retry without data resets the query's error, which would make the banner flicker.
  const [lastError, setLastError] = useState<Error | null>(null);
  if (query.error && query.error !== lastError) setLastError(query.error);
  const error = isLoading && query.errorUpdateCount > 0 ? lastError : query.error;
  const hasFailed = (isLoading || query.data === undefined) && isTransientError(error);

  const needsStoredData = !isOnline || isSlow || hasFailed;
  const [hasNeededStoredData, setHasNeededStoredData] = useState(needsStoredData);
  if (needsStoredData && !hasNeededStoredData) setHasNeededStoredData(true);

  return {
    needsStoredData,
    hasNeededStoredData,
    getListQuery: (storedRowCount) =>
      storedRowCount === 0 ? query : { ...query, error, storedRowCount },
  };
}
