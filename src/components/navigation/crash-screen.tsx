import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { EmptyState } from "@/components/ui/empty-state";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // A crash in the first render precedes the root layout's effect that hides the splash screen.
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="warning"
        tone="high"
        title="Sevline hit a problem"
        message="This screen couldn't be shown. Your rules and alerts are safe."
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: theme.colors.page },
}));
