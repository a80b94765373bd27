import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl, View } from "react-native";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildOrganisation } from "../dev/in-memory-api/features/orgs";
import { buildRule } from "../dev/in-memory-api/features/rules";
import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import { createMe, seedOrganisation } from "./support/account-samples";
import { buildRules, renderAlertsTab } from "./support/render-rules";
import { TestSwitch } from "./support/test-switch";
import {
  advanceTime,
  pressButton,
  pressDialogButton,
  setOnline,
  setSwitch,
} from "./support/user-steps";

const OFFLINE_MESSAGE = "You're offline. Reconnect to change your rules.";

describe("the links above the rules", () => {
  it("show the latest alert and the unread count", async () => {
    await renderAlertsTab([], { seed: (api) => api.state.alerts.push(buildAlert()) });

    const name = "Inbox, 1 new, Command injection in a VPN gateway";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("open the digest settings from its schedule", async () => {
    const { getPathname } = await renderAlertsTab([], {
      tier: "pro",
      seed: (api) => Object.assign(api.state.digest, { frequency: "daily" }),
    });
    await pressButton("Email digest, Daily, 08:00");

    expect(getPathname()).toBe("/digest");
  });

  it("offer the digest to a Free user on the paywall", async () => {
    const { getSearchParams } = await renderAlertsTab([]);
    await pressButton("Email digest, locked");

    expect(getSearchParams()).toEqual({ featureId: "digests" });
  });
});

it("shows the permission banner when notifications are denied", async () => {
  await renderAlertsTab([], { services: { notifications: createMemoryNotifications("denied") } });

  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

it("shows a downgrade after a pull to refresh", async () => {
  const { api } = await renderAlertsTab(buildRules(6), { tier: "pro" });
  Object.assign(api.state, { me: createMe("free"), rules: buildRules(6, 2) });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime();

  expect(screen.getByText("Free runs 2 rules at a time")).toBeOnTheScreen();
  expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(4);
});

describe("a rule's card", () => {
  it("shows the summary, severities and last match", async () => {
    const lastMatchedAt = new Date(Date.now() - 12.5 * 60_000).toISOString();
    await renderAlertsTab([buildRule({ severities: ["high", "critical"], lastMatchedAt })]);

    expect(screen.getByRole("button", { name: /^OpenSSL/ })).toHaveTextContent(
      "OpenSSLopenssl · any sourceCriticalHighMatched 12m ago",
    );
  });

  it("shows when the Free tier limits the rule", async () => {
    await renderAlertsTab([buildRule({ isLimited: true })]);

    expect(screen.getByText("On Free: Critical items and push only")).toBeOnTheScreen();
  });

  it("does not mention a push for a limited rule without that channel", async () => {
    await renderAlertsTab([buildRule({ isLimited: true, channels: ["email"] })]);

    expect(screen.getByText(/in your inbox only\. Switch on Push/)).toBeOnTheScreen();
  });

  it("distinguishes a rule that the plan paused from one that the user switched off", async () => {
    await renderAlertsTab([...buildRules(3, 2), buildRule({ id: "rule-4", enabled: false })]);

    expect(screen.getByRole("button", { name: /^Rule 3/ })).toHaveTextContent(
      /Paused by the plan.*Resumes when your plan returns/,
    );
    expect(screen.getByRole("button", { name: /^OpenSSL/ })).toHaveTextContent(/Switched off$/);
  });

  it("does not count toward the limit when it is a team's", async () => {
    await renderAlertsTab([buildRule({ orgTeamId: "team-1", isRouted: true })], {
      seed: (api) => seedOrganisation(api.state, buildOrganisation()),
    });

    expect(screen.getByText("0/10 used · 1 team rule")).toBeOnTheScreen();
  });

  it("shows the team that receives the rule", async () => {
    await renderAlertsTab([buildRule({ orgTeamId: "team-1", isRouted: true })], {
      seed: (api) => seedOrganisation(api.state, buildOrganisation()),
    });

    expect(await screen.findByText("Sent to Security operations")).toBeOnTheScreen();
  });
});

describe("a rule's toggle", () => {
  it("changes before the server responds", async () => {
    const { api } = await renderAlertsTab(buildRules(1));
    api.setHandler("PATCH /rules/{id}", () => new Promise(() => {}));
    await setSwitch("Rule 1", false);

    expect(screen.getByRole("switch", { name: "Rule 1" })).not.toBeChecked();
  });

  it("rolls back and shows the cause when the request fails", async () => {
    const { api } = await renderAlertsTab(buildRules(1));
    api.setOffline(true);
    await setSwitch("Rule 1", false);

    expect(screen.getByRole("switch", { name: "Rule 1" })).toBeChecked();
    expect(screen.getByText(/Sevline can't be reached/)).toBeOnTheScreen();
  });

  it("re-renders only its own row", async () => {
    const RecordedSwitch = jest.fn(TestSwitch);
    const { api } = await renderAlertsTab(buildRules(5), {
      tier: "pro",
      services: { controls: { Switch: RecordedSwitch, DateField: () => <View /> } },
    });
    RecordedSwitch.mockClear();
    await setSwitch("Rule 3", false);

    const renderedLabels = RecordedSwitch.mock.calls.map(([props]) => props.accessibilityLabel);
    expect(api.state.rules[2]?.enabled).toBe(false);
    expect(new Set(renderedLabels)).toEqual(new Set(["Rule 3"]));
  });

  it("opens the paywall for a third rule on the Free tier", async () => {
    const { getSearchParams } = await renderAlertsTab(buildRules(3, 2));
    await setSwitch("Rule 3", true);

    expect(getSearchParams()).toEqual({ featureId: "more_rules" });
  });

  it("is blocked with a message while offline", async () => {
    const { api } = await renderAlertsTab(buildRules(1));
    await setOnline(false);
    await setSwitch("Rule 1", false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(api.getRequests("PATCH /rules/{id}")).toHaveLength(0);
  });
});

describe("deleting from the list", () => {
  it("removes the rule after a confirmation", async () => {
    const { user } = await renderAlertsTab(buildRules(2));
    await user.longPress(screen.getByRole("button", { name: /^Rule 1/ }));
    await pressDialogButton("Delete");
    await pressDialogButton("Delete");

    expect(screen.queryByText("Rule 1")).toBeNull();
    expect(screen.getByText("1/2 used")).toBeOnTheScreen();
  });

  it("is blocked with a message while offline", async () => {
    const { api, user } = await renderAlertsTab(buildRules(1));
    await setOnline(false);
    await user.longPress(screen.getByRole("button", { name: /^Rule 1/ }));
    await pressDialogButton("Delete");

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(api.state.rules).toHaveLength(1);
  });
});

describe("New rule", () => {
  it("opens the paywall at the Free limit", async () => {
    const { getSearchParams } = await renderAlertsTab(buildRules(2));
    await pressButton("New rule");

    expect(getSearchParams()).toEqual({ featureId: "more_rules" });
  });

  it("explains the Pro limit", async () => {
    const { getPathname } = await renderAlertsTab(buildRules(10), { tier: "pro" });
    await pressButton("New rule");

    expect(screen.getByText(/You have reached the limit of 10 rules/)).toBeOnTheScreen();
    expect(getPathname()).toBe("/alerts");
  });
});

describe("without rules", () => {
  it("a template fills the editor", async () => {
    const { api } = await renderAlertsTab([]);
    await pressButton(/^Linux servers/);
    await pressButton("Save");

    expect(api.state.rules).toMatchObject([{ name: "Linux servers", severities: ["critical"] }]);
  });

  it("a Pro template opens the paywall for a Free user", async () => {
    const { getSearchParams } = await renderAlertsTab([]);
    await pressButton(/^Exploited now.*locked$/);

    expect(getSearchParams()).toEqual({ featureId: "kev_only" });
  });

  it("a failed load can be retried", async () => {
    await renderAlertsTab([], { seed: (api) => api.failNext("GET /rules") });
    await pressButton("Try again");
    await advanceTime();

    expect(screen.getByText("Create your first alert")).toBeOnTheScreen();
  });
});
