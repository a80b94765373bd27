import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

interface TimelineRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** Quoted in full below `detail`. */
  note?: string;
  /** Makes the row a link to another site. */
  onOpenLink?: () => void;
  /** Draws a line from the icon to the next row's. */
  isConnected?: boolean;
}

export function TimelineRow({
  icon,
  tone,
  title,
  detail,
  note,
  onOpenLink,
  isConnected = false,
}: TimelineRowProps): ReactElement {
  const content = (
    <>
      <View style={styles.marker}>
        <TintedIcon icon={icon} tone={tone} />
        {isConnected && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <Text variant="callout" weight="medium">
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {detail}
        </Text>
        {note ? <Text variant="caption">“{note}”</Text> : null}
      </View>
    </>
  );
  if (!onOpenLink) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={`${title}, ${detail}`}
      onPress={onOpenLink}
      style={styles.row}
    >
      {content}
      <View style={styles.linkIcon}>
        <Icon name="openLink" size={17} color="secondaryText" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: 12, minHeight: theme.minTouchSize },
  marker: { alignItems: "center", paddingTop: 10 },
  line: {
    flex: 1,
    width: 2,
    marginTop: 3,
    marginBottom: -7,
    borderRadius: 1,
    backgroundColor: theme.colors.separator,
  },
  texts: { flex: 1, paddingVertical: 6 },
  linkIcon: { paddingTop: 16 },
}));
