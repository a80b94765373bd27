import { useState, type ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRefetchScreen, useScreenRefreshError } from "@/hooks/use-screen-queries";
import { getErrorMessage, isConnectionError } from "@/lib/api/errors";

/** A connection error starts one request before the offline state and ends one request after it. */
const CONNECTION_ERROR_DELAY_MS = 1000;

function FailedRefreshBanner({ error }: { error: unknown }): ReactElement {
  const refetchScreen = useRefetchScreen();
  const [isRetrying, setIsRetrying] = useState(false);

  function retryRefresh(): void {
    setIsRetrying(true);
    void refetchScreen().finally(() => setIsRetrying(false));
  }

  return (
    <Banner
      tone="high"
      icon="warning"
      title="This may be out of date"
      message={getErrorMessage(error)}
      action={{ label: "Refresh", isLoading: isRetrying, onPress: retryRefresh }}
    />
  );
}

/**
 * Returns the stale-data banner with its cause, or null. `loadError` is the failure of a first load
 * that fell back to stored data.
 */
export function useStaleDataBanner(loadError?: unknown): ReactElement | null {
  const isOnline = useIsOnline();
  const error = useScreenRefreshError() ?? loadError;
  const hasFailed = isOnline && Boolean(error);
  const isErrorPersistent = useDebouncedValue(hasFailed, CONNECTION_ERROR_DELAY_MS, false);

  if (hasFailed && (isErrorPersistent || !isConnectionError(error))) {
    return <FailedRefreshBanner error={error} />;
  }
  if (isOnline) return null;
  return (
    <Banner
      tone="neutral"
      icon="offline"
      title="You're offline"
      message="This is what's saved on your phone. It updates when Sevline can be reached."
    />
  );
}
