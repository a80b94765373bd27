import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Text } from "@/components/ui/text";

interface ProgressRingProps {
  /** From 0 to 100, or null when there is nothing to measure. */
  percent: number | null;
}

const SIZE = 92;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

/** Hidden from screen readers: the parent has the same value as text. */
export function ProgressRing({ percent }: ProgressRingProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={theme.colors.mutedFill} />
          {percent ? (
            <Circle
              {...CIRCLE_PROPS}
              stroke={theme.colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          ) : null}
        </Svg>
      </View>
      <Text variant="title" weight="bold" maxFontSizeMultiplier={1.1}>
        {percent === null ? "–" : `${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at three o'clock.
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
