import type { ReactElement, ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: "900ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} satisfies CSSAnimationProperties;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One placeholder block. Compose blocks in the shape of the content inside a `SkeletonGroup`. */
export function Skeleton({ width = "100%", height = 14, radius = 7 }: SkeletonProps): ReactElement {
  return <View style={styles.block(width, height, radius)} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
}

/** Pulses its children, unless Reduce Motion is on, and announces them once as "Loading". */
export function SkeletonGroup({ children }: SkeletonGroupProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? undefined : PULSE_ANIMATION}>
      <View accessible role="progressbar" aria-label="Loading" style={styles.group}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: (width: DimensionValue, height: number, borderRadius: number) => ({
    width,
    height,
    borderRadius,
    backgroundColor: theme.colors.separator,
  }),
  group: { gap: theme.spacing.cardGap },
}));
