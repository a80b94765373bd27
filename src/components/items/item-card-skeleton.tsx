import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export function ItemCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Skeleton width="45%" height={12} />
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton width={64} height={22} radius={11} />
      </View>
      <Skeleton width={76} height={96} radius={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 12, padding: 14 },
  texts: { flex: 1, justifyContent: "space-between" },
});
