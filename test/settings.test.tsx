import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestReview, storeUrl } from "expo-store-review";
import { Platform } from "react-native";

import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import { renderApp } from "./support/render-app";
import { findButton, findDialog } from "./support/screen-queries";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "UTC" }] }));
jest.mock("expo-store-review", () => ({
  storeUrl: jest.fn(),
  isAvailableAsync: async () => true,
  requestReview: jest.fn(),
}));

function getPushSwitch() {
  return screen.getByLabelText("Push notifications");
}

describe("settings", () => {
  test("Upgrade opens the paywall", async () => {
    const app = await renderApp({ route: "/settings" });

    await app.user.press(await findButton("Upgrade"));

    expect(app.getPathname()).toBe("/paywall");
  });

  test("the push switch changes before the server responds", async () => {
    const { api } = await renderApp({ route: "/settings" });
    api.setHandler("PATCH /me", () => new Promise(() => {}));

    await act(async () => fireEvent(getPushSwitch(), "valueChange", false));

    await waitFor(() => expect(getPushSwitch()).not.toBeChecked());
  });

  test("the push switch rolls back when the save fails", async () => {
    const { api } = await renderApp({ route: "/settings" });
    api.failNext("PATCH /me");

    await act(async () => fireEvent(getPushSwitch(), "valueChange", false));

    expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
    await waitFor(() => expect(getPushSwitch()).toBeChecked());
  });

  test("the permission row shows the system prompt while the permission is undetermined", async () => {
    const notifications = createMemoryNotifications("undetermined");
    const app = await renderApp({ route: "/settings", services: { notifications } });

    await app.user.press(await findButton(/^Permission.*Allow$/));

    expect(await screen.findByText("Allowed")).toBeOnTheScreen();
  });

  test("a denied permission navigates to the system's settings", async () => {
    const notifications = { ...createMemoryNotifications("denied"), openSettings: jest.fn() };
    const app = await renderApp({ route: "/settings", services: { notifications } });

    await app.user.press(await findButton(/^Permission.*Blocked$/));

    expect(notifications.openSettings).toHaveBeenCalledTimes(1);
  });

  test("a test notification can be sent", async () => {
    const app = await renderApp({ route: "/settings" });
    app.api.setHandler("POST /devices/test", () => ({ status: "sent", reason: null }));

    await app.user.press(await findButton("Send a test notification"));

    expect(await screen.findByText("Test notification sent")).toBeOnTheScreen();
  });

  test("a time zone found by one of its cities is saved", async () => {
    const app = await renderApp({ route: "/settings" });

    await app.user.press(await findButton("Time zone, UTC"));
    await app.user.paste(screen.getByPlaceholderText("City or country"), "mumbai");
    await app.user.press(await screen.findByRole("checkbox", { name: /^Kolkata/ }));

    await waitFor(() => expect(app.api.state.me.timezone).toBe("Asia/Kolkata"));
  });

  test("the chosen appearance is applied", async () => {
    const app = await renderApp({ route: "/settings" });

    await app.user.press(await findButton(/^Appearance/));
    await app.user.press((await findDialog()).getByText("Dark"));

    await waitFor(() => expect(app.services.setNativeColorScheme).toHaveBeenCalledWith("dark"));
  });

  test("signing out works when the account did not load", async () => {
    const app = await renderApp({ route: "/settings", seed: (api) => api.setOffline(true) });

    await app.user.press(await findButton("Sign out"));
    await app.user.press((await findDialog()).getByText("Sign out"));

    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
  });
});

test("changing the password sends the current and the new one", async () => {
  const app = await renderApp({ route: "/settings" });
  await app.user.press(await findButton("Change password"));

  await app.user.paste(screen.getByLabelText("Current password"), "old password");
  await app.user.paste(screen.getByLabelText("New password"), "new password");
  await app.user.press(await findButton("Save new password"));

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  expect(app.api.getRequests("POST /me/password")[0]?.body).toEqual({
    password: "old password",
    newPassword: "new password",
  });
});

describe("account deletion", () => {
  async function renderConfirmation() {
    const app = await renderApp({ route: "/settings/delete-account" });
    await app.user.paste(screen.getByLabelText("Your password"), "correct horse");
    await app.user.press(await findButton("Delete my account"));
    return app;
  }

  test("a confirmed deletion ends the session", async () => {
    const app = await renderConfirmation();

    await app.user.press((await findDialog()).getByText("Delete"));

    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
    expect(app.api.getRequests("POST /me/delete")).toHaveLength(1);
  });

  test("a cancelled deletion sends nothing", async () => {
    const app = await renderConfirmation();

    await app.user.press((await findDialog()).getByText("Cancel"));

    expect(app.api.getRequests("POST /me/delete")).toEqual([]);
  });

  test("a wrong password is shown on its field", async () => {
    const app = await renderConfirmation();
    const fieldErrors = { password: "Not right." };
    app.api.failNext("POST /me/delete", {
      status: 400,
      code: "invalid_request",
      detail: "",
      fieldErrors,
    });

    await app.user.press((await findDialog()).getByText("Delete"));

    expect(await screen.findByHintText("Not right.")).toBeOnTheScreen();
  });
});

describe("about", () => {
  test.each([
    /The MITRE Corporation\. CVE Usage: .* any such copy\.$/,
    /Rapid7, Inc\. All rights reserved/,
  ])("the notice %s is shown", async (notice) => {
    await renderApp({ route: "/settings/about" });

    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  test("NVD's notice is shown verbatim", async () => {
    await renderApp({ route: "/settings/about" });

    expect(
      screen.getByText(
        "This product uses the NVD API but is not endorsed or certified by the NVD.",
      ),
    ).toBeOnTheScreen();
  });

  test("rating opens the review page of the store listing", async () => {
    jest.mocked(storeUrl).mockReturnValue("https://store.example.com/app?id=1");
    const app = await renderApp({ route: "/settings/about" });

    await app.user.press(await findButton("Rate Sevline"));

    const parameter = Platform.OS === "ios" ? "action=write-review" : "showAllReviews=true";
    expect(app.services.openLink).toHaveBeenCalledWith(
      `https://store.example.com/app?id=1&${parameter}`,
    );
  });

  test("rating uses the system prompt in a build without a listing", async () => {
    jest.mocked(storeUrl).mockReturnValue(null);
    const app = await renderApp({ route: "/settings/about" });

    await app.user.press(await findButton("Rate Sevline"));

    expect(requestReview).toHaveBeenCalledTimes(1);
  });

  test("a Pro user's support mail is marked as priority", async () => {
    const app = await renderApp({ route: "/settings/about", tier: "pro" });

    await app.user.press(await findButton(/^Contact priority support/));

    expect(app.services.openLink).toHaveBeenCalledWith(
      "mailto:support@example.com?subject=%5BPriority%5D%20Sevline%20support",
    );
  });
});
