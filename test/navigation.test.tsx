import { screen, waitFor } from "@testing-library/react-native";
import { Stack } from "expo-router";

import { HeaderActions } from "@/components/navigation/header-actions";
import { SearchBar } from "@/components/navigation/search-bar";
import { Text } from "@/components/ui/text";
import { createDeviceServices } from "@/services/device/device-services";

import { renderApp, renderScreen } from "./support/render-app";

test("a stored session opens the feed", async () => {
  const { getPathname } = await renderApp({ route: "/" });

  expect(getPathname()).toBe("/feed");
});

test("a launch without a session opens the welcome screen", async () => {
  const { getPathname } = await renderApp({ route: "/", isSignedIn: false });

  expect(getPathname()).toBe("/welcome");
});

test("a route that no layout declares needs a session", async () => {
  const { getPathname } = await renderScreen(() => <Text>Private</Text>, { isSignedIn: false });

  expect(getPathname()).toBe("/welcome");
  expect(screen.queryByText("Private")).toBeNull();
});

test("a route in the auth group opens without a session", async () => {
  await renderApp({
    route: "/public",
    isSignedIn: false,
    extraRoutes: { "(auth)/public": () => <Text>Public</Text> },
  });

  expect(screen.getByText("Public")).toBeOnTheScreen();
});

test("pressing a tab opens it", async () => {
  const { user, getPathname } = await renderApp();

  await user.press(screen.getByRole("tab", { name: "Products" }));

  expect(getPathname()).toBe("/products");
});

test("closing a deep-linked modal returns to the feed", async () => {
  const { user, getPathname } = await renderApp({
    route: "/sheet",
    extraRoutes: { "(modals)/sheet": () => null },
  });

  await user.press(screen.getByRole("button", { name: "Close" }));

  await waitFor(() => expect(getPathname()).toBe("/feed"));
});

test("an unknown link shows the not-found screen", async () => {
  await renderApp({ route: "/no/such/route" });

  expect(screen.getByText("Nothing at this link")).toBeOnTheScreen();
});

test("a screen that throws offers a retry", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});

  await renderScreen(() => {
    throw new Error("Render failure.");
  });

  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("a header menu runs the chosen item", async () => {
  const onPress = jest.fn();
  const items = [{ label: "Exploited", isChecked: false, onPress }];
  const { user } = await renderScreen(() => (
    <HeaderActions right={[{ kind: "menu", label: "View", icon: "filter", items }]} />
  ));

  await user.press(screen.getByRole("button", { name: "View" }));
  await user.press(screen.getByRole("checkbox", { name: "Exploited" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("the device's tabs, toolbar and search bar render", async () => {
  const onPress = jest.fn();

  await renderScreen(
    () => (
      <>
        <Stack.Screen options={{ title: "Title" }} />
        <HeaderActions
          right={[
            { kind: "icon", label: "Share", icon: "share", onPress },
            { kind: "menu", label: "View", icon: "filter", items: [{ label: "All", onPress }] },
            { kind: "prominent", label: "Save", onPress },
          ]}
        />
        <SearchBar value="" placeholder="Search" onChangeText={onPress} />
        <Text>Content</Text>
      </>
    ),
    { services: { chrome: createDeviceServices("http://api.test").chrome } },
  );

  expect(screen.getByText("Content")).toBeOnTheScreen();
});
