import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <TintedIcon icon={icon} tone={tone} size={60} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: 16, paddingHorizontal: 16, paddingVertical: 48 },
  texts: { gap: 6, maxWidth: 320 },
});
