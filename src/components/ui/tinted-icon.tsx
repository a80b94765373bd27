import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { getToneColorName, type Tone } from "@/constants/theme";

interface TintedIconProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function TintedIcon({ icon, tone = "accent", size = 30 }: TintedIconProps): ReactElement {
  return (
    <View style={styles.tile(tone, size)}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={getToneColorName(tone)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone, size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size * 0.3,
    borderCurve: "continuous",
    backgroundColor: theme.tints[tone],
  }),
}));
