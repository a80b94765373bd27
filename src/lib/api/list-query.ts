/** The part of a `useQuery` or `useInfiniteQuery` result that drives a list's states. */
export interface ListQuery {
  isPending: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
  isFetching?: boolean;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
  /** The number of trailing rows that are stored items in place of unloaded pages. */
  storedRowCount?: number;
}
