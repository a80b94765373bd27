import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { EpssInfoSheet } from "@/components/epss/epss-info-sheet";
import { IncreaseCard, IncreaseCardSkeleton } from "@/components/epss/increase-card";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { QueryList } from "@/components/ui/query-list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useEpssIncreases } from "@/hooks/epss/use-epss";
import { flattenPages } from "@/lib/api/pagination";
import { formatCount } from "@/lib/format/counts";
import { formatShortDate } from "@/lib/format/dates";
import { filtersSlice } from "@/store/filters-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

const WINDOW_OPTIONS = [1, 7, 30].map((value) => ({ value, label: formatCount(value, "day") }));

const { increaseDayCountSelected } = filtersSlice.actions;

export function RisingEpssList(): ReactElement {
  const dispatch = useAppDispatch();
  const dayCount = useAppSelector((state) => state.filters.increaseDayCount);
  const query = useEpssIncreases(dayCount);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { scoreDate, baselineDate, isStale } = query.data?.pages[0] ?? {};
  const baselineText = baselineDate ? `, compared with ${formatShortDate(baselineDate)}` : "";
  const scoreDateText = scoreDate ? `\nScored ${formatShortDate(scoreDate)}${baselineText}.` : "";

  const header = (
    <View>
      <SegmentedControl
        label="Period"
        options={WINDOW_OPTIONS}
        value={dayCount}
        onChange={(value) => dispatch(increaseDayCountSelected(value))}
      />
      <View style={styles.explanation}>
        <Text variant="caption" color="secondaryText" style={styles.explanationText}>
          Rise in the chance of exploitation, in points.{scoreDateText}
        </Text>
        <IconButton
          icon="info"
          label="About EPSS"
          color="secondaryText"
          onPress={() => setIsInfoOpen(true)}
        />
      </View>
      {isStale && (
        <Banner
          tone="medium"
          icon="clock"
          title="These scores are stale"
          message="No new EPSS scores have arrived for more than 3 days."
        />
      )}
      <EpssInfoSheet isOpen={isInfoOpen} onClose={() => setIsInfoOpen(false)} />
    </View>
  );

  return (
    <QueryList
      query={query}
      items={flattenPages(query.data)}
      renderItem={(increase) => <IncreaseCard increase={increase} />}
      getItemKey={(increase) => increase.cveId}
      header={header}
      skeleton={<IncreaseCardSkeleton />}
      emptyState={
        <EmptyState
          icon="trendUp"
          title={baselineDate ? "Nothing is rising" : "Not enough history yet"}
          message={
            baselineDate
              ? "No CVE's score went up in this period."
              : "Rises appear once two days have been scored with the same EPSS model."
          }
          action={{ label: "Check again", onPress: () => void query.refetch() }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", alignItems: "center", paddingLeft: 8, paddingVertical: 4 },
  explanationText: { flex: 1 },
});
