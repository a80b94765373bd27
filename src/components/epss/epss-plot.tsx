import type { ReactElement } from "react";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/constants/theme";
import { CHART_INSET, formatCoordinates, type Coordinate } from "@/lib/epss/chart-geometry";

interface EpssPlotProps {
  width: number;
  height: number;
  coordinates: Coordinate[];
  markers: { x: number; color: ColorName; dashPattern: string }[];
  /**
   * The index of the point with the dot and the cursor line. By default the last point has the dot.
   */
  selectedIndex: number | null;
}

export function EpssPlot({
  width,
  height,
  coordinates,
  markers,
  selectedIndex,
}: EpssPlotProps): ReactElement {
  const { colors, tints } = useUnistyles().theme;
  const bottom = height - CHART_INSET;
  const dot = coordinates.at(selectedIndex ?? -1);
  const areaCoordinates = [
    { x: CHART_INSET, y: bottom },
    ...coordinates,
    { x: width - CHART_INSET, y: bottom },
  ];
  return (
    <Svg width={width} height={height}>
      {[CHART_INSET, height / 2, bottom].map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.separator} />
      ))}
      <Polygon points={formatCoordinates(areaCoordinates)} fill={tints.accent} />
      {markers.map(({ x, color, dashPattern }, index) => (
        <Line
          key={index}
          x1={x}
          x2={x}
          y1={0}
          y2={bottom}
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeDasharray={dashPattern}
        />
      ))}
      <Polyline
        points={formatCoordinates(coordinates)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dot && selectedIndex !== null && (
        <Line x1={dot.x} x2={dot.x} y1={0} y2={bottom} stroke={colors.text} />
      )}
      {dot && (
        <Circle
          cx={dot.x}
          cy={dot.y}
          r={5}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
