import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { buildCve } from "../dev/in-memory-api/features/cves";
import { buildItem, buildOfflineItem } from "../dev/in-memory-api/features/items";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { renderApp } from "./support/render-app";
import { advanceTime } from "./support/user-steps";

const BANNER_TITLE = "You're offline";

const STORED_ITEMS = [
  buildOfflineItem({
    id: "gateway",
    title: "Gateway flaw",
    severity: "critical",
    cveIds: ["CVE-2027-1000"],
    cves: [buildCve({ id: "CVE-2027-1000" })],
    cveCount: 1,
  }),
  buildOfflineItem({ id: "printer", title: "Printer flaw", severity: "low" }),
];

beforeEach(() =>
  runAndCloseApp({ tier: "pro", seed: (api) => void (api.state.offlineItems = STORED_ITEMS) }),
);

test("a cold start with no network shows the stored items under the banner", async () => {
  await startOffline();

  expect(await screen.findByText("Gateway flaw")).toBeOnTheScreen();
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

test("a cold start with no network keeps the account", async () => {
  await startOffline("/settings");

  expect(await screen.findByText("analyst@example.com")).toBeOnTheScreen();
});

test("a stored item opens with its CVE", async () => {
  await startOffline("/items/gateway");

  expect(await screen.findByText("CVE-2027-1000")).toBeOnTheScreen();
});

test("the severity chips filter the stored items", async () => {
  const { user } = await startOffline();

  await user.press(await screen.findByRole("checkbox", { name: "Low" }));

  expect(await screen.findByText("Printer flaw")).toBeOnTheScreen();
  expect(screen.queryByText("Gateway flaw")).toBeNull();
});

test("search runs on the stored items", async () => {
  await startOffline("/search?q=print");

  expect(await screen.findByText("Printer flaw")).toBeOnTheScreen();
  expect(screen.queryByText("Gateway flaw")).toBeNull();
});

test("the feed reloads automatically when the server is reachable again", async () => {
  const { api } = await startOffline();
  api.state.items = [buildItem({ title: "Published meanwhile" })];

  api.setOffline(false);
  await advanceTime(5000);

  expect(await screen.findByText("Published meanwhile")).toBeOnTheScreen();
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test("a second start requests only the missing items", async () => {
  const { api } = await renderApp();

  expect(api.getRequests("POST /items/offline")[0]?.body).toEqual({
    storedVersions: ["gateway", "printer"],
  });
});

test("a corrupt cache is discarded and the session stays", async () => {
  // The persister reports the discarded cache on the console.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.setItem(key, '{"cut');

  const { getPathname } = await startOffline();

  expect(
    await screen.findByText("Sevline can't be reached. Check your connection."),
  ).toBeOnTheScreen();
  expect(getPathname()).toBe("/feed");
});

test("a cache of another version is not shown", async () => {
  const storedClient = JSON.parse((await AsyncStorage.getItem("sevline.queries"))!);
  await AsyncStorage.setItem("sevline.queries", JSON.stringify({ ...storedClient, buster: "0" }));

  await startOffline("/settings");

  expect(screen.queryByText("analyst@example.com")).toBeNull();
});

test("the end of a session removes its data from the phone", async () => {
  await renderApp({
    seed: (api) => {
      api.failNext("GET /me", { status: 401, code: "unauthenticated", detail: "Sign in again." });
      api.failNext("POST /auth/refresh", {
        status: 401,
        code: "unauthenticated",
        detail: "Sign in again.",
      });
    },
  });
  await advanceTime(2000);

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).not.toMatch(/Gateway flaw|analyst@example.com/);
});
