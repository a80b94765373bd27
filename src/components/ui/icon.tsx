import { SymbolView } from "expo-symbols";
import mediumWeight from "expo-symbols/androidWeights/medium";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { ICONS, type IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  const { ios, android } = ICONS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android, web: android }}
        size={size}
        tintColor={theme.colors[color]}
        weight={{ ios: "medium", android: mediumWeight }}
      />
    </View>
  );
}
