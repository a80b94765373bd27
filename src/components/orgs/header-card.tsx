import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

interface HeaderCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function HeaderCard({
  icon,
  tone,
  title,
  subtitle,
  children,
}: HeaderCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <TintedIcon icon={icon} tone={tone} size={52} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="callout" color="secondaryText">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  identity: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
