/** The part of a `useQuery` or `useInfiniteQuery` result that drives a list's states. */
export interface ListQuery {
  isPending: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
  isFetching?: boolean;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
  /** How many rows at the end of the list are stored items that stand in for unloaded pages. */
  storedRowCount?: number;
}
