import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { DecisionRecord } from "@/lib/decisions/decision-form";
import { formatAuthorship } from "@/lib/decisions/decision-labels";

interface DecisionDetailsProps {
  record: DecisionRecord;
  noteLineCount?: number;
}

/** The resolution, who recorded it and when, and the note. */
export function DecisionDetails({ record, noteLineCount }: DecisionDetailsProps): ReactElement {
  const { label, icon, tone } = RESOLUTION_DETAILS[record.resolution];
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <TintedIcon icon={icon} tone={tone} size={26} />
        <View style={styles.texts}>
          <Text variant="callout" weight="semibold">
            {label}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {formatAuthorship(record)}
          </Text>
        </View>
      </View>
      {record.note ? (
        <View style={styles.note}>
          <Text variant="caption" numberOfLines={noteLineCount}>
            {record.note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  details: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
  note: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.mutedFill,
  },
}));
