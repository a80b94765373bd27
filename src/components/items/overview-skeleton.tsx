import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CveCardSkeleton } from "@/components/cves/cve-card-skeleton";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";

/** The loading state of the item and CVE screens: badges, a headline, a summary and a card. */
export function OverviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.overview}>
        <Skeleton width="55%" height={22} radius={11} />
        <Skeleton height={26} />
        <Skeleton width="70%" height={26} />
        <Skeleton />
        <Skeleton width="85%" />
      </View>
      <CveCardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ overview: { gap: 10, paddingBottom: 12 } });
