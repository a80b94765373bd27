import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { useRefetchScreen } from "@/hooks/use-screen-queries";

/**
 * Returns a control that calls `onRefresh` and refetches the screen's other queries. It spins only
 * during a pull, never during a background refetch.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { theme } = useUnistyles();
  const refetchScreen = useRefetchScreen();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.all([onRefresh(), refetchScreen()]).finally(() => setIsRefreshing(false));
      }}
      tintColor={theme.colors.secondaryText}
      colors={[theme.colors.accent]}
      progressBackgroundColor={theme.colors.card}
    />
  );
}
