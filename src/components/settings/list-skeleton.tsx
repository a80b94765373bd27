import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ListSection } from "@/components/ui/list-section";
import { Skeleton } from "@/components/ui/skeleton";

/** The placeholder of a grouped list whose rows have a tile and two lines. */
export function ListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListSection>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={30} height={30} radius={9} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 10, padding: theme.spacing.gutter },
  lines: { flex: 1, gap: 6 },
}));
