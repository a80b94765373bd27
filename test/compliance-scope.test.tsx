import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Tier } from "@/lib/api/types";

import { buildFollowedProduct } from "../dev/in-memory-api/features/products";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { buildMatchedItem, seedDashboardCounts } from "./support/compliance-samples";
import { renderApp } from "./support/render-app";
import { findButton, findChip } from "./support/screen-queries";
import { advanceTime } from "./support/user-steps";

function renderAsFollower(route: string, tier: Tier, seed?: (api: InMemoryApi) => void) {
  return renderApp({
    route,
    tier,
    seed: (api) => {
      api.state.me.orgId = tier === "enterprise" ? "org-1" : null;
      api.state.followList.items = [buildFollowedProduct()];
      api.state.items = [buildMatchedItem("a")];
      seedDashboardCounts(api.state, { open: 1 });
      seed?.(api);
    },
  });
}

test.each([
  ["/compliance", "pro", "GET /frameworks"],
  ["/frameworks/pci-dss", "pro", "GET /items/search"],
  ["/compliance", "enterprise", "GET /compliance/dashboard"],
  ["/review", "enterprise", "GET /compliance/items"],
] as const)("the switch on %s (%s) widens %s to all products", async (route, tier, routeKey) => {
  const { api } = await renderAsFollower(route, tier);
  const getScope = () => api.getRequests(routeKey).at(-1)?.query.get("productScope");
  await screen.findByText("Flaws in 1 product, plus incidents and regulation");
  await waitFor(() => expect(getScope()).toBe("followed"));

  await fireEvent(screen.getByLabelText("Only my products"), "valueChange", false);

  await waitFor(() => expect(getScope()).toBe("all"));
});

test("the switch keeps its position after a restart", async () => {
  await renderAsFollower("/compliance", "enterprise");
  await fireEvent(await screen.findByLabelText("Only my products"), "valueChange", false);
  await advanceTime(1500);
  screen.unmount();

  await renderAsFollower("/compliance", "enterprise");

  expect(await screen.findByText(/^Flaws in every product count/)).toBeOnTheScreen();
});

describe("the past-due count", () => {
  function seedOverdueItem({ state }: InMemoryApi): void {
    state.me.orgId = "org-1";
    state.items = [buildMatchedItem("a", { kev: true, kevDueDates: ["2020-01-01"] })];
    state.overdueItemIds = ["a"];
    seedDashboardCounts(state, { open: 1, overdueCount: 1 });
  }

  test("suggests adding products to a user without followed products", async () => {
    await renderApp({ route: "/compliance", tier: "enterprise", seed: seedOverdueItem });

    expect(await screen.findByText(/in every product\. Add the products/)).toBeOnTheScreen();
  });

  test("suggests the switch while it is off", async () => {
    await renderAsFollower("/compliance", "enterprise", seedOverdueItem);

    await fireEvent(await screen.findByLabelText("Only my products"), "valueChange", false);

    expect(await screen.findByText(/in every product\. Turn on/)).toBeOnTheScreen();
  });

  test("opens a bulk selection for a user with followed products", async () => {
    const { user } = await renderAsFollower("/compliance", "enterprise", seedOverdueItem);
    await user.press(await findButton(/of any age in your products/));

    await user.press(await findButton("Select"));

    expect(await screen.findByRole("checkbox", { name: /^Select Skimmer a/ })).toBeOnTheScreen();
  });
});

test("a user without followed products is prompted to add products", async () => {
  const { user, getPathname } = await renderApp({ route: "/compliance", tier: "pro" });

  await user.press(await findButton(/^Add the products you run/));

  expect(getPathname()).toBe("/add-products");
});

test("the totals list the pinned frameworks that they cover", async () => {
  await renderAsFollower("/compliance", "enterprise", ({ state }) => {
    for (const framework of state.frameworks) framework.isPinned = framework.id !== "hipaa";
  });

  expect(await findButton(/^PCI DSS and GDPR, 1 open/)).toBeOnTheScreen();
});

test("a framework offers only the match types that it supports", async () => {
  await renderAsFollower("/frameworks/gdpr", "pro", ({ state }) => {
    for (const framework of state.frameworks) framework.matchTypes = ["direct", "scope"];
  });

  expect(await findChip(/^In scope/)).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: /^Control/ })).toBeNull();
});
