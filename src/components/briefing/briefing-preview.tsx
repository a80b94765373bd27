import { differenceInCalendarDays } from "date-fns";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BriefingPreviewRow } from "@/components/briefing/briefing-preview-row";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useBriefing } from "@/hooks/briefing/use-briefing";
import { useNow } from "@/hooks/use-now";
import { flattenPages } from "@/lib/api/pagination";
import { formatShortDate } from "@/lib/format/dates";

const STORY_COUNT = 3;

function PreviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: STORY_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton />
          <Skeleton width="70%" />
          <Skeleton width="45%" height={11} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The first stories of the daily briefing, as the header of the Latest view. */
export function BriefingPreview({ isRefreshPaused }: { isRefreshPaused: boolean }): ReactElement {
  const now = useNow();
  const { data, dataUpdatedAt, errorUpdateCount } = useBriefing(24, isRefreshPaused);
  const items = flattenPages(data)?.slice(0, STORY_COUNT);
  const isOutdated = items !== undefined && differenceInCalendarDays(now, dataUpdatedAt) > 0;
  const title = isOutdated
    ? `Briefing of ${formatShortDate(new Date(dataUpdatedAt), now)}`
    : "Today's briefing";

  function renderContent(): ReactElement | ReactElement[] {
    // A retry clears the error, and rendering the skeleton again would shift the cards below.
    if (!items && errorUpdateCount === 0) return <PreviewSkeleton />;
    if (!items?.length) {
      return (
        <Text variant="callout" color="secondaryText" style={styles.notice}>
          {items ? "No new stories in the last 24 hours." : "The briefing didn't load."}
        </Text>
      );
    }
    return items.map((item, index) => (
      <BriefingPreviewRow key={item.storyId} item={item} rank={index + 1} />
    ));
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, see all`}
        onPress={() => router.push("/briefing")}
        style={styles.heading}
      >
        <Text variant="label" color="accent" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          See all
        </Text>
        <Icon name="chevronRight" size={18} color="secondaryText" />
      </Touchable>
      <View style={styles.content}>{renderContent()}</View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingHorizontal: 14, paddingTop: 0, paddingBottom: 4 },
  heading: { flexDirection: "row", alignItems: "center", gap: 2, minHeight: theme.minTouchSize },
  title: { flex: 1 },
  // The margin overlaps the padding of the heading's 44-point target.
  content: { marginTop: -10 },
  notice: { paddingTop: 4, paddingBottom: 10 },
  skeletonRow: { gap: 8, paddingVertical: 8 },
}));
