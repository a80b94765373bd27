import { screen } from "@testing-library/react-native";

import type { BriefingItem } from "@/lib/api/types";

import { buildLeadItem } from "../dev/in-memory-api/features/stories";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";
import { advanceTime, pressButton, pressCheckbox } from "./support/user-steps";

function buildBriefingItem(id: string): BriefingItem {
  return {
    ...buildLeadItem({ id, title: `Story ${id}` }),
    reasons: [
      { kind: "followed_product", label: "You run this" },
      { kind: "kev", label: "KEV" },
    ],
  };
}

function seedBriefing({ state }: InMemoryApi): void {
  state.briefingItems = {
    24: ["a", "b", "c", "d"].map(buildBriefingItem),
    168: [buildBriefingItem("week")],
  };
  state.briefingTotals = { newlyExploitedCount: 3, followedCount: 2, newCveCount: 1412 };
}

describe("Latest", () => {
  test("starts with the top three and their reasons", async () => {
    await renderApp({ seed: seedBriefing });

    expect(await findButton("3. Story c, You run this, KEV")).toBeOnTheScreen();
    expect(screen.queryByText("Story d")).toBeNull();
  });

  test("opens a story of the top three", async () => {
    const { getPathname } = await renderApp({ seed: seedBriefing });

    await pressButton(/^2\. Story b/);

    expect(getPathname()).toBe("/items/b");
  });

  test("links to the full briefing", async () => {
    await renderApp({ seed: seedBriefing });

    await pressButton("Today's briefing, see all");

    expect(await findButton(/^4\. Story d/)).toBeOnTheScreen();
  });

  test("has no briefing while a severity is selected", async () => {
    await renderApp({ seed: seedBriefing });

    await pressCheckbox("High");

    expect(screen.queryByText("Today's briefing")).toBeNull();
  });

  test("shows an error when the briefing fails to load", async () => {
    await renderApp({ seed: (api) => api.failNext("GET /briefing") });

    expect(await screen.findByText("The briefing didn't load.")).toBeOnTheScreen();
  });
});

describe("the briefing screen", () => {
  const renderBriefing = () => renderApp({ route: "/briefing", seed: seedBriefing });

  test("shows the totals", async () => {
    await renderBriefing();

    for (const label of ["Newly exploited: 3", "Affect you: 2", "New CVEs: 1,412"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("switches to 7 days", async () => {
    const { user } = await renderBriefing();

    await user.press(screen.getByRole("radio", { name: "7 days" }));

    expect(await findButton(/^1\. Story week/)).toBeOnTheScreen();
  });

  test("offers 7 days after a day without stories", async () => {
    await renderApp({
      route: "/briefing",
      seed: (api) => void (api.state.briefingItems = { 168: [buildBriefingItem("week")] }),
    });

    await pressButton("Show 7 days");

    expect(await findButton(/^1\. Story week/)).toBeOnTheScreen();
  });

  test("shares each story with its link, without the followed products", async () => {
    const { services } = await renderBriefing();

    await pressButton("Share");

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining("\n\n1. Story a\nKEV\nhttp://api.test/share/items/a\n\n2. Story b"),
    );
  });
});

describe("offline", () => {
  beforeEach(() => runAndCloseApp({ seed: seedBriefing }));

  test("the stored briefing is readable", async () => {
    await startOffline("/briefing");

    expect(await findButton(/^4\. Story d/)).toBeOnTheScreen();
  });

  test("an earlier day's briefing has its date", async () => {
    await advanceTime(48 * 3_600_000);

    await startOffline();

    expect(await screen.findByText(/^Briefing of \d/)).toBeOnTheScreen();
  });
});
