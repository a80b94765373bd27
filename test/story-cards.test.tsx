import { screen } from "@testing-library/react-native";

import type { ItemDetail, ItemSummary } from "@/lib/api/types";

import { buildItem } from "../dev/in-memory-api/features/items";
import { buildLeadItem } from "../dev/in-memory-api/features/stories";
import { getTimeMinutesAgo } from "./support/feed-steps";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";
import { pressButton } from "./support/user-steps";

const LEAD = { id: "lead", storyId: "story", title: "Gateway under attack" };

const RECORD_GROUP = buildLeadItem(
  { id: "lead", kind: "cve_record", title: "Tidemarq: path traversal" },
  {
    isRecordGroup: true,
    itemCount: 12,
    cveCount: 12,
    criticalCveCount: 3,
    products: [{ id: "tidemarq", name: "Tidemarq File Transfer" }],
  },
);

function renderStory(lead: ItemDetail, coverage: ItemSummary[] = [], route = "/feed") {
  return renderApp({
    route,
    seed: (api) => {
      api.state.items = [lead];
      api.state.coverage = { [lead.id]: coverage };
    },
  });
}

function buildReports(count: number): ItemSummary[] {
  return Array.from({ length: count }, (_, index) =>
    buildItem({ id: `report-${index}`, title: `Report ${index}` }),
  );
}

describe("a story's card", () => {
  test("counts a publisher with several feeds once", async () => {
    const sources = [
      { id: "cisa-alerts", name: "CISA" },
      { id: "cisa-advisories", name: "CISA" },
      { id: "the-record", name: "The Record" },
      { id: "cccs", name: "CCCS Canada" },
    ];

    await renderStory(buildLeadItem(LEAD, { sources, itemCount: 4 }));

    expect(await findButton(/CISA and 2 more/)).toBeOnTheScreen();
  });

  test("shows the KEV listing and the score of another of its items", async () => {
    await renderStory(buildLeadItem(LEAD, { kev: true, cvssScore: 9.8 }));

    expect(await findButton(/known exploited.*CVSS 9\.8/)).toBeOnTheScreen();
  });

  test("has the age of its newest item", async () => {
    const lead = { ...LEAD, publishedAt: getTimeMinutesAgo(600) };

    await renderStory(buildLeadItem(lead, { updatedAt: getTimeMinutesAgo(19) }));

    expect(await findButton(/19m ago/)).toBeOnTheScreen();
  });

  test("is the item's own card in an ungrouped view", async () => {
    await renderStory(RECORD_GROUP, [], "/feed?view=all_cves");

    expect(await findButton(/^Tidemarq: path traversal/)).toBeOnTheScreen();
  });
});

describe("a product's records of one day", () => {
  test("have the number of CVEs in their byline", async () => {
    await renderStory(RECORD_GROUP);

    expect(await screen.findByText(/· 12 CVEs ·/)).toBeOnTheScreen();
  });

  test("are one card that counts them", async () => {
    await renderStory(RECORD_GROUP);

    expect(await findButton(/^Tidemarq File Transfer: 12 flaws, 3 Critical/)).toBeOnTheScreen();
  });

  test("open as a list that starts with the lead record", async () => {
    await renderStory(RECORD_GROUP, buildReports(1));

    await pressButton(/^Tidemarq File Transfer: 12 flaws/);

    expect(screen.getAllByText(/^(Tidemarq: path|Report)/)).toEqual([
      screen.getByText("Tidemarq: path traversal"),
      screen.getByText("Report 0"),
    ]);
  });

  test("show a notice when only the lead record has loaded", async () => {
    const { api } = await renderStory(RECORD_GROUP, buildReports(1));
    api.failNext("GET /items/{id}/coverage");

    await pressButton(/^Tidemarq File Transfer: 12 flaws/);

    expect(screen.getByText("The rest didn't load")).toBeOnTheScreen();
  });
});

describe("item detail", () => {
  test("opens another item of the story", async () => {
    const { getPathname } = await renderStory(buildLeadItem(LEAD), buildReports(1), "/items/lead");

    await pressButton(/^Report 0/);

    expect(getPathname()).toBe("/items/report-0");
  });

  test("links to the full coverage when the section is truncated", async () => {
    await renderStory(buildLeadItem(LEAD, { itemCount: 6 }), buildReports(5), "/items/lead");
    expect(screen.queryByText("Report 4")).toBeNull();

    await pressButton("See all coverage");

    expect(screen.getByText("Report 4")).toBeOnTheScreen();
  });

  test("requests no coverage of a story of one item", async () => {
    const { api } = await renderStory(buildLeadItem(LEAD, { itemCount: 1 }), [], "/items/lead");

    await screen.findByText(LEAD.title);

    expect(api.getRequests("GET /items/{id}/coverage")).toEqual([]);
  });

  test("repeats a failed request for the coverage", async () => {
    const { api } = await renderStory(buildLeadItem(LEAD), buildReports(1));
    api.failNext("GET /items/{id}/coverage");
    await pressButton(/^Gateway under attack/);

    await pressButton(/^Try again/);

    expect(screen.getByText("Report 0")).toBeOnTheScreen();
  });
});

test("the coverage of an unknown item shows that the story is unavailable", async () => {
  await renderApp({ route: "/coverage/missing" });

  expect(await screen.findByText("This story isn't available")).toBeOnTheScreen();
});

describe("offline, a stored KEV listing of an article's story", () => {
  beforeEach(() => {
    const listing = buildLeadItem({
      id: "listing",
      storyId: "story",
      kind: "kev_listing",
      title: "Gateway listing",
      feedViews: ["latest", "exploited"],
    });
    const items = [listing, buildLeadItem(LEAD)].map((item) => ({ ...item, version: item.id }));
    return runAndCloseApp({ seed: (api) => void (api.state.offlineItems = items) });
  });

  test("adds no second card in Latest", async () => {
    await startOffline();

    expect(await screen.findByText(LEAD.title)).toBeOnTheScreen();
    expect(screen.queryByText("Gateway listing")).toBeNull();
  });

  test("has its own card in Exploited", async () => {
    await startOffline("/feed?view=exploited");

    expect(await findButton(/^Gateway listing.*CERT-EU, /)).toBeOnTheScreen();
  });
});
