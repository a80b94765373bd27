import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { getToneColorName, type Tone } from "@/constants/theme";

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Fills the badge with the tone; a solid neutral badge is filled with the text colour. */
  isSolid?: boolean;
  icon?: IconName;
  size?: "regular" | "small";
}

export function Badge({
  label,
  tone = "neutral",
  isSolid = false,
  icon,
  size = "regular",
}: BadgeProps): ReactElement {
  const color = isSolid ? "card" : getToneColorName(tone);
  const isSmall = size === "small";
  return (
    <View
      style={[
        styles.badge,
        isSmall && styles.small,
        isSolid ? styles.solid(tone) : styles.tinted(tone),
      ]}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant={isSmall ? "label" : "footnote"}
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: theme.radius.pill,
  },
  small: { paddingHorizontal: 7, paddingVertical: 2 },
  tinted: (tone: Tone) => ({ backgroundColor: theme.tints[tone] }),
  solid: (tone: Tone) => ({ backgroundColor: theme.colors[tone === "neutral" ? "text" : tone] }),
  label: { flexShrink: 1 },
}));
