import { fireEvent, screen } from "@testing-library/react-native";

import type { EpssTrend, Schemas } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";

import { buildCve, buildEpssTrend, getDateDaysAgo } from "../dev/in-memory-api/features/cves";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { renderApp } from "./support/render-app";
import { getDialog } from "./support/screen-queries";

/** 1% sixty days ago, one point higher each day, and 61% today. */
const RISING_SCORES = Array.from({ length: 61 }, (_, index) => (index + 1) / 100);

const INCREASE: Schemas["EpssIncrease"] = {
  cveId: "CVE-2020-13562",
  productLabel: "phpGACL",
  kev: false,
  score: 0.747,
  previousScore: 0.407,
  increase: 0.34,
  sparkline: [0.407, 0.407, 0.747],
};

function renderTrend(trend: EpssTrend, seed?: (api: InMemoryApi) => void) {
  return renderApp({
    route: `/cves/${trend.cveId}`,
    seed: (api) => {
      api.state.cves = [buildCve()];
      api.state.epssTrends = [trend];
      seed?.(api);
    },
  });
}

async function renderRisingEpss(seed?: (api: InMemoryApi) => void) {
  const app = await renderApp({
    seed: (api) => {
      api.state.epssIncreases = [INCREASE];
      seed?.(api);
    },
  });
  await app.user.press(screen.getByRole("button", { name: "Views" }));
  await app.user.press(getDialog().getByText("Rising EPSS"));
  return app;
}

describe("the chart", () => {
  test("covers 30 days, and 90 on request", async () => {
    const { user } = await renderTrend(buildEpssTrend(RISING_SCORES));
    expect(await screen.findByRole("adjustable")).toHaveAccessibleName(/^EPSS went from 31.0%/);

    await user.press(screen.getByRole("radio", { name: "90 days" }));

    expect(screen.getByRole("adjustable")).toHaveAccessibleName(/^EPSS went from 1.0%/);
  });

  test("steps back a day with a screen reader's adjust gesture", async () => {
    await renderTrend(buildEpssTrend(RISING_SCORES));

    fireEvent(await screen.findByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });

    const text = `60.0% on ${formatShortDate(getDateDaysAgo(1))}`;
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("lists only the markers inside its range", async () => {
    const markers: EpssTrend["markers"] = [
      { kind: "model_change", date: getDateDaysAgo(45) },
      { kind: "kev_listing", date: getDateDaysAgo(2) },
    ];
    await renderTrend(buildEpssTrend(RISING_SCORES, { markers }));

    expect(await screen.findByText(/^Added to KEV/)).toBeOnTheScreen();
    expect(screen.queryByText(/^New EPSS model/)).toBeNull();
  });

  test.each([
    [0.592, "+59.2 points in 7 days"],
    [-0.05, "−5.0 points in 7 days"],
    [0.0004, "No change in 7 days"],
    [null, "No 7-day change yet"],
  ])("formats the 7-day change %s as %s", async (sevenDayChange, expected) => {
    await renderTrend(buildEpssTrend(RISING_SCORES, { sevenDayChange }));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test.each([
    [[0.021], /^One score so far: 2.1%/],
    [[], /^No history yet/],
  ])("is replaced by a note when the history is %j", async (scores, expected) => {
    await renderTrend(buildEpssTrend(scores));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole("adjustable")).toBeNull();
  });

  test("can be retried after a failed load", async () => {
    const { user } = await renderTrend(buildEpssTrend(RISING_SCORES), (api) =>
      api.failNext("GET /cves/{id}/epss"),
    );

    await user.press(await screen.findByRole("button", { name: "Try again" }));

    expect(await screen.findByRole("adjustable")).toBeOnTheScreen();
  });
});

describe("Rising EPSS", () => {
  test("opens the CVE of a row", async () => {
    const { user, getPathname } = await renderRisingEpss();

    const name = "CVE-2020-13562, phpGACL, up 34.0 points to 74.7%";
    await user.press(await screen.findByRole("button", { name }));

    expect(getPathname()).toBe("/cves/CVE-2020-13562");
  });

  test("requests 7 days first, then the chosen period", async () => {
    const { api, user } = await renderRisingEpss();

    await user.press(await screen.findByRole("radio", { name: "30 days" }));

    const periods = api.getRequests("GET /epss/increases").map(({ query }) => query.get("days"));
    expect(periods).toEqual(["7", "30"]);
  });

  test.each([
    [{ baselineDate: null, isStale: false }, "Not enough history yet"],
    [{ baselineDate: "2026-02-28", isStale: false }, "Nothing is rising"],
    [{ baselineDate: "2026-02-28", isStale: true }, "These scores are stale"],
  ])("explains an empty page with %j", async (page, expected) => {
    await renderRisingEpss((api) =>
      api.setHandler("GET /epss/increases", () => ({
        items: [],
        nextCursor: null,
        scoreDate: "2026-03-01",
        ...page,
      })),
    );

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("explains EPSS with a link to FIRST", async () => {
    const { user, services } = await renderRisingEpss();

    await user.press(await screen.findByRole("button", { name: "About EPSS" }));
    await user.press(await screen.findByRole("button", { name: "Read more at first.org" }));

    expect(services.openLink).toHaveBeenCalledWith("https://www.first.org/epss");
  });
});
