import { screen } from "@testing-library/react-native";

import { SAMPLE_TOKENS } from "../dev/in-memory-api/features/session";
import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import { renderApp, renderScreen, type RenderAppOptions } from "./support/render-app";
import { SignOutScreen } from "./support/sign-out-screen";
import { advanceTime, pressButton } from "./support/user-steps";

const SIGN_OUT_REQUEST = { body: { refreshToken: SAMPLE_TOKENS.refreshToken } };

async function signOutOffline(options?: RenderAppOptions) {
  const app = await renderScreen(SignOutScreen, options);
  app.api.setOffline(true);
  await pressButton("Sign out");
  return app;
}

test("signing out revokes the refresh token", async () => {
  const { api } = await renderScreen(SignOutScreen);

  await pressButton("Sign out");

  expect(api.getRequests("POST /auth/signout")).toMatchObject([SIGN_OUT_REQUEST]);
});

test("signing out does not wait for a slow server", async () => {
  const { api, getPathname } = await renderScreen(SignOutScreen);
  api.setHandler("POST /auth/signout", () => new Promise(() => {}));

  await pressButton("Sign out");

  expect(getPathname()).toBe("/welcome");
});

test("signing out shows no reason", async () => {
  await renderScreen(SignOutScreen);

  await pressButton("Sign out");

  expect(screen.queryByText("You were signed out")).toBeNull();
});

test("a sign-out that the server failed is repeated", async () => {
  const { api } = await renderScreen(SignOutScreen);
  api.failNext("POST /auth/signout");
  await pressButton("Sign out");

  await advanceTime(20_000);

  expect(api.getRequests("POST /auth/signout")).toHaveLength(2);
});

test("a finished sign-out is not repeated", async () => {
  const { api } = await renderScreen(SignOutScreen);
  await pressButton("Sign out");

  await advanceTime(20_000);

  expect(api.getRequests("POST /auth/signout")).toHaveLength(1);
});

describe("signing out while offline", () => {
  test("removes the tokens", async () => {
    const { services } = await signOutOffline();

    expect(await services.tokenStore.loadTokens()).toBeNull();
  });

  test("unregisters the device from pushes", async () => {
    const notifications = createMemoryNotifications();
    await notifications.getDeviceToken();

    await signOutOffline({ services: { notifications } });

    expect(notifications.isRegistered).toBe(false);
  });

  test("deletes the exported files, even if the device cannot unregister", async () => {
    const notifications = createMemoryNotifications();
    notifications.unregisterDevice = () => Promise.reject(new Error("SERVICE_NOT_AVAILABLE"));

    const { services } = await signOutOffline({ services: { notifications } });

    expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
  });

  test("is sent when the connection returns", async () => {
    const { api } = await signOutOffline();

    api.setOffline(false);
    await advanceTime(6000);

    expect(api.getRequests("POST /auth/signout")).toMatchObject([SIGN_OUT_REQUEST]);
  });

  test("is sent after a restart", async () => {
    const { tokenStore } = (await signOutOffline()).services;
    screen.unmount();

    const { api } = await renderApp({ route: "/", services: { tokenStore } });

    expect(api.getRequests("POST /auth/signout")[0]).toMatchObject(SIGN_OUT_REQUEST);
  });
});
