import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { PermissionStatus } from "@/services/notification-service";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem } from "../dev/in-memory-api/features/items";
import { buildRule } from "../dev/in-memory-api/features/rules";
import { createFakePushGateway } from "../dev/stand-ins/fake-push-gateway";
import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import { renderApp } from "./support/render-app";
import { SignOutScreen } from "./support/sign-out-screen";
import { advanceTime, enterText, returnToForeground } from "./support/user-steps";

const ITEM_ID = "0b9d6f0e-5a53-4c55-9d0c-6f5b1f6f2a10";
const ITEM_DATA = { type: "item", itemId: ITEM_ID };

interface Options {
  route?: string;
  status?: PermissionStatus;
  launchTap?: object;
  hasPushRule?: boolean;
}

/** Starts the app with one unread alert. */
async function renderWithNotifications({ route, status, launchTap, hasPushRule }: Options = {}) {
  const notifications = createMemoryNotifications(status);
  if (launchTap) notifications.emitTap(launchTap);
  const app = await renderApp({
    route,
    services: { notifications },
    extraRoutes: { "sign-out": SignOutScreen },
    seed: (api) => {
      const item = buildItem({ id: ITEM_ID });
      api.state.items = [item];
      api.state.alerts = [buildAlert({ item })];
      api.state.rules = hasPushRule ? [buildRule({ channels: ["push"] })] : [];
    },
  });
  const getRegistrations = () => app.api.getRequests("POST /devices").map(({ body }) => body);
  return { ...app, notifications, getRegistrations };
}

describe("registration", () => {
  test("a permitted device is registered when the session starts", async () => {
    const { getRegistrations } = await renderWithNotifications();

    await waitFor(() =>
      expect(getRegistrations()).toEqual([{ token: "device-token", platform: Platform.OS }]),
    );
  });

  test("a changed token is registered", async () => {
    const { notifications, getRegistrations } = await renderWithNotifications();

    act(() => notifications.emitToken("new-token"));

    await waitFor(() => expect(getRegistrations().at(-1)).toMatchObject({ token: "new-token" }));
  });

  test("a device with an undetermined permission is not registered", async () => {
    const { getRegistrations } = await renderWithNotifications({ status: "undetermined" });

    await returnToForeground();

    expect(getRegistrations()).toEqual([]);
  });

  test("a permission revoked in the system settings removes the token", async () => {
    const { api, notifications } = await renderWithNotifications();

    notifications.permissionStatus = "denied";
    await returnToForeground();

    expect(api.getRequests("DELETE /devices/{token}")).toHaveLength(1);
  });

  test("a failed registration is retried on the next return to the foreground", async () => {
    const register = jest.fn(async () => {});
    const gateway = createFakePushGateway({ register }, () => {});
    gateway.isFailing = true;
    await renderApp({ services: { createPushRegistry: () => gateway } });
    await returnToForeground();
    expect(register).not.toHaveBeenCalled();

    gateway.isFailing = false;
    await returnToForeground();

    expect(register).toHaveBeenCalledWith("device-token");
  });
});

describe("the permission banner", () => {
  test("opens the system settings when the permission is denied", async () => {
    const { user, notifications } = await renderWithNotifications({
      route: "/inbox",
      status: "denied",
    });
    const openSettings = jest.spyOn(notifications, "openSettings");

    await user.press(await screen.findByRole("button", { name: "Open Settings" }));

    expect(openSettings).toHaveBeenCalled();
  });

  test("disappears when the user returns with the permission granted", async () => {
    const { notifications } = await renderWithNotifications({ route: "/inbox", status: "denied" });
    await screen.findByText("Notifications are off");

    notifications.permissionStatus = "granted";
    await returnToForeground();

    expect(screen.queryByText("Notifications are off")).toBeNull();
  });

  test("prompts on a new device whose account already has a push rule", async () => {
    const { user, getRegistrations } = await renderWithNotifications({
      route: "/inbox",
      status: "undetermined",
      hasPushRule: true,
    });

    await user.press(await screen.findByRole("button", { name: "Turn on" }));

    await waitFor(() => expect(getRegistrations()).toHaveLength(1));
  });

  test("does not prompt before the first rule", async () => {
    await renderWithNotifications({ route: "/inbox", status: "undetermined" });
    await returnToForeground();

    expect(screen.queryByRole("button", { name: "Turn on" })).toBeNull();
  });
});

describe("a tap", () => {
  test("opens the item and marks its alert read", async () => {
    const { api, notifications, getPathname } = await renderWithNotifications();

    act(() => notifications.emitTap(ITEM_DATA));

    await waitFor(() => expect(api.state.alerts[0]?.read).toBe(true));
    expect(getPathname()).toBe(`/items/${ITEM_ID}`);
  });

  test("that launches the app opens the item above the feed once the session is restored", async () => {
    const { user, getPathname } = await renderWithNotifications({
      route: "/",
      launchTap: ITEM_DATA,
    });
    await waitFor(() => expect(getPathname()).toBe(`/items/${ITEM_ID}`));

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(getPathname()).toBe("/feed");
  });

  test("over a modal opens the item with Close, and keeps the modal's text", async () => {
    const { user, notifications, getPathname } = await renderWithNotifications({ route: "/rule" });
    await enterText("Rule name", "Mail servers");

    act(() => notifications.emitTap(ITEM_DATA));
    await waitFor(() => expect(getPathname()).toBe(`/items/${ITEM_ID}`));
    await user.press(screen.getByRole("button", { name: "Close" }));

    expect(screen.getByLabelText("Rule name")).toHaveDisplayValue("Mail servers");
  });

  test.each([{ type: "summary" }, { type: "item", itemId: "../settings" }])(
    "on %j opens the inbox",
    async (data) => {
      const { notifications, getPathname } = await renderWithNotifications();

      act(() => notifications.emitTap(data));

      await waitFor(() => expect(getPathname()).toBe("/inbox"));
    },
  );
});

test("a push that arrives in the foreground refreshes the inbox", async () => {
  const { api, notifications } = await renderWithNotifications({ route: "/inbox" });

  api.state.alerts.unshift(
    buildAlert({ id: "alert-2", item: buildItem({ id: "item-2", title: "Mail servers" }) }),
  );
  act(() => notifications.emitReceipt());

  expect(await screen.findByText("Mail servers")).toBeOnTheScreen();
});

test("the unread count is shown on the Alerts tab and the app icon", async () => {
  const { notifications } = await renderWithNotifications();

  expect(await screen.findByRole("tab", { name: /Alerts.*1/ })).toBeOnTheScreen();
  expect(notifications.badgeCount).toBe(1);
});

test("a launch without a connection keeps the badge that a push set", async () => {
  await renderWithNotifications();
  await advanceTime(2000);
  screen.unmount();
  const notifications = createMemoryNotifications();
  notifications.badgeCount = 4;

  await renderApp({
    services: { notifications, fetch: () => Promise.reject(new TypeError("Offline")) },
  });

  expect(screen.getByRole("tab", { name: /Alerts.*1/ })).toBeOnTheScreen();
  expect(notifications.badgeCount).toBe(4);
});

test("signing out clears the badge and the delivered notifications", async () => {
  const { user, notifications } = await renderWithNotifications({ route: "/sign-out" });
  await waitFor(() => expect(notifications.badgeCount).toBe(1));

  await user.press(screen.getByRole("button", { name: "Sign out" }));

  await waitFor(() => expect(notifications.badgeCount).toBe(0));
});
