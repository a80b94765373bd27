import { screen } from "@testing-library/react-native";

import type { ItemDetail, Schemas, Tier } from "@/lib/api/types";

import { buildCve } from "../dev/in-memory-api/features/cves";
import { buildItem } from "../dev/in-memory-api/features/items";
import { renderApp } from "./support/render-app";

const PCI_MATCH: Schemas["NamedFrameworkMatch"] = {
  id: "pci-dss",
  name: "PCI DSS",
  matchType: "scope",
  evidence: "“card skimmer”",
  control: { id: "6.3.3", title: "Install security patches" },
};

const CVES = Array.from({ length: 17 }, (_, index) => buildCve({ id: `CVE-2027-${1000 + index}` }));

const MANY_CVES = { cves: CVES.slice(0, 5), cveCount: CVES.length, cvesNextCursor: "5" };

function renderItem(overrides: Partial<ItemDetail> = {}, tier: Tier = "free") {
  return renderApp({
    route: "/items/item-1",
    tier,
    seed: (api) => {
      api.state.items = [buildItem(overrides)];
      api.state.cves = CVES;
    },
  });
}

function countCveCards() {
  return screen.getAllByRole("button", { name: /^Open CVE/ }).length;
}

test("the summary from the list shows while the detail is still loading", async () => {
  const { user } = await renderApp({
    seed: (api) => {
      api.state.items = [buildItem({ title: "Gateway flaw", summary: "Runs commands as root." })];
      api.setHandler("GET /items/{id}", () => new Promise(() => {}));
    },
  });

  await user.press(await screen.findByRole("button", { name: /^Gateway flaw/ }));

  expect(screen.getByRole("heading", { name: "Gateway flaw" })).toBeOnTheScreen();
  expect(screen.getByText("Runs commands as root.")).toBeOnTheScreen();
});

test("the summary stays when the detail fails, and a retry completes it", async () => {
  const { api, user } = await renderApp({ seed: (api) => (api.state.items = [buildItem()]) });
  api.failNext("GET /items/{id}");
  await user.press(await screen.findByRole("button", { name: /^Command injection/ }));
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  expect(screen.getByRole("heading", { name: /^Command injection/ })).toBeOnTheScreen();

  await user.press(retryButton);

  expect(await screen.findByText("Stated by CERT-EU")).toBeOnTheScreen();
});

test("a tag is shown by name and opens its search", async () => {
  const { user } = await renderItem({ tags: ["zero-day", "supply-chain"] });

  await user.press(await screen.findByRole("button", { name: "Supply chain" }));

  expect(await screen.findByRole("button", { name: "Remove Supply chain" })).toBeOnTheScreen();
});

test.each(["Read the original", "Open in browser"])("%s opens the item's link", async (name) => {
  const { user, services } = await renderItem({ url: "https://example.com/article" });

  await user.press(await screen.findByRole("button", { name }));

  expect(services.openLink).toHaveBeenCalledWith("https://example.com/article");
});

test("each source opens its own link", async () => {
  const sources = ["NCSC", "Cisco"].map((name) => ({
    id: name,
    name,
    url: `https://example.com/${name}`,
  }));
  const { user, services } = await renderItem({ sources });

  await user.press(await screen.findByRole("button", { name: "Read at Cisco" }));

  expect(services.openLink).toHaveBeenCalledWith("https://example.com/Cisco");
});

test("sharing sends the title and the share link", async () => {
  const { user, services, getPathname } = await renderItem({ title: "Flaw" });

  await user.press(await screen.findByRole("button", { name: "Share" }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `Flaw\nhttp://api.test/share${getPathname()}`,
  );
});

test("further CVEs load a page at a time on request", async () => {
  const { api, user } = await renderItem(MANY_CVES);
  expect(api.getRequests("GET /items/{id}/cves")).toHaveLength(0);

  await user.press(await screen.findByRole("button", { name: "Show more CVEs (12 left)" }));
  await user.press(await screen.findByRole("button", { name: "Show more CVEs (2 left)" }));

  expect(await screen.findByText("CVE-2027-1016")).toBeOnTheScreen();
  expect(countCveCards()).toBe(17);
  expect(screen.queryByText(/^Show more CVEs/)).toBeNull();
});

test("only the most severe CVE loads its trend automatically", async () => {
  const { api, user } = await renderItem({ cves: CVES.slice(0, 2), cveCount: 2 });
  const showTrendButton = await screen.findByRole("button", { name: "Show EPSS trend" });
  expect(api.getRequests("GET /cves/{id}/epss")).toHaveLength(1);

  await user.press(showTrendButton);

  expect(api.getRequests("GET /cves/{id}/epss")).toHaveLength(2);
});

test("a CVE's id opens its screen", async () => {
  const { user, getPathname } = await renderItem({ cves: CVES.slice(0, 1), cveCount: 1 });

  await user.press(await screen.findByRole("button", { name: "Open CVE-2027-1000" }));

  expect(getPathname()).toBe("/cves/CVE-2027-1000");
});

test("a framework match shows its control, its type and the words that caused it", async () => {
  await renderItem({ frameworkMatches: [PCI_MATCH] });

  expect(await screen.findByRole("button", { name: /^PCI DSS · 6.3.3/ })).toHaveTextContent(
    /Install security patches.*scope.*“card skimmer”/i,
  );
});

test("a reason that all framework matches share is stated once", async () => {
  await renderItem({ frameworkMatches: [PCI_MATCH, { ...PCI_MATCH, id: "sox", name: "SOX" }] });

  expect(await screen.findAllByText(/“card skimmer”/)).toHaveLength(1);
});

test.each([
  ["pro", "/frameworks/pci-dss"],
  ["free", "/paywall"],
] as const)("a framework match navigates a %s user to %s", async (tier, expectedPathname) => {
  const { user, getPathname } = await renderItem({ frameworkMatches: [PCI_MATCH] }, tier);

  await user.press(await screen.findByRole("button", { name: /^PCI DSS/ }));

  expect(getPathname()).toBe(expectedPathname);
});

test("a related item opens", async () => {
  const relatedItems = [buildItem({ id: "item-2", title: "Follow-up" })];
  const { user, getPathname } = await renderItem({ relatedItems });

  await user.press(await screen.findByRole("button", { name: /^Follow-up/ }));

  expect(getPathname()).toBe("/items/item-2");
});

test("an item that is hidden from the feed is marked as withdrawn", async () => {
  await renderItem({ isHidden: true });

  expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
});

test("a missing item navigates back to the feed", async () => {
  const { user, getPathname } = await renderApp({ route: "/items/missing" });

  await user.press(await screen.findByRole("button", { name: "Go to the feed" }));

  expect(getPathname()).toBe("/feed");
});
