import type { ReactElement } from "react";

import { ErrorState } from "@/components/ui/error-state";

interface QueryPlaceholderProps {
  query: { error: unknown; refetch: () => Promise<unknown> };
  /** The skeleton. */
  children: ReactElement;
}

/** Replaces the content of a `query` that has no data: its error with a retry, or else `children`. */
export function QueryPlaceholder({ query, children }: QueryPlaceholderProps): ReactElement {
  if (!query.error) return children;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
