import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/constants/theme";

interface ProgressBarProps {
  /**
   * The filled fraction from 0 to 1. Other values are clamped, and NaN (0 of 0) is treated as 0.
   */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = "accent" }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(color, percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: 3,
    backgroundColor: theme.colors.mutedFill,
  },
  fill: (color: ColorName, percent: number) => ({
    width: `${percent}%`,
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.colors[color],
  }),
}));
