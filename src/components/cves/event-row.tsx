import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { Touchable } from "@/components/ui/touchable";
import { useOpenLink } from "@/hooks/use-open-link";
import { EVENT_APPEARANCES } from "@/lib/cves/evidence-labels";

interface EventRowProps {
  kind: keyof typeof EVENT_APPEARANCES;
  title: string;
  detail: string;
  url?: string | null;
  /** Draws a line from the icon to the next row's. */
  isConnected?: boolean;
}

/** A piece of exploit evidence, or an event of the timeline. */
export function EventRow({
  kind,
  title,
  detail,
  url,
  isConnected = false,
}: EventRowProps): ReactElement {
  const openLink = useOpenLink();
  const { icon, tone } = EVENT_APPEARANCES[kind];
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
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </>
  );
  if (!url) {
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
      onPress={() => openLink(url)}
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
