import type { Schemas } from "@/lib/api/types";
import { countDaysBetween } from "@/lib/epss/trend";

type EpssPoint = Schemas["EpssPoint"];

export interface Coordinate {
  x: number;
  y: number;
}

interface ChartSize {
  width: number;
  height: number;
}

interface ChartScale {
  /** The probability at the top gridline. */
  axisMaximum: number;
  /** Dates outside the points' range map to the nearest edge. */
  getX: (date: string) => number;
  getY: (score: number) => number;
}

/** The smallest is 1%, so that noise in a negligible score does not look like a trend. */
const AXIS_MAXIMUMS = [0.01, 0.02, 0.04, 0.1, 0.2, 0.4, 0.6, 0.8];

/** Keeps the dots and the line's stroke inside the drawing. */
export const CHART_INSET = 6;

function scaleToLength(fraction: number, length: number): number {
  return CHART_INSET + Math.min(Math.max(fraction, 0), 1) * (length - 2 * CHART_INSET);
}

/** Spaces `points`, oldest first, by date on an axis that starts at 0%. */
export function createChartScale(points: EpssPoint[], { width, height }: ChartSize): ChartScale {
  const startDate = points[0]?.date ?? "";
  const dayCount = countDaysBetween(startDate, points.at(-1)?.date ?? startDate) || 1;
  const highestScore = Math.max(...points.map((point) => point.score));
  const axisMaximum = AXIS_MAXIMUMS.find((maximum) => maximum >= highestScore) ?? 1;
  return {
    axisMaximum,
    getX: (date) => scaleToLength(countDaysBetween(startDate, date) / dayCount, width),
    getY: (score) => scaleToLength(1 - score / axisMaximum, height),
  };
}

/** Spaces `scores` evenly, with their lowest at the bottom and their highest at the top. */
export function getSparklineCoordinates(scores: number[], size: ChartSize): Coordinate[] {
  const lowestScore = Math.min(...scores);
  const scoreRange = Math.max(...scores) - lowestScore || 1;
  return scores.map((score, index) => ({
    x: scaleToLength(index / (scores.length - 1 || 1), size.width),
    y: scaleToLength(1 - (score - lowestScore) / scoreRange, size.height),
  }));
}

export function findNearestIndex(coordinates: Coordinate[], x: number): number {
  const distances = coordinates.map((coordinate) => Math.abs(coordinate.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the `points` attribute of an SVG polyline or polygon. */
export function formatCoordinates(coordinates: Coordinate[]): string {
  return coordinates.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
}
