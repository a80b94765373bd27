import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getToneColorName } from "@/constants/theme";
import type { FixStatus } from "@/lib/cves/fix-status";

interface StatusLineProps {
  status: FixStatus;
  deadline?: string | null;
}

export function StatusLine({ status, deadline }: StatusLineProps): ReactElement {
  return (
    <View style={styles.status}>
      <Icon name={status.icon} size={21} color={getToneColorName(status.tone)} />
      <View style={styles.statusTexts}>
        <View style={styles.statusTitle}>
          <Text role="heading" variant="subtitle" style={styles.shrinkable}>
            {status.title}
          </Text>
          {deadline && (
            <Text variant="caption" weight="semibold" color="critical">
              {deadline}
            </Text>
          )}
        </View>
        {status.detail && (
          <Text variant="caption" color="secondaryText">
            {status.detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  statusTexts: { flex: 1, gap: 1 },
  statusTitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  shrinkable: { flexShrink: 1 },
});
