import { screen } from "@testing-library/react-native";

import type { Fetch } from "@/lib/api/send-request";

import { buildCve } from "../dev/in-memory-api/features/cves";
import { buildOfflineItem } from "../dev/in-memory-api/features/items";
import { createInMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { renderApp } from "./support/render-app";
import { advanceTime, setOnline } from "./support/user-steps";

const OFFLINE_TITLE = "You're offline";
const STALE_TITLE = "This may be out of date";

const STORED_ITEMS = [
  buildOfflineItem({
    id: "gateway",
    title: "Gateway flaw",
    cveIds: ["CVE-2027-1000", "CVE-2027-1006"],
    cves: [buildCve({ id: "CVE-2027-1000" })],
  }),
  buildOfflineItem({ id: "record", title: "Critical record", feedViews: ["latest", "all_cves"] }),
];

const waitUntilAborted: Fetch = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal?.addEventListener("abort", reject));

const respondWithError: Fetch = async () => new Response("{}", { status: 500 });

const respondWithLoginPage: Fetch = async () => new Response("<html>Log in to Wi-Fi</html>");

beforeEach(() => runAndCloseApp({ seed: (api) => void (api.state.offlineItems = STORED_ITEMS) }));

describe.each([
  ["a hanging server", waitUntilAborted],
  ["a 500", respondWithError],
  ["a login page", respondWithLoginPage],
])("against %s", (_name, fetch) => {
  test("the feed shows the stored items immediately", async () => {
    await renderApp({ services: { fetch } });

    expect(screen.getByText("Gateway flaw")).toBeOnTheScreen();
  });

  test("search falls back to the stored items after a second", async () => {
    await renderApp({ route: "/search?q=gateway", services: { fetch } });

    await advanceTime(1100);

    expect(screen.getByText("Gateway flaw")).toBeOnTheScreen();
  });
});

test("a login page sets the offline state", async () => {
  await renderApp({ services: { fetch: respondWithLoginPage } });

  expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test("a timeout is reported above the stored items", async () => {
  await renderApp({ services: { fetch: waitUntilAborted } });

  await advanceTime(8100);
  await advanceTime(1100);

  expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();
});

test("a health request that times out sets the offline state", async () => {
  await renderApp({ services: { fetch: waitUntilAborted } });

  await advanceTime(16_100);

  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test("a reconnection does not report failures that occurred while offline", async () => {
  const { api } = await startOffline();
  await screen.findByText(OFFLINE_TITLE);
  api.setHandler("GET /items", () => new Promise(() => {}));

  api.setOffline(false);
  await setOnline(true);

  expect(screen.queryByText(STALE_TITLE)).toBeNull();
});

test("a background request that keeps timing out shows no banner", async () => {
  const api = createInMemoryApi();
  const fetch: Fetch = (url, init) =>
    (url.endsWith("/items/offline") ? waitUntilAborted : api.fetch)(url, init);
  await renderApp({ services: { fetch } });

  for (let second = 0; second < 25; second += 1) {
    await advanceTime(1000);
    expect(screen.queryByText(new RegExp(`${OFFLINE_TITLE}|${STALE_TITLE}`))).toBeNull();
  }
});

test("the stored items end with a notice that more items exist", async () => {
  await startOffline();

  expect(
    await screen.findByText("The rest of this list loads when you're back online."),
  ).toBeOnTheScreen();
});

describe("the CVE screen offline", () => {
  test("has the banner", async () => {
    await startOffline("/cves/CVE-2027-1000");

    expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test.each(["CVE-2027-1000", "CVE-2027-1006"])(
    "lists the items that reference %s",
    async (cveId) => {
      await startOffline(`/cves/${cveId}`);

      expect(await screen.findByText("Gateway flaw")).toBeOnTheScreen();
      expect(screen.queryByText("Critical record")).toBeNull();
    },
  );
});

test("All CVEs shows a notice about its stored records while offline", async () => {
  const { user } = await startOffline();

  await user.press(screen.getByRole("button", { name: "Views" }));
  await user.press(await screen.findByText("All CVEs"));

  expect(await screen.findByText("Not every CVE is here")).toBeOnTheScreen();
  expect(screen.getByText("Critical record")).toBeOnTheScreen();
});
