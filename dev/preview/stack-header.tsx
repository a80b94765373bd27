import type { NativeStackHeaderProps } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

export function StackHeader({ options, back, navigation }: NativeStackHeaderProps): ReactElement {
  const { title, headerLeft, headerRight, headerLargeTitleEnabled: isLarge } = options;
  const insets = useSafeAreaInsets();
  const canGoBack = back !== undefined && !isLarge;
  return (
    <View testID="stack-header" style={styles.header(insets.top)}>
      <View style={styles.bar}>
        <View style={styles.side("flex-start")}>
          {headerLeft?.({ canGoBack })}
          {!headerLeft && canGoBack && (
            <IconButton
              icon="back"
              label="Back"
              iconSize={26}
              isFilled
              onPress={navigation.goBack}
            />
          )}
        </View>
        {title && !isLarge ? (
          <Text role="heading" variant="subtitle" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <View style={styles.side("flex-end")}>{headerRight?.({ canGoBack })}</View>
      </View>
      {isLarge && (
        <Text role="heading" variant="display" numberOfLines={1}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (topInset: number) => ({
    gap: 4,
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: topInset + 12,
    paddingBottom: 8,
    backgroundColor: theme.colors.page,
  }),
  bar: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: theme.minTouchSize },
  side: (alignItems: "flex-start" | "flex-end") => ({ flex: 1, alignItems }),
  title: { maxWidth: "46%" },
}));
