import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { getToneColorName, type Tone } from "@/constants/theme";

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; isLoading?: boolean; onPress: () => void };
}

/** An inline notice. A critical banner is announced as an alert. */
export function Banner({
  message,
  title,
  tone = "accent",
  icon,
  action,
}: BannerProps): ReactElement {
  const isCritical = tone === "critical";
  const color = getToneColorName(tone);
  return (
    <View style={styles.banner(tone)}>
      <Icon name={icon ?? (isCritical ? "error" : "info")} color={color} />
      <View
        accessible
        role={isCritical ? "alert" : undefined}
        aria-live="polite"
        style={styles.texts}
      >
        {title && (
          <Text variant="callout" weight="semibold" color={tone === "neutral" ? "text" : color}>
            {title}
          </Text>
        )}
        <Text variant="caption">{message}</Text>
      </View>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: tone === "neutral" ? theme.colors.separator : theme.tints[tone],
  }),
  texts: { flex: 1, paddingVertical: 12 },
}));
