import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SurfaceContext } from "@/components/ui/surface";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";

/** A solid content surface on the page. Cards have no border and no shadow. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <SurfaceContext value="card">
      <View style={[styles.card, style]} {...viewProps} />
    </SurfaceContext>
  );
}

/** A card that is one control. Screen readers do not reach controls nested inside it. */
export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  return (
    <SurfaceContext value="card">
      <Touchable style={[styles.card, style]} {...touchableProps} />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: theme.spacing.gutter,
    borderRadius: theme.radius.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors.card,
  },
}));
