import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { Acknowledgement } from "@/lib/api/types";
import { formatAuthorship } from "@/lib/compliance/labels";

interface AcknowledgementDetailsProps {
  acknowledgement: Acknowledgement;
  noteLineCount?: number;
}

/** The resolution, who recorded it and when, and the note. */
export function AcknowledgementDetails({
  acknowledgement,
  noteLineCount,
}: AcknowledgementDetailsProps): ReactElement {
  const { label, icon, tone } = RESOLUTION_DETAILS[acknowledgement.resolution];
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <TintedIcon icon={icon} tone={tone} size={26} />
        <View style={styles.texts}>
          <Text variant="callout" weight="semibold">
            {label}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {formatAuthorship(acknowledgement)}
          </Text>
        </View>
      </View>
      {acknowledgement.note ? (
        <View style={styles.note}>
          <Text variant="caption" numberOfLines={noteLineCount}>
            {acknowledgement.note}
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
