import { screen } from "@testing-library/react-native";
import { BackgroundNotificationTaskResult, setNotificationHandler } from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { openedItemStorage } from "@/lib/offline/item-storage";
import { createRuntime } from "@/runtime";
import { registerNotificationHandlers } from "@/services/device/notification-handlers";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem } from "../dev/in-memory-api/features/items";
import { SAMPLE_TOKENS } from "../dev/in-memory-api/features/session";
import { createInMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { renderApp } from "./support/render-app";
import { createTestServices } from "./support/test-services";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { NewData, NoData, Failed } = BackgroundNotificationTaskResult;
const PUSH = { notification: null, data: {} };

/** Starts the app as the system does for a push: without a screen, and with one unread alert. */
function launchInBackground({ itemId = "item-1", isSignedIn = true } = {}) {
  const api = createInMemoryApi();
  const item = buildItem({ id: itemId, title: "Gateway advisory" });
  api.state.items = [item];
  api.state.alerts = [buildAlert({ item })];
  const services = createTestServices(api, isSignedIn ? SAMPLE_TOKENS : null);
  services.fetch = (url, init) => api.fetch(url, init);
  registerNotificationHandlers(createRuntime(services));
  const [, runTask] = (defineTask as jest.Mock).mock.lastCall;
  return { api, services, runTask: (data: object = PUSH) => runTask({ data, error: null }) };
}

async function listStoredIds() {
  return (await openedItemStorage.loadItems()).map(({ id }) => id).toSorted();
}

beforeEach(() => jest.useFakeTimers());

test("a pushed item opens later without a connection", async () => {
  expect(await launchInBackground().runTask()).toBe(NewData);

  await renderApp({
    route: "/items/item-1",
    services: { fetch: () => Promise.reject(new TypeError("Network request failed")) },
  });

  expect(screen.getByText("Gateway advisory")).toBeOnTheScreen();
});

test("the items of earlier launches stay stored", async () => {
  await launchInBackground({ itemId: "item-1" }).runTask();

  await launchInBackground({ itemId: "item-2" }).runTask();

  expect(await listStoredIds()).toEqual(["item-1", "item-2"]);
});

test("a stored item is not downloaded again", async () => {
  const { api, runTask } = launchInBackground();
  await runTask();

  expect(await runTask()).toBe(NoData);
  expect(api.getRequests("GET /items/{id}")).toHaveLength(1);
});

test("the alert stays unread", async () => {
  const { api, runTask } = launchInBackground();

  await runTask();

  expect(api.state.alerts[0]?.read).toBe(false);
});

test("a server error is reported to the system", async () => {
  const { api, runTask } = launchInBackground();
  api.failNext("GET /alerts");

  expect(await runTask()).toBe(Failed);
});

test("nothing is stored after a sign-out during the download", async () => {
  const { api, services, runTask } = launchInBackground();
  const { fetch } = api;
  api.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.includes("/items/")) await services.tokenStore.clearTokens();
    return response;
  };

  await runTask();

  expect(await listStoredIds()).toEqual([]);
});

test.each([
  ["without a session", false, PUSH],
  ["for a tap", true, { actionIdentifier: "default", notification: {} }],
])("nothing is requested %s", async (_description, isSignedIn, payload) => {
  const { api, runTask } = launchInBackground({ isSignedIn });

  await runTask(payload);

  expect(api.getRequests("GET /alerts")).toEqual([]);
});

describe("a push that arrives after a sign-out", () => {
  test("is not shown in the foreground", async () => {
    launchInBackground({ isSignedIn: false });
    const [{ handleNotification }] = (setNotificationHandler as jest.Mock).mock.lastCall;

    expect(Object.values(await handleNotification())).toEqual([false, false, false, false]);
  });

  test("is removed in the background", async () => {
    const { services, runTask } = launchInBackground({ isSignedIn: false });
    jest.spyOn(services.notifications, "clearNotifications");

    await runTask();

    expect(services.notifications.clearNotifications).toHaveBeenCalled();
  });

  test("finishes the sign-out", async () => {
    const { api, services, runTask } = launchInBackground({ isSignedIn: false });
    await services.tokenStore.savePendingSignOuts(["refresh-token"]);

    await runTask();

    expect(api.getRequests("POST /auth/signout")).toMatchObject([
      { body: { refreshToken: "refresh-token" } },
    ]);
  });
});
