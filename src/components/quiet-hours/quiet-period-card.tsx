import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { formatQuietPeriod, type QuietHoursSetting } from "@/lib/format/quiet-hours";

const MINUTES_PER_DAY = 24 * 60;
const AXIS_LABELS = ["00", "06", "12", "18", "24"];

/** A range of the day, in percent. */
type DayRange = [start: number, end: number];

function toDayPercentage(time: string): number {
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return ((hours * 60 + minutes) / MINUTES_PER_DAY) * 100;
}

function listQuietRanges({ enabled, startTime, endTime }: QuietHoursSetting): DayRange[] {
  if (!enabled) return [];
  const [start, end] = [toDayPercentage(startTime), toDayPercentage(endTime)];
  if (start < end) return [[start, end]];
  return [
    [0, end],
    [start, 100],
  ];
}

export function QuietPeriodCard({ setting }: { setting: QuietHoursSetting }): ReactElement {
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.summary}>
        <TintedIcon icon="quietHours" tone={setting.enabled ? "low" : "neutral"} size={52} />
        <View style={styles.texts}>
          <Text variant="title" isTabular>
            {formatQuietPeriod(setting)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {setting.enabled ? `One summary at ${setting.endTime}` : "Pushes arrive at any hour"}
          </Text>
        </View>
      </View>
      <View aria-hidden style={styles.timeline}>
        <View style={styles.track}>
          {listQuietRanges(setting).map(([start, end]) => (
            <View key={start} style={styles.range(start, end)} />
          ))}
        </View>
        <View style={styles.axis}>
          {AXIS_LABELS.map((label) => (
            <Text key={label} variant="caption" color="secondaryText" isTabular>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 16 },
  summary: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1 },
  timeline: { gap: 4 },
  track: {
    height: 12,
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: theme.colors.mutedFill,
  },
  range: (start: number, end: number) => ({
    position: "absolute",
    top: 0,
    bottom: 0,
    left: `${start}%`,
    width: `${end - start}%`,
    backgroundColor: theme.colors.low,
  }),
  axis: { flexDirection: "row", justifyContent: "space-between" },
}));
