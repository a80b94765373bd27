import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ListSkeleton } from "@/components/settings/list-skeleton";
import { ErrorState } from "@/components/ui/error-state";
import { SkeletonGroup } from "@/components/ui/skeleton";

/** Stands in for grouped lists while `query` has no data: their skeleton, or the error. */
export function QueryPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <SkeletonGroup>
      <ListSkeleton rowCount={1} />
      <ListSkeleton rowCount={3} />
    </SkeletonGroup>
  );
}
