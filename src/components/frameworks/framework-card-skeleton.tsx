import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export function FrameworkCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width="45%" height={16} />
        <Skeleton width={56} height={16} />
      </View>
      <Skeleton width="60%" height={12} />
      <Skeleton height={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: "row", justifyContent: "space-between" },
});
