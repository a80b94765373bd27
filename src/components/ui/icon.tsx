import { SymbolView } from "expo-symbols";
import mediumWeight from "expo-symbols/androidWeights/medium";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { ICONS, type IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control or text beside it has the accessible name. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { theme, rt } = useUnistyles();
  const { ios, android } = ICONS[name];
  // Android draws the glyph as text, which the system's text size would scale past its box.
  const glyphSize = Platform.OS === "android" ? size / rt.fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android, web: android }}
        size={glyphSize}
        style={{ width: size, height: size }}
        tintColor={theme.colors[color]}
        weight={{ ios: "medium", android: mediumWeight }}
      />
    </View>
  );
}
