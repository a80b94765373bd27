import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { TitledCard } from "@/components/ui/titled-card";
import { listCvssMetricLabels } from "@/lib/cves/cvss-vector";

interface CvssBreakdownProps {
  vector: string;
}

export function CvssBreakdown({ vector }: CvssBreakdownProps): ReactElement {
  return (
    <TitledCard title="CVSS in plain words">
      <View style={styles.grid}>
        {listCvssMetricLabels(vector).map(({ label, valueLabel }) => (
          <View key={label} accessible style={styles.cell}>
            <Text variant="footnote" color="secondaryText">
              {label}
            </Text>
            <Text weight="medium">{valueLabel}</Text>
          </View>
        ))}
      </View>
      <Text variant="footnote" typeface="mono" color="secondaryText" selectable>
        {vector}
      </Text>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12 },
  cell: { width: "50%", paddingRight: 8 },
});
