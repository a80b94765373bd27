import type { ReactElement } from "react";
import Svg, { Circle, Polyline } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import { formatCoordinates, getSparklineCoordinates } from "@/lib/epss/chart-geometry";

interface SparklineProps {
  scores: number[];
  width: number;
}

const HEIGHT = 36;

/** A decorative trend line; the figures beside it are its text equivalent. */
export function Sparkline({ scores, width }: SparklineProps): ReactElement {
  const { accent } = useUnistyles().theme.colors;
  const coordinates = getSparklineCoordinates(scores, { width, height: HEIGHT });
  const lastCoordinate = coordinates.at(-1);
  return (
    <Svg width={width} height={HEIGHT}>
      <Polyline
        points={formatCoordinates(coordinates)}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {lastCoordinate && (
        <Circle cx={lastCoordinate.x} cy={lastCoordinate.y} r={3.5} fill={accent} />
      )}
    </Svg>
  );
}
