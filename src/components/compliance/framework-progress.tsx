import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { ComplianceCounts } from "@/lib/api/types";
import { formatOpenCount, formatProgress } from "@/lib/compliance/labels";

interface FrameworkProgressProps {
  name: string;
  subject: string;
  counts: ComplianceCounts;
  isPinned?: boolean;
}

/** The content of a card: a framework's open count and its bar of acknowledged items. */
export function FrameworkProgress({
  name,
  subject,
  counts,
  isPinned = false,
}: FrameworkProgressProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.name}>
          <Text variant="subtitle" style={styles.shrink}>
            {name}
          </Text>
          {isPinned && <Icon name="pin" size={15} color="accent" />}
        </View>
        <Text variant="subtitle" color={counts.open > 0 ? "text" : "secondaryText"}>
          {formatOpenCount(counts)}
        </Text>
      </View>
      <View style={[styles.row, styles.captions]}>
        <Text variant="caption" color="secondaryText">
          {subject}
        </Text>
        {counts.total > 0 && (
          <Text variant="caption" color="secondaryText">
            {formatProgress(counts)}
          </Text>
        )}
      </View>
      <ProgressBar fraction={counts.acknowledged / counts.total} label={`${name}, acknowledged`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", columnGap: 10 },
  name: { flex: 1, flexDirection: "row", alignItems: "center", gap: 5 },
  shrink: { flexShrink: 1 },
  captions: { flexWrap: "wrap", marginBottom: 9 },
});
