import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Sparkline } from "@/components/epss/sparkline";
import { KevBadge } from "@/components/items/kev-badge";
import { Card, TouchableCard } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { LARGE_FONT_SCALE } from "@/constants/typography";
import { openCve } from "@/hooks/cves/open-cve";
import type { Schemas } from "@/lib/api/types";
import { formatEpss, formatPoints } from "@/lib/format/scores";

interface IncreaseCardProps {
  increase: Schemas["EpssIncrease"];
}

const SPARKLINE_WIDTH_FRACTION = 0.17;

export function IncreaseCard({ increase }: IncreaseCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const hasLargeText = useUnistyles().rt.fontScale >= LARGE_FONT_SCALE;
  const { cveId, productLabel, kev, sparkline } = increase;
  const score = formatEpss(increase.score);
  const points = formatPoints(increase.increase);
  const label = [cveId, productLabel, kev && "known exploited", `up ${points} points to ${score}`];
  return (
    <TouchableCard
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => openCve(cveId)}
      style={styles.card}
    >
      <View style={styles.names}>
        <View style={styles.idRow}>
          <Text variant="footnote" typeface="mono" color="secondaryText">
            {cveId}
          </Text>
          {kev && <KevBadge />}
        </View>
        <Text variant="subtitle" color={productLabel ? "text" : "secondaryText"} numberOfLines={3}>
          {productLabel ?? "Product not named yet"}
        </Text>
      </View>
      {!hasLargeText && <Sparkline scores={sparkline} width={width * SPARKLINE_WIDTH_FRACTION} />}
      <View style={styles.figures}>
        <Text variant="subtitle" weight="bold" isTabular maxFontSizeMultiplier={1.4}>
          {score}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          color="critical"
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          +{points}
        </Text>
      </View>
    </TouchableCard>
  );
}

export function IncreaseCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.skeletonNames}>
        <Skeleton width={100} height={11} />
        <Skeleton width="80%" />
      </View>
      <Skeleton width={56} height={24} />
      <Skeleton width={52} height={36} radius={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 13 },
  names: { flex: 1, gap: 3 },
  skeletonNames: { flex: 1, gap: 12, paddingVertical: 3 },
  idRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, rowGap: 3 },
  figures: { minWidth: 54, alignItems: "flex-end" },
});
