import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export function TaskCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width="35%" />
      <Skeleton width="85%" height={18} />
      <Skeleton width="60%" />
      <Skeleton width={120} height={22} radius={11} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
