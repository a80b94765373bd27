import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** A solid content surface on the page. Cards have no border and no shadow. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: theme.spacing.gutter,
    borderRadius: theme.radius.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors.card,
  },
}));
