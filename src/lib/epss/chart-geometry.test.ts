import { CHART_INSET, createChartScale, getSparklineCoordinates } from "@/lib/epss/chart-geometry";

const SIZE = { width: 100 + 2 * CHART_INSET, height: 100 + 2 * CHART_INSET };

function createScale(highestScore: number) {
  const points = [
    { date: "2026-03-01", score: 0 },
    { date: "2026-03-02", score: 0 },
    { date: "2026-03-11", score: highestScore },
  ];
  return createChartScale(points, SIZE);
}

test("points are spaced by date, so missing days leave a gap", () => {
  expect(createScale(0.5).getX("2026-03-02")).toBe(CHART_INSET + 10);
});

test("a date after the last point maps to the right edge", () => {
  expect(createScale(0.5).getX("2026-03-12")).toBe(CHART_INSET + 100);
});

test.each([
  [0.0003, 0.01],
  [0.105, 0.2],
  [0.842, 1],
])("a highest score of %d puts the top gridline at %d", (highestScore, expected) => {
  expect(createScale(highestScore).axisMaximum).toBe(expected);
});

test("a sparkline of one score has finite coordinates", () => {
  expect(getSparklineCoordinates([0.4], SIZE)).toEqual([{ x: CHART_INSET, y: CHART_INSET + 100 }]);
});
