import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import type { Cve } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";
import { getKevDeadline } from "@/lib/items/kev-deadline";

interface KevPanelProps {
  cve: Cve;
}

export function KevPanel({ cve }: KevPanelProps): ReactElement {
  const now = useNow();
  const { kevDueDate, kevDateAdded, kevRequiredAction } = cve;
  const deadline = getKevDeadline(kevDueDate, now);
  const isUsedByRansomware = cve.kevRansomware === "known";
  const facts = [
    { label: "Due", value: kevDueDate && formatShortDate(kevDueDate, now) },
    { label: "Added", value: kevDateAdded && formatShortDate(kevDateAdded, now) },
    {
      label: "Ransomware",
      value: isUsedByRansomware ? "Known use" : "Unknown",
      isAlarming: isUsedByRansomware,
    },
  ].filter((fact) => fact.value);

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon name="exploited" size={17} color="critical" />
          <Text role="heading" variant="callout" weight="semibold" color="critical">
            Known exploited
          </Text>
        </View>
        {deadline && (
          <Text variant="caption" weight="semibold" color="critical">
            {deadline.label}
          </Text>
        )}
      </View>
      {kevRequiredAction ? <Text variant="callout">{kevRequiredAction}</Text> : null}
      <View style={styles.facts}>
        {facts.map(({ label, value, isAlarming }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="footnote" color="secondaryText">
              {label}
            </Text>
            <Text variant="caption" weight="semibold" color={isAlarming ? "critical" : "text"}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    gap: 6,
    padding: 12,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: theme.tints.critical,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  title: { flexDirection: "row", alignItems: "center", gap: 4 },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, rowGap: 6, paddingTop: 2 },
}));
