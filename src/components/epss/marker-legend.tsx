import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";
import { MARKER_LABELS } from "@/lib/epss/trend";
import { formatShortDate } from "@/lib/format/dates";

type EpssMarker = Schemas["EpssMarker"];

/** The dash pattern distinguishes the kinds without colour. */
export const MARKER_STYLES: Record<EpssMarker["kind"], { color: ColorName; dashPattern: string }> =
  {
    kev_listing: { color: "critical", dashPattern: "5 3" },
    model_change: { color: "secondaryText", dashPattern: "1.5 2.5" },
  };

interface MarkerLegendProps {
  markers: EpssMarker[];
}

export function MarkerLegend({ markers }: MarkerLegendProps): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <View style={styles.legend}>
      {markers.map(({ kind, date }) => (
        <View key={`${kind} ${date}`} style={styles.entry}>
          <Svg width={14} height={2}>
            <Line
              x2={14}
              y1={1}
              y2={1}
              stroke={colors[MARKER_STYLES[kind].color]}
              strokeWidth={2}
              strokeDasharray={MARKER_STYLES[kind].dashPattern}
            />
          </Svg>
          <Text variant="footnote" color="secondaryText">
            {MARKER_LABELS[kind]} {formatShortDate(date)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 2 },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
});
