import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { listCvssReadings } from "@/lib/cves/cvss-vector";

interface CvssBreakdownProps {
  vector: string;
}

export function CvssBreakdown({ vector }: CvssBreakdownProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title="CVSS in plain words" />
      <Card style={styles.grid}>
        {listCvssReadings(vector).map(({ label, reading }) => (
          <View key={label} accessible style={styles.cell}>
            <Text variant="footnote" color="secondaryText">
              {label}
            </Text>
            <Text weight="medium">{reading}</Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12 },
  cell: { width: "50%", paddingRight: 8 },
});
