import { QueryClientContext, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useId, useState, type ReactElement } from "react";

import { createScreenClient, refetchOnScreenFocus } from "@/lib/api/screen-queries";

interface ScreenLayoutProps {
  children: ReactElement;
}

function ScreenQueryScope({ children }: ScreenLayoutProps): ReactElement {
  const parentClient = useQueryClient();
  const screenId = useId();
  const [screenClient] = useState(() => createScreenClient(parentClient, screenId));
  const isFocused = useIsFocused();

  useEffect(
    () => (isFocused ? refetchOnScreenFocus(screenClient) : undefined),
    [isFocused, screenClient],
  );

  // `QueryClientProvider` would subscribe the shared caches to focus and reconnection again.
  return <QueryClientContext value={screenClient}>{children}</QueryClientContext>;
}

/** The `screenLayout` of every stack: a screen refetches its queries whenever it gains focus. */
export function renderScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return <ScreenQueryScope>{children}</ScreenQueryScope>;
}
