import { format, isSameDay } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatShortDate } from "@/lib/format/dates";

/** Separates the cards that arrived since `seenAt` from those below. */
export function PreviousVisitLine({ seenAt }: { seenAt: string }): ReactElement {
  const now = useNow();
  const time = isSameDay(seenAt, now)
    ? `at ${format(seenAt, "HH:mm")}`
    : `on ${formatShortDate(seenAt, now)}`;
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Text variant="footnote" weight="semibold" color="accent" align="center" style={styles.label}>
        You were here {time}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingTop: 2, paddingBottom: 10 },
  label: { flexShrink: 1 },
  line: { flexGrow: 1, height: 1, opacity: 0.35, backgroundColor: theme.colors.accent },
}));
