import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { FrameworkCardSkeleton } from "@/components/frameworks/framework-card-skeleton";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SkeletonGroup } from "@/components/ui/skeleton";

interface LoadingScreenProps {
  query: UseQueryResult;
}

/** Replaces a compliance screen until `query` has data: a skeleton, or the query's error. */
export function LoadingScreen({ query }: LoadingScreenProps): ReactElement {
  return (
    <ScrollPage>
      <QueryPlaceholder query={query}>
        <SkeletonGroup>
          <FrameworkCardSkeleton />
          <FrameworkCardSkeleton />
          <FrameworkCardSkeleton />
        </SkeletonGroup>
      </QueryPlaceholder>
    </ScrollPage>
  );
}
