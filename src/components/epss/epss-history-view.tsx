import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ChartRangePicker } from "@/components/epss/chart-range-picker";
import { EpssChangeBadge } from "@/components/epss/epss-change-badge";
import { EpssChart } from "@/components/epss/epss-chart";
import { MarkerLegend } from "@/components/epss/marker-legend";
import { Text } from "@/components/ui/text";
import type { EpssTrend } from "@/lib/api/types";
import { formatPoint, selectRecentHistory } from "@/lib/epss/trend";
import { formatShortDate } from "@/lib/format/dates";

interface EpssHistoryViewProps {
  /** Has at least two points. */
  trend: EpssTrend;
}

const DEFAULT_DAY_COUNT = 30;

/** The chart with its range picker. The scrubbed day's score replaces the 7-day change above it. */
export function EpssHistoryView({ trend }: EpssHistoryViewProps): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const history = selectRecentHistory(trend, dayCount);
  const selectedPoint = selectedIndex === null ? undefined : history.points[selectedIndex];
  const axisPoints = [history.points[0], history.points.at(-1)];

  function changeRange(nextDayCount: number): void {
    setDayCount(nextDayCount);
    setSelectedIndex(null);
  }

  function renderReadout(): ReactElement {
    if (selectedPoint) {
      return (
        <Text variant="callout" weight="semibold" isTabular numberOfLines={1}>
          {formatPoint(selectedPoint)}
        </Text>
      );
    }
    if (trend.sevenDayChange !== null) return <EpssChangeBadge change={trend.sevenDayChange} />;
    return (
      <Text variant="caption" color="secondaryText">
        No 7-day change yet
      </Text>
    );
  }

  return (
    <View style={styles.view}>
      <View style={styles.toolbar}>
        <View style={styles.readout}>{renderReadout()}</View>
        <ChartRangePicker dayCount={dayCount} onChange={changeRange} />
      </View>
      <EpssChart history={history} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <View style={styles.dates}>
        {axisPoints.map((point, index) => (
          <Text key={index} variant="footnote" color="secondaryText">
            {point && formatShortDate(point.date)}
          </Text>
        ))}
      </View>
      {history.markers.length > 0 && <MarkerLegend markers={history.markers} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: 6, marginTop: -10 },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -4,
  },
  readout: { flexDirection: "row", maxWidth: "100%" },
  dates: { flexDirection: "row", justifyContent: "space-between", paddingRight: 32 },
});
