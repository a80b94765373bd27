import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import { PULSE_PATH, PULSE_STROKE_WIDTH } from "@/constants/brand";

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 30 }: BrandMarkProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View accessible role="img" aria-label="Sevline">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={27} fill={theme.colors.accent} />
        <Path
          d={PULSE_PATH}
          fill="none"
          stroke={theme.colors.textOnAccent}
          strokeWidth={PULSE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
