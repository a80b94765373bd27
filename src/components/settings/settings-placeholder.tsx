import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ListSkeleton } from "@/components/settings/list-skeleton";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { SkeletonGroup } from "@/components/ui/skeleton";

/** Replaces grouped lists while `query` has no data: their skeleton, or the error. */
export function SettingsPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <QueryPlaceholder query={query}>
      <SkeletonGroup>
        <ListSkeleton rowCount={1} />
        <ListSkeleton rowCount={3} />
      </SkeletonGroup>
    </QueryPlaceholder>
  );
}
