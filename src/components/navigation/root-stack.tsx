import { Stack, useSitemap } from "expo-router";
import type { ReactElement } from "react";

import { renderScreenLayout } from "@/components/navigation/screen-layout";
import { useStackOptions } from "@/components/navigation/use-stack-options";
import { useIsSignedIn } from "@/hooks/session/use-session";

interface StackRoute {
  key: string;
  name: string;
}

const EXPLICIT_ROUTE_NAMES = new Set(["(tabs)", "index", "welcome", "+not-found"]);

/** Converts "./items/[id].tsx" to "items/[id]" and "./(tabs)/_layout.tsx" to "(tabs)". */
function getRouteName(contextKey: string): string {
  return contextKey.replace(/^\.\//, "").replace(/(\/_layout)?(\.tsx)?$/, "");
}

function isAuthRoute(name: string): boolean {
  return name.startsWith("(auth)");
}

/** iOS presents every route above a modal as a modal too, without a back button. */
function isPresentedModally(route: StackRoute, routes: StackRoute[]): boolean {
  const lowerRoutes = routes.slice(0, routes.findIndex(({ key }) => key === route.key) + 1);
  return [route, ...lowerRoutes].some(({ name }) => name.startsWith("(modals)"));
}

function renderScreen(name: string): ReactElement {
  return <Stack.Screen key={name} name={name} />;
}

/**
 * Declares every route by its directory, so that a new route needs a session by default:
 * `(auth)/` is reachable only while signed out, `(modals)/` is presented modally, and any other
 * route is pushed over the tabs.
 */
export function RootStack(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const headerOptions = useStackOptions();
  const routeNames = (useSitemap()?.children ?? [])
    .filter((route) => !route.isInternal)
    .map((route) => getRouteName(route.contextKey))
    .filter((name) => !EXPLICIT_ROUTE_NAMES.has(name));

  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={({ route, navigation }) =>
        isPresentedModally(route, navigation.getState().routes)
          ? headerOptions.modal
          : headerOptions.pushed
      }
    >
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="index" options={{ headerShown: false, animation: "none" }} />
        {routeNames.filter((name) => !isAuthRoute(name)).map(renderScreen)}
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" options={{ headerShown: false }} />
        {routeNames.filter(isAuthRoute).map(renderScreen)}
      </Stack.Protected>
    </Stack>
  );
}
