import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { NetworkError } from "@/lib/api/errors";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem, buildOfflineItem } from "../dev/in-memory-api/features/items";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { storeReleasedCache } from "./support/released-cache";

async function listStoredVersions() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) => /^sevline\.offlineItem\.1\.(.+)/.exec(key)?.[1] ?? []).sort();
}

/** Serves one item per response, and fails with a network error after `batchCount` responses. */
function serveBatches(api: InMemoryApi, versions: string[], batchCount = Infinity) {
  const items = versions.map((version) => buildOfflineItem({ id: version[0], version }));
  api.setHandler("POST /items/offline", ({ body }) => {
    if (api.getRequests("POST /items/offline").length > batchCount) {
      throw new NetworkError("unreachable");
    }
    const missingItems = items.filter((item) => !body.storedVersions.includes(item.version));
    return { versions, items: missingItems.slice(0, 1) };
  });
}

describe("the download of the newest items", () => {
  test("keeps the batches that arrived before a connection failure", async () => {
    await runAndCloseApp({ seed: (api) => serveBatches(api, ["a1", "b1", "c1", "d1"], 3) });

    expect(await listStoredVersions()).toEqual(["a1", "b1", "c1"]);
  });

  test("keeps an outdated item until its replacement has arrived", async () => {
    await runAndCloseApp({ seed: (api) => serveBatches(api, ["a1", "b1"]) });

    await runAndCloseApp({ seed: (api) => serveBatches(api, ["a2", "b2"], 1) });

    expect(await listStoredVersions()).toEqual(["a2", "b1"]);
  });

  test("removes the items that are no longer among the newest", async () => {
    await runAndCloseApp({ seed: (api) => serveBatches(api, ["a1", "b1"]) });

    await runAndCloseApp({ seed: (api) => serveBatches(api, ["c1", "a1"]) });

    expect(await listStoredVersions()).toEqual(["a1", "c1"]);
  });
});

describe("an item that was opened", () => {
  const item = buildItem({ id: "older", title: "Older flaw", cveIds: ["CVE-2026-7000"] });

  beforeEach(() =>
    runAndCloseApp({ route: "/items/older", seed: (api) => void (api.state.items = [item]) }),
  );

  test.each(["/items/older", "/feed", "/search?q=older"])(
    "is shown at %s after an offline restart",
    async (route) => {
      await startOffline(route);

      expect(await screen.findByText("Older flaw")).toBeOnTheScreen();
    },
  );
});

describe("the inbox after an offline restart", () => {
  const alerts = [
    buildAlert({ id: "unread", item: buildItem({ id: "gateway", title: "Unread flaw" }) }),
    buildAlert({ id: "read", item: buildItem({ title: "Read flaw" }), read: true }),
  ];

  beforeEach(() => runAndCloseApp({ seed: (api) => void (api.state.alerts = alerts) }));

  test("lists its alerts, although it was never opened", async () => {
    await startOffline("/inbox");

    expect(await screen.findByText("Read flaw")).toBeOnTheScreen();
  });

  test("filters the unread alerts", async () => {
    const { user } = await startOffline("/inbox");

    await user.press(await screen.findByText("Unread (1)"));

    expect(await screen.findByText("Unread flaw")).toBeOnTheScreen();
    expect(screen.queryByText("Read flaw")).toBeNull();
  });
});

test.each([
  ["/feed", "Gateway flaw"],
  ["/items/gateway", "Analysis of the gateway flaw"],
  ["/cves/CVE-2027-1000", "A crafted request to the login page runs commands as root."],
  ["/alerts", "OpenSSL"],
  ["/settings", "analyst@example.com"],
  ["/compliance", "PCI DSS 4.0.1"],
  ["/sources", "BleepingComputer"],
])("the cache of version 1.0.0 fills %s offline", async (route, expectedText) => {
  await storeReleasedCache();

  await startOffline(route);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
