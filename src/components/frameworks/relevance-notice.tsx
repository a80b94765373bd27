import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";

export function RelevanceNotice(): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" style={styles.notice}>
      Sevline shows what is relevant to a framework. It never claims that you comply with one.
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: { paddingHorizontal: theme.spacing.gutter },
}));
