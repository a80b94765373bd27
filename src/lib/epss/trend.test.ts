import { describeHistory } from "@/lib/epss/trend";

function buildPoints(scores: number[]) {
  return scores.map((score, index) => ({ date: `2021-03-0${index + 1}`, score }));
}

test("the accessible summary has the first and last score and the markers", () => {
  const markers = [{ kind: "kev_listing" as const, date: "2021-03-02" }];

  expect(describeHistory({ points: buildPoints([0.1, 0.5]), markers })).toBe(
    "EPSS went from 10.0% on 1 Mar 2021 to 50.0% on 2 Mar 2021. Added to KEV on 2 Mar 2021.",
  );
});

test("the accessible summary includes a peak between the ends", () => {
  expect(describeHistory({ points: buildPoints([0.1, 0.9, 0.2]), markers: [] })).toContain(
    "It peaked at 90.0% on 2 Mar 2021.",
  );
});
