import { useState, type ReactElement } from "react";
import { View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";

import { EpssPlot } from "@/components/epss/epss-plot";
import { MARKER_STYLES } from "@/components/epss/marker-legend";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { Text } from "@/components/ui/text";
import { createChartScale, findNearestIndex } from "@/lib/epss/chart-geometry";
import { describeHistory, formatPoint, type EpssHistory } from "@/lib/epss/trend";

interface EpssChartProps {
  /** Has at least two points. */
  history: EpssHistory;
  selectedIndex: number | null;
  /** Receives null when the finger lifts. */
  onSelect: (index: number | null) => void;
}

export const CHART_HEIGHT = 108;

/** The movement in points that decides between scrubbing (horizontal) and scrolling (vertical). */
const DIRECTION_THRESHOLD = 8;
const HOLD_DURATION_MS = 200;

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A daily history that a horizontal drag, a hold, or a screen reader's adjust gesture scrubs. */
export function EpssChart({ history, selectedIndex, onSelect }: EpssChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { points, markers } = history;
  const { axisMaximum, getX, getY } = createChartScale(points, { width, height: CHART_HEIGHT });
  const coordinates = points.map(({ date, score }) => ({ x: getX(date), y: getY(score) }));
  const lastIndex = points.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;
  const currentPoint = points[currentIndex];

  function selectNearestPoint({ x }: { x: number }): void {
    const index = findNearestIndex(coordinates, x);
    if (index === selectedIndex) return;
    playSelectionHaptic();
    onSelect(index);
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    onSelect(Math.min(Math.max(currentIndex + step, 0), lastIndex));
  }

  function createScrubGesture(): ReturnType<typeof Gesture.Pan> {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(selectNearestPoint)
      .onUpdate(selectNearestPoint)
      .onEnd(() => onSelect(null));
  }

  const gesture = Gesture.Race(
    createScrubGesture()
      .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD]),
    createScrubGesture().activateAfterLongPress(HOLD_DURATION_MS),
  );

  return (
    <View
      accessible
      // iOS maps no trait to `role="slider"`, so VoiceOver would not offer the adjust gesture.
      accessibilityRole="adjustable"
      aria-label={describeHistory(history)}
      aria-valuetext={currentPoint && formatPoint(currentPoint)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={selectAdjacentPoint}
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={styles.drawing}>
              <EpssPlot
                width={width}
                height={CHART_HEIGHT}
                coordinates={coordinates}
                markers={markers.map(({ kind, date }) => ({
                  x: getX(date),
                  ...MARKER_STYLES[kind],
                }))}
                selectedIndex={selectedIndex}
              />
            </View>
          </GestureDetector>
        )}
      </View>
      <View style={styles.axis}>
        {[axisMaximum, axisMaximum / 2, 0].map((score) => (
          <Text
            key={score}
            variant="footnote"
            color="secondaryText"
            align="right"
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {Math.round(score * 1000) / 10}%
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 6 },
  plot: { flex: 1, height: CHART_HEIGHT },
  // Positioned absolutely, so that the measured width can shrink again.
  drawing: { position: "absolute" },
  axis: { justifyContent: "space-between", marginVertical: -2 },
});
