import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useUnistyles } from "react-native-unistyles";

/** Returns a control that spins only during a pull, never during a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { theme } = useUnistyles();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={theme.colors.secondaryText}
      colors={[theme.colors.accent]}
      progressBackgroundColor={theme.colors.card}
    />
  );
}
