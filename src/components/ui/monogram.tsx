import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { getMonogramHue, getMonogramLetters, type MonogramHue } from "@/lib/monogram";

interface MonogramProps {
  name: string;
  /** The tile's side in points: 20 in a line of text, 30 to lead a list row. */
  size?: number;
}

/** A source's or product's icon: two letters in a cool hue, both determined by `name`. */
export function Monogram({ name, size = 30 }: MonogramProps): ReactElement {
  const hue = getMonogramHue(name);
  return (
    <View aria-hidden style={styles.tile(hue, size)}>
      <Text weight="bold" allowFontScaling={false} style={styles.letters(hue, size)}>
        {getMonogramLetters(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (hue: MonogramHue, size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size * 0.3,
    borderCurve: "continuous",
    backgroundColor: theme.monograms[hue].fill,
  }),
  letters: (hue: MonogramHue, size: number) => ({
    fontSize: 4 + size * 0.28,
    lineHeight: size,
    color: theme.monograms[hue].text,
  }),
}));
