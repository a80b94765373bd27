import { useState, type ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRefetchScreen, useScreenRefreshError } from "@/hooks/use-screen-queries";
import { getErrorMessage } from "@/lib/api/errors";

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
 * Returns the banner that says why the screen's data may be out of date, or null. `loadError` is
 * the failure of a first load for which stored data stands in.
 */
export function useStaleDataBanner(loadError?: unknown): ReactElement | null {
  const isOnline = useIsOnline();
  const error = useScreenRefreshError() ?? loadError;

  if (isOnline) return error ? <FailedRefreshBanner error={error} /> : null;
  return (
    <Banner
      tone="neutral"
      icon="offline"
      title="You're offline"
      message="This is what's saved on your phone. It updates when Sevline can be reached."
    />
  );
}
