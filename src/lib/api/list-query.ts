/** The part of a `useQuery` or `useInfiniteQuery` result that drives a list's states. */
export interface ListQuery {
  isPending: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}
