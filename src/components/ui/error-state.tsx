import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { getErrorMessage, NetworkError } from "@/lib/api/errors";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({
  error,
  onRetry,
  title = "This didn't load",
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={error instanceof NetworkError ? "offline" : "warning"}
      tone="high"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
