import { screen, waitFor } from "@testing-library/react-native";

import type { Tier } from "@/lib/api/types";
import type { BillingService, StoreEntitlement } from "@/services/billing-service";

import { buildPlans } from "../dev/stand-ins/fake-billing";
import { createMe } from "./support/account-samples";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";
import { advanceTime, returnToForeground } from "./support/user-steps";

const TRIAL_BUTTON = { name: "Start 7-day free trial" };

const ENTITLEMENT: StoreEntitlement = {
  product: "pro_yearly",
  state: "active",
  expiresAt: "2099-03-01T12:00:00.000Z",
};

interface Options extends Partial<BillingService> {
  featureId?: string;
  tier?: Tier;
}

async function renderPaywall({ featureId, tier, ...billingOverrides }: Options = {}) {
  const billing: BillingService = {
    getPlans: async () => buildPlans(),
    purchase: jest.fn(async () => "purchased" as const),
    restore: async () => {},
    getEntitlement: async () => null,
    ...billingOverrides,
  };
  const route = featureId ? `/paywall?featureId=${featureId}` : "/paywall";
  const app = await renderApp({ route, tier, services: { billing } });
  return { ...app, billing };
}

describe("the offer", () => {
  test.each([
    ["rule_severities", "Alert on every severity"],
    [undefined, "Know what affects you"],
    ["constructor", "Know what affects you"],
  ])("for the feature %s has the headline “%s”", async (featureId, headline) => {
    await renderPaywall({ featureId });

    expect(await screen.findByRole("heading", { name: headline })).toBeOnTheScreen();
  });

  test("starts on the yearly plan, with its saving and trial terms", async () => {
    await renderPaywall();

    const name = "Yearly, $49.99 a year, Save 17%";
    expect(await screen.findByRole("radio", { name })).toBeChecked();
    expect(screen.getByText(/^Free for 7 days, then \$49\.99 a year\. Renews/)).toBeOnTheScreen();
  });

  test("has no trial once the store account has used it", async () => {
    await renderPaywall({ getPlans: async () => buildPlans(0) });

    expect(await screen.findByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
    expect(screen.getByText(/^\$49\.99 a year, billed today/)).toBeOnTheScreen();
  });

  test.each(["Terms", "Privacy"])("links to the server's %s page", async (name) => {
    const { services, user } = await renderPaywall();

    await user.press(await findButton(name));

    expect(services.openLink).toHaveBeenCalledWith(`http://api.test/${name.toLowerCase()}`);
  });

  test("can be loaded again after the store fails", async () => {
    const getPlans = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(buildPlans());
    const { user } = await renderPaywall({ getPlans });

    await user.press(await findButton("Try again"));

    expect(await screen.findByRole("button", TRIAL_BUTTON)).toBeOnTheScreen();
  });

  test("shows that purchases are unavailable in a build with no plans", async () => {
    await renderPaywall({ getPlans: async () => [] });

    expect(await screen.findByText("Purchases are unavailable")).toBeOnTheScreen();
  });

  test("is not shown to a subscriber", async () => {
    await renderPaywall({ tier: "pro" });

    expect(await screen.findByRole("heading", { name: "You have Sevline Pro" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", TRIAL_BUTTON)).toBeNull();
  });

  test("for an Enterprise feature navigates to sales", async () => {
    const { services, user } = await renderPaywall({
      featureId: "team_routing",
      tier: "pro",
    });

    await user.press(await findButton("Contact sales"));

    expect(services.openLink).toHaveBeenCalledWith(
      "mailto:support@example.com?subject=Sevline%20Enterprise",
    );
  });
});

describe("a purchase", () => {
  test("is of the selected plan", async () => {
    const { user, billing } = await renderPaywall();

    await user.press(await screen.findByRole("radio", { name: /^Monthly/ }));
    await user.press(await screen.findByRole("button", TRIAL_BUTTON));

    expect(billing.purchase).toHaveBeenCalledWith("pro_monthly");
  });

  test("closes the paywall only when the server confirms it", async () => {
    const { api, getPathname, user } = await renderPaywall();
    await user.press(await screen.findByRole("button", TRIAL_BUTTON));
    await advanceTime(3000);
    expect(screen.getByRole("button", { name: "Confirming your purchase…" })).toBeDisabled();

    api.state.me = createMe("pro");
    await advanceTime(1000);

    expect(await screen.findByText("Welcome to Sevline Pro")).toBeOnTheScreen();
    expect(getPathname()).toBe("/feed");
  });

  test("that cannot be confirmed yet is shown as delayed and cannot be repeated", async () => {
    const { api, user } = await renderPaywall();
    api.setOffline(true);

    await user.press(await screen.findByRole("button", TRIAL_BUTTON));
    await advanceTime(9000);

    expect(screen.getByText("Sevline Pro is on its way")).toBeOnTheScreen();
    expect(screen.queryByRole("button", TRIAL_BUTTON)).toBeNull();
  });

  test("that is pending completes when it is approved", async () => {
    const { api, user } = await renderPaywall({ purchase: async () => "pending" });
    await user.press(await screen.findByRole("button", TRIAL_BUTTON));
    await screen.findByText("Waiting for approval");

    api.state.me = createMe("pro");
    await advanceTime(5000);

    expect(await screen.findByText("Welcome to Sevline Pro")).toBeOnTheScreen();
  });

  test.each<[string, BillingService["purchase"], string]>([
    ["is cancelled", async () => "cancelled", "Purchase cancelled. You weren't charged."],
    ["fails", () => Promise.reject(new Error()), "The purchase didn't go through"],
  ])("that %s shows a message and can be repeated", async (_outcome, purchase, message) => {
    const { user } = await renderPaywall({ purchase });

    await user.press(await screen.findByRole("button", TRIAL_BUTTON));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole("button", TRIAL_BUTTON)).toBeEnabled();
  });
});

describe("restoring", () => {
  test("an active subscription unlocks Pro", async () => {
    const { api, user } = await renderPaywall({ getEntitlement: async () => ENTITLEMENT });
    api.state.me = createMe("pro");

    await user.press(await findButton("Restore purchases"));

    expect(await screen.findByText("Welcome to Sevline Pro")).toBeOnTheScreen();
  });

  test("an expired subscription shows that nothing was restored", async () => {
    const { user } = await renderPaywall({
      getEntitlement: async () => ({ ...ENTITLEMENT, state: "expired" }),
    });

    await user.press(await findButton("Restore purchases"));

    expect(await screen.findByText(/no active Sevline subscription/)).toBeOnTheScreen();
  });

  test("shows an error when the store fails", async () => {
    const { user } = await renderPaywall({ restore: () => Promise.reject(new Error()) });

    await user.press(await findButton("Restore purchases"));

    expect(await screen.findByText("Purchases couldn't be restored")).toBeOnTheScreen();
  });
});

describe("a tier change", () => {
  test("in the background refetches fresh data on return", async () => {
    const { api } = await renderApp({ route: "/alerts", tier: "pro" });
    await returnToForeground();
    expect(api.getRequests("GET /rules")).toHaveLength(1);

    api.state.me = createMe("free");
    await returnToForeground();

    expect(api.getRequests("GET /rules")).toHaveLength(2);
  });

  test("is detected when the server rejects a query", async () => {
    const { api } = await renderApp({ route: "/inbox", tier: "pro" });
    await returnToForeground();
    const requestCount = api.getRequests("GET /me").length;

    api.failNext("GET /alerts/unread-count", {
      status: 403,
      code: "tier_limit",
      detail: "Locked.",
    });
    await advanceTime(60_000);

    await waitFor(() => expect(api.getRequests("GET /me")).toHaveLength(requestCount + 1));
  });
});
