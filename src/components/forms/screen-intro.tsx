import { Image, type ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BrandMark } from "@/components/ui/brand-mark";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

interface ScreenIntroProps {
  title: string;
  message: string;
  /** Without it or `image`, the brand mark is shown. */
  icon?: IconName;
  image?: ImageSource;
  tone?: Tone;
}

const TILE_SIZE = 56;
const IMAGE_STYLE = { width: TILE_SIZE, height: TILE_SIZE, borderRadius: 15 };

/** The tile, serif headline and sentence that open a single-purpose screen. */
export function ScreenIntro({ title, message, icon, image, tone }: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {icon && <TintedIcon icon={icon} tone={tone} size={TILE_SIZE} />}
      {image && <Image source={image} accessibilityLabel="" style={IMAGE_STYLE} />}
      {!icon && !image && <BrandMark size={TILE_SIZE} />}
      <View style={styles.texts}>
        <Text role="heading" variant="headline" typeface="serif" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: 14, paddingHorizontal: 8, paddingBottom: 4 },
  texts: { alignSelf: "stretch", gap: 6 },
});
