import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getSeverityTone } from "@/constants/severities";
import { getToneColorName } from "@/constants/theme";
import type { Severity } from "@/lib/api/types";

interface SeverityBasisProps {
  severity: Severity;
  basis: string;
}

/** Shows the basis of an item's or a CVE's severity. */
export function SeverityBasis({ severity, basis }: SeverityBasisProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name="severity" size={17} color={getToneColorName(getSeverityTone(severity))} />
      <Text variant="caption" weight="medium" style={styles.text}>
        {basis}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
