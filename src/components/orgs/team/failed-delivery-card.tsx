import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Card, TouchableCard } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { describeAttempts, describeDelivery } from "@/lib/orgs/org-labels";

interface FailedDeliveryCardProps {
  delivery: Schemas["FailedDelivery"];
  now: Date;
}

export function FailedDeliveryCard({ delivery, now }: FailedDeliveryCardProps): ReactElement {
  const isRetrying = delivery.nextAttemptAt !== null;
  const tone = isRetrying ? "high" : "critical";
  return (
    <TouchableCard
      style={styles.card}
      onPress={() => router.navigate({ pathname: "/items/[id]", params: { id: delivery.itemId } })}
    >
      <View style={styles.status}>
        <Badge label={isRetrying ? "Retrying" : "Not delivered"} tone={tone} />
        <Text variant="caption" color="secondaryText">
          {describeDelivery(delivery, now)}
        </Text>
      </View>
      <Text variant="subtitle" numberOfLines={3}>
        {delivery.itemTitle}
      </Text>
      {delivery.error && (
        <Text variant="callout" color={tone}>
          {delivery.error}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {`${delivery.ruleName} · ${describeAttempts(delivery, now)}`}
      </Text>
    </TouchableCard>
  );
}

export function FailedDeliveryCardSkeleton(): ReactElement {
  return (
    <Card style={styles.skeleton}>
      <Skeleton width={96} height={22} radius={11} />
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton width="40%" height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  skeleton: { gap: 12 },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
});
