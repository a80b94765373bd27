import { screen, waitFor } from "@testing-library/react-native";

import { buildSearchResult } from "../dev/in-memory-api/features/search";
import { buildMatchedItem } from "./support/compliance-samples";
import { renderApp } from "./support/render-app";

function listPinLabels(): string[] {
  return screen
    .getAllByRole("button", { name: /^(Pin|Unpin) / })
    .map((button) => button.props["aria-label"] ?? button.props.accessibilityLabel);
}

async function renderFramework() {
  const app = await renderApp({
    route: "/frameworks/pci-dss",
    tier: "pro",
    seed: (api) => {
      api.state.searchResults = [buildSearchResult(buildMatchedItem("a"))];
    },
  });
  await screen.findByText("Skimmer a");
  return app;
}

describe("the Compliance tab on Free", () => {
  it("explains an example match", async () => {
    await renderApp({ route: "/compliance" });

    expect(await screen.findByText("In scope: Card skimming (“card skimmer”)")).toBeOnTheScreen();
  });

  it("opens the paywall from a locked framework", async () => {
    const { user, getPathname, getSearchParams } = await renderApp({ route: "/compliance" });

    await user.press(await screen.findByRole("button", { name: /^HIPAA.*locked$/ }));

    expect(getPathname()).toBe("/paywall");
    expect(getSearchParams()).toEqual({ featureId: "frameworks" });
  });
});

describe("the Compliance tab on Pro", () => {
  it("shows each framework's subject, region and counts", async () => {
    await renderApp({ route: "/compliance", tier: "pro" });

    const name = "HIPAA, Health data, US, 6 items in 30 days, 15 in 90 days";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("moves a pinned framework to the top before the server responds", async () => {
    const { api, user } = await renderApp({ route: "/compliance", tier: "pro" });
    api.setHandler("PUT /frameworks/{id}/pin", () => new Promise(() => {}));

    await user.press(await screen.findByRole("button", { name: "Pin GDPR" }));

    await waitFor(() =>
      expect(listPinLabels()).toEqual(["Unpin GDPR", "Pin PCI DSS", "Pin HIPAA"]),
    );
  });

  it("restores a pin that could not be saved", async () => {
    const { api, user } = await renderApp({ route: "/compliance", tier: "pro" });
    const pinButton = await screen.findByRole("button", { name: "Pin GDPR" });
    api.setOffline(true);

    await user.press(pinButton);

    await waitFor(() => expect(listPinLabels()).toEqual(["Pin PCI DSS", "Pin HIPAA", "Pin GDPR"]));
  });

  it("offers a retry when the frameworks do not load", async () => {
    const { user } = await renderApp({
      route: "/compliance",
      tier: "pro",
      seed: (api) => api.failNext("GET /frameworks"),
    });

    await user.press(await screen.findByRole("button", { name: "Try again" }));

    expect(await screen.findByText("PCI DSS 4.0.1")).toBeOnTheScreen();
  });

  it("prompts an Enterprise user without an organisation to create one", async () => {
    const { user, getPathname } = await renderApp({ route: "/compliance", tier: "enterprise" });

    await user.press(await screen.findByRole("button", { name: /^Create your organisation/ }));

    expect(getPathname()).toBe("/organisation");
  });
});

describe("the framework screen", () => {
  it("shows the words that matched and the control", async () => {
    await renderFramework();

    expect(screen.getByText("In scope: “card skimmer”")).toBeOnTheScreen();
    expect(screen.getByText("6.4.3 · Control payment-page scripts")).toBeOnTheScreen();
  });

  it("lists the mapped controls on request", async () => {
    const { user } = await renderFramework();

    await user.press(screen.getByRole("button", { name: "Show 1 mapped control" }));

    expect(screen.getByText("Security patches are installed")).toBeOnTheScreen();
  });

  it("filters the items by period and match type", async () => {
    const { api, user } = await renderFramework();

    await user.press(screen.getByRole("radio", { name: "90 days" }));
    await user.press(screen.getByRole("checkbox", { name: "Direct 4" }));

    const query = api.getRequests("GET /items/search").at(-1)?.query;
    expect(String(query)).toBe("framework=pci-dss&matchType=direct&days=90&productScope=followed");
  });

  it("starts a rule for the framework at any severity", async () => {
    const { api, user } = await renderFramework();

    await user.press(screen.getByRole("button", { name: "Alert me about PCI DSS" }));
    await user.press(await screen.findByRole("button", { name: "Save" }));

    await waitFor(() =>
      expect(api.getRequests("POST /rules")[0]?.body).toMatchObject({
        name: "PCI DSS",
        frameworks: ["pci-dss"],
        severities: [],
      }),
    );
  });

  it("shares the framework's items as CSV", async () => {
    const { api, user, services } = await renderFramework();

    await user.press(screen.getByRole("button", { name: "Export CSV" }));

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
    expect(api.getRequests("GET /items/export")[0]?.query.get("framework")).toBe("pci-dss");
  });

  it("requests no items for a Free user", async () => {
    const { api } = await renderApp({ route: "/frameworks/pci-dss" });

    expect(await screen.findByText("Its items come with Pro")).toBeOnTheScreen();
    expect(api.getRequests("GET /items/search")).toEqual([]);
  });

  it("shows a not-found state for an unknown framework", async () => {
    await renderApp({ route: "/frameworks/unknown", tier: "pro" });

    expect(await screen.findByText("Framework not found")).toBeOnTheScreen();
  });
});
