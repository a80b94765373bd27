import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";

interface SourceMonogramProps {
  name: string;
  /** "small" sits in a line of text; "regular" leads a list row. */
  size?: "small" | "regular";
}

/** A source's icon: the first letter of its name, ignoring a leading "The". */
export function SourceMonogram({ name, size = "regular" }: SourceMonogramProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, styles[size]]}>
      <Text
        variant={size === "small" ? "footnote" : "callout"}
        weight="bold"
        color="secondaryText"
        allowFontScaling={false}
      >
        {name.replace(/^The /, "").charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderCurve: "continuous",
    backgroundColor: theme.colors.mutedFill,
  },
  small: { width: 20, height: 20, borderRadius: 6 },
  regular: { width: 30, height: 30, borderRadius: theme.radius.tile },
}));
