import { useMutation } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";

import { Button } from "@/components/ui/button";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useStartSession } from "@/hooks/session/use-session";
import { useApi } from "@/hooks/use-api";
import { useAppearance } from "@/hooks/use-appearance";
import { unwrapData } from "@/lib/api/client";

import { SAMPLE_TOKENS } from "../dev/in-memory-api/features/session";
import { renderApp, renderScreen } from "./support/render-app";

const UNAUTHORIZED = { status: 401, code: "unauthorized", detail: "Sign in again." };

function SignInScreen() {
  const startSession = useStartSession();
  return <Button label="Sign in" onPress={() => void startSession(SAMPLE_TOKENS)} />;
}

function SaveScreen() {
  const api = useApi();
  const save = useMutation({ mutationFn: () => unwrapData(api.PATCH("/me", { body: {} })) });
  return <Button label="Save" onPress={() => save.mutate()} />;
}

function ExportScreen() {
  const { isLocked, guardAction } = useFeatureGate("csv_export");
  return <Button label={isLocked ? "Locked" : "Unlocked"} onPress={guardAction(() => {})} />;
}

function AppearanceScreen() {
  const { appearance, setAppearance } = useAppearance();
  return <Button label={appearance} onPress={() => setAppearance("dark")} />;
}

test("starting a session opens the feed", async () => {
  const { user, getPathname } = await renderApp({
    route: "/code",
    isSignedIn: false,
    extraRoutes: { "(auth)/code": SignInScreen },
  });

  await user.press(screen.getByRole("button", { name: "Sign in" }));

  await waitFor(() => expect(getPathname()).toBe("/feed"));
});

test("a session that cannot be refreshed returns to the welcome screen", async () => {
  const { api, user, getPathname } = await renderScreen(SaveScreen);
  api.failNext("PATCH /me", UNAUTHORIZED);
  api.failNext("POST /auth/refresh", UNAUTHORIZED);

  await user.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() => expect(getPathname()).toBe("/welcome"));
});

test("the welcome screen shows why the server ended the session", async () => {
  const { api, user } = await renderScreen(SaveScreen);
  api.failNext("PATCH /me", UNAUTHORIZED);
  api.failNext("POST /auth/refresh", { ...UNAUTHORIZED, detail: "Your password was changed." });

  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Your password was changed.")).toBeOnTheScreen();
});

test("a mutation rejected by a tier limit opens the paywall for that feature", async () => {
  const { api, user, getPathname, getSearchParams } = await renderScreen(SaveScreen);
  api.failNext("PATCH /me", {
    status: 403,
    code: "tier_limit",
    detail: "Pro only.",
    featureId: "digests",
  });

  await user.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() => expect(getPathname()).toBe("/paywall"));
  expect(getSearchParams()).toEqual({ featureId: "digests" });
});

test("a locked action opens the paywall", async () => {
  const { user, getSearchParams } = await renderScreen(ExportScreen);

  await user.press(await screen.findByRole("button", { name: "Locked" }));

  expect(getSearchParams()).toEqual({ featureId: "csv_export" });
});

test("a feature of the user's tier is unlocked", async () => {
  await renderScreen(ExportScreen, { tier: "pro" });

  expect(screen.getByRole("button", { name: "Unlocked" })).toBeOnTheScreen();
});

test("the chosen appearance is restored at the next launch", async () => {
  const { user } = await renderScreen(AppearanceScreen);
  await user.press(screen.getByRole("button", { name: "system" }));
  screen.unmount();

  const { services } = await renderScreen(AppearanceScreen);

  expect(services.setNativeColorScheme).toHaveBeenCalledWith("dark");
});
