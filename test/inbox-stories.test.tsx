import { screen, waitFor } from "@testing-library/react-native";

import type { InboxEntry } from "@/lib/api/types";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem } from "../dev/in-memory-api/features/items";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";
import { advanceTime, pressButton, pressDialogButton, setOnline } from "./support/user-steps";

const LEAD_ITEM = buildItem({ id: "lead", storyId: "story-1", title: "Gateway under attack" });
const NEWEST_ITEM = buildItem({ id: "newest", storyId: "story-1", title: "Vendor confirms flaw" });
const LEAD_ALERT = buildAlert({
  id: "alert-0",
  item: LEAD_ITEM,
  ruleId: "rule-2",
  ruleName: "Exploited flaws",
  matchReason: "Known exploited",
});
const FOOTER = /^2 updates, /;

/** Seeds one story of two items and two rules. */
function renderStory(overrides: Partial<InboxEntry> = {}, route = "/inbox") {
  const entry = buildAlert({
    item: NEWEST_ITEM,
    earlierAlerts: [LEAD_ALERT],
    leadAlert: LEAD_ALERT,
    alertCount: 2,
    itemCount: 2,
    ruleCount: 2,
    ...overrides,
  });
  return renderApp({
    route,
    seed: (api) => {
      api.state.alerts = [entry];
      api.state.items = [LEAD_ITEM, NEWEST_ITEM];
    },
  });
}

describe("a story's card", () => {
  test("shows the lead item in place of the newest", async () => {
    await renderStory();

    expect(await screen.findByText("Gateway under attack")).toBeOnTheScreen();
    expect(screen.queryByText("Vendor confirms flaw")).toBeNull();
  });

  test("counts its updates and rules", async () => {
    await renderStory();

    expect(await screen.findByText("2 updates")).toBeOnTheScreen();
    expect(screen.getByText("2 rules · pushed")).toBeOnTheScreen();
  });

  test("shows an escalation in place of the reason", async () => {
    await renderStory({ latestEscalation: { code: "severity", reason: "Now Critical" } });

    expect(await screen.findByText("Now Critical")).toBeOnTheScreen();
    expect(screen.queryByText("Known exploited")).toBeNull();
  });

  test("shows when its deferred push is due", async () => {
    const heldUntil = new Date().toISOString();
    const push = { ...LEAD_ALERT.push!, status: "pending", heldUntil } as const;
    await renderStory({ ruleCount: 1, push: { ...push, reason: "Held until 07:00" } });

    expect(await screen.findByText("Held until 07:00")).toBeOnTheScreen();
  });

  test("reports a failed post although the push was sent", async () => {
    const post = { channel: "slack", status: "failed", reason: null, deliveredAt: null } as const;
    await renderStory({ push: LEAD_ALERT.push, deliveries: [post] });

    expect(await screen.findByText("2 rules · not posted to Slack")).toBeOnTheScreen();
  });

  test("is deleted after a confirmation", async () => {
    const { api, user } = await renderStory();

    await user.longPress(await findButton(/Gateway under attack/));
    await pressDialogButton("Delete");
    await pressDialogButton("Delete");

    expect(await screen.findByText("No alerts yet")).toBeOnTheScreen();
    expect(api.state.alerts).toEqual([]);
  });
});

describe("an expanded card", () => {
  test("opens an alert's rule", async () => {
    const { getSearchParams } = await renderStory();

    await pressButton(FOOTER);
    await pressButton(/Exploited flaws/);

    expect(getSearchParams()).toEqual({ id: "rule-2" });
  });

  test("opens an item other than the lead", async () => {
    const { getPathname } = await renderStory();

    await pressButton(FOOTER);
    await pressButton(/Vendor confirms flaw/);

    expect(getPathname()).toBe("/items/newest");
  });

  test("marks a deleted rule", async () => {
    await renderStory({ ruleId: null });

    await pressButton(FOOTER);

    expect(screen.getByText("Edge devices (deleted)")).toBeOnTheScreen();
  });

  test("loads the alerts that the entry does not contain", async () => {
    const { api } = await renderStory({ alertCount: 3 });
    api.state.earlierAlerts = [buildAlert({ id: "oldest", ruleName: "Oldest rule" })];

    await pressButton(FOOTER);
    await pressButton("Show 1 earlier alert");

    expect(await screen.findByText("Oldest rule")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /earlier alert/ })).toBeNull();
  });
});

describe("opening an item", () => {
  test("from a link marks its alerts read", async () => {
    const { api } = await renderStory({}, "/items/newest");

    await waitFor(() => expect(api.state.alerts[0]?.read).toBe(true));
  });

  test("offline marks its alerts read once the connection returns", async () => {
    const { api } = await renderStory();
    api.setOffline(true);
    await setOnline(false);
    await pressButton(/Gateway under attack/);

    api.setOffline(false);
    await advanceTime(6000);

    const requests = api.getRequests("POST /alerts/read-all");
    expect(requests.map(({ query }) => query.get("itemId"))).toEqual(["lead"]);
  });
});
