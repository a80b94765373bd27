import { screen, waitFor } from "@testing-library/react-native";

import type { InboxEntry } from "@/lib/api/types";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem } from "../dev/in-memory-api/features/items";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { renderApp } from "./support/render-app";
import { getDialog } from "./support/screen-queries";
import { pressButton } from "./support/user-steps";

const UNREAD_CARD = { name: /^Unread, / };
const READ_CARD = { name: /^(?!Unread, ).*Command injection/ };

function renderInbox(alerts: InboxEntry[], scriptApi?: (api: InMemoryApi) => void) {
  return renderApp({
    route: "/inbox",
    seed: (api) => {
      api.state.alerts = alerts;
      api.state.items = [buildItem()];
      scriptApi?.(api);
    },
  });
}

function buildSecondAlert(overrides: Partial<InboxEntry> = {}): InboxEntry {
  const item = buildItem({ id: "item-2", title: "Path traversal in a mail server" });
  return buildAlert({ id: "alert-2", item, ...overrides });
}

test("a card shows its day, reason and push", async () => {
  await renderInbox([buildAlert()]);

  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByText("Pushed")).toBeOnTheScreen();
  expect(screen.getByText("“vpn” in the title")).toBeOnTheScreen();
});

test("each channel shows its delivery state and the cause of a failure", async () => {
  const deliveries: InboxEntry["deliveries"] = [
    { channel: "push", status: "failed", reason: "Push is switched off.", deliveredAt: null },
    { channel: "slack", status: "sent", reason: null, deliveredAt: null },
  ];
  await renderInbox([buildAlert({ deliveries })]);

  await pressButton(/in the title, Push not delivered/);

  expect(await screen.findByText("Push not delivered. Push is switched off.")).toBeOnTheScreen();
  expect(screen.getByText("Posted to Slack")).toBeOnTheScreen();
});

test("a push with an unknown result is not shown as sent", async () => {
  const delivery = { ...buildAlert().deliveries[0]!, isUnconfirmed: true, reason: "No answer." };
  await renderInbox([buildAlert({ deliveries: [delivery] })]);

  expect(await screen.findByText("Push not confirmed")).toBeOnTheScreen();
});

test("the Unread filter hides read alerts", async () => {
  const { user } = await renderInbox([buildAlert(), buildSecondAlert({ read: true })]);

  await user.press(await screen.findByRole("radio", { name: "Unread (1)" }));

  expect(await screen.findByRole("button", UNREAD_CARD)).toBeOnTheScreen();
  expect(screen.queryByText("Path traversal in a mail server")).toBeNull();
});

test("opening an alert shows its item and marks only that item's alerts read", async () => {
  const { api, user, getPathname } = await renderInbox([buildAlert(), buildSecondAlert()]);

  await user.press(await screen.findByRole("button", { name: /Command injection/ }));

  expect(getPathname()).toBe("/items/item-1");
  await waitFor(() => expect(api.state.alerts.map(({ read }) => read)).toEqual([true, false]));
});

test("a read alert can be marked unread", async () => {
  const { api, user } = await renderInbox([buildAlert({ read: true })]);

  await user.longPress(await screen.findByRole("button", READ_CARD));
  await user.press(getDialog().getByText("Mark unread"));

  expect(await screen.findByRole("button", UNREAD_CARD)).toBeOnTheScreen();
  expect(api.state.alerts[0]?.read).toBe(false);
});

test("the card and the count change before the server responds", async () => {
  const { user } = await renderInbox([buildAlert(), buildSecondAlert()], (api) =>
    api.setHandler("PATCH /alerts/{id}", () => new Promise(() => {})),
  );

  await user.longPress(await screen.findByRole("button", { name: /Command injection/ }));
  await user.press(getDialog().getByText("Mark read"));

  expect(await screen.findByRole("button", READ_CARD)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Unread (1)" })).toBeOnTheScreen();
});

test("Mark all read clears every alert", async () => {
  const { api, user } = await renderInbox([buildAlert(), buildSecondAlert()]);

  await user.press(await screen.findByRole("button", { name: "Mark all read" }));

  expect(await screen.findByRole("radio", { name: "Unread" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", UNREAD_CARD)).toBeNull();
  expect(api.state.alerts.map(({ read }) => read)).toEqual([true, true]);
});

test("Mark all read sends the newest loaded alert, so that later alerts stay unread", async () => {
  const { api, user } = await renderInbox([buildAlert()]);
  await screen.findByRole("button", UNREAD_CARD);
  api.state.alerts.unshift(buildSecondAlert());

  await user.press(screen.getByRole("button", { name: "Mark all read" }));

  const [request] = api.getRequests("POST /alerts/read-all");
  expect(request?.query.get("newestAlertId")).toBe("alert-1");
});

test("a change that fails is rolled back and explained", async () => {
  const { api, user } = await renderInbox([buildAlert()]);
  await screen.findByRole("button", UNREAD_CARD);
  api.setOffline(true);

  await user.press(screen.getByRole("button", { name: "Mark all read" }));

  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
  expect(screen.getByRole("button", UNREAD_CARD)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Unread (1)" })).toBeOnTheScreen();
});

test("the list ends with a link to quiet hours", async () => {
  const { getPathname } = await renderInbox([buildAlert()]);

  await pressButton(/^Quiet hours/);

  expect(getPathname()).toBe("/quiet-hours");
});

test("an empty inbox navigates to the rules", async () => {
  const { user, getPathname } = await renderInbox([]);

  await user.press(await screen.findByRole("button", { name: "Review your rules" }));

  expect(getPathname()).toBe("/alerts");
});

test("the Unread filter shows an empty state when every alert is read", async () => {
  const { user } = await renderInbox([buildAlert({ read: true })]);

  await user.press(await screen.findByRole("radio", { name: "Unread" }));

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  const { user } = await renderInbox([buildAlert()], (api) => api.failNext("GET /alerts"));

  await user.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("button", UNREAD_CARD)).toBeOnTheScreen();
});
