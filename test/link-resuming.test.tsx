import { act, screen } from "@testing-library/react-native";

import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import { renderApp } from "./support/render-app";
import { advanceTime, enterText, pressButton, pressDialogButton } from "./support/user-steps";

const UNAUTHORIZED = { status: 401, code: "unauthenticated", detail: "Sign in again." };

async function signInFromWelcome() {
  await pressButton("Sign in");
  await enterText("Email", "analyst@example.com");
  await enterText("Password", "correct horse");
  await pressButton("Sign in");
  await advanceTime();
}

const Linking = jest.requireMock("expo-linking");

afterEach(() => jest.restoreAllMocks());

function launchByLink(route: string) {
  jest.spyOn(Linking, "getLinkingURL").mockReturnValue(`sevline:/${route}`);
  return renderApp({ route, isSignedIn: false });
}

test.each(["/share/items/item-1", "/share/cves/CVE-2027-10001", "/inbox"])(
  "a launch by the link %s continues after the sign-in",
  async (route) => {
    const { getPathname } = await launchByLink(route);

    await signInFromWelcome();

    expect(getPathname()).toBe(route);
  },
);

test("a link continues before the product picker is offered", async () => {
  const { api, getPathname } = await launchByLink("/inbox");
  api.state.me.hasSeenProductPicker = false;

  await signInFromWelcome();
  expect(getPathname()).toBe("/inbox");
  await pressButton("Back");

  expect(getPathname()).toBe("/add-products");
});

test.each(["sevline:///", "sevline://sign-in", "exp+sevline://expo-development-client/?url=a"])(
  "a launch by %s ends on the feed",
  async (url) => {
    jest.spyOn(Linking, "getLinkingURL").mockReturnValue(url);
    const { getPathname } = await renderApp({ route: "/", isSignedIn: false });

    await signInFromWelcome();

    expect(getPathname()).toBe("/feed");
  },
);

test("a link keeps its query", async () => {
  await launchByLink("/search?q=vpn");

  await signInFromWelcome();

  expect(screen.getByDisplayValue("vpn")).toBeOnTheScreen();
});

test.each(["https://sevline.example/share/items/item-1", "sevline://share/items/item-1"])(
  "%s, opened on the welcome screen, continues after the sign-in",
  async (url) => {
    const addListener = jest.spyOn(Linking, "addEventListener");
    const { getPathname } = await renderApp({ route: "/", isSignedIn: false });
    for (const [, listener] of addListener.mock.calls) {
      await act(async () => (listener as (event: object) => void)({ url }));
    }

    await signInFromWelcome();

    expect(getPathname()).toBe("/share/items/item-1");
  },
);

test("a push that was tapped while signed out opens after the sign-in", async () => {
  const itemId = "0b9d6f0e-5a53-4c55-9d0c-6f5b1f6f2a10";
  const notifications = createMemoryNotifications();
  const { getPathname } = await renderApp({
    route: "/",
    isSignedIn: false,
    services: { notifications },
  });
  notifications.emitTap({ type: "item", itemId });

  await signInFromWelcome();

  expect(getPathname()).toBe(`/items/${itemId}`);
});

test("a link opened with an expired session continues after the sign-in", async () => {
  const { getPathname } = await renderApp({
    route: "/share/items/item-1",
    seed(api) {
      api.failNext("GET /items/{id}", UNAUTHORIZED);
      api.failNext("POST /auth/refresh", UNAUTHORIZED);
    },
  });

  await signInFromWelcome();

  expect(getPathname()).toBe("/share/items/item-1");
});

test("a link is resumed only once", async () => {
  const { getPathname } = await launchByLink("/settings");
  await signInFromWelcome();
  await pressButton("Sign out");
  await pressDialogButton("Sign out");

  await signInFromWelcome();

  expect(getPathname()).toBe("/feed");
});
