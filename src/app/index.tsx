import { router, useFocusEffect } from "expo-router";

/** Forwards "/" to the feed. `Redirect` would stack a second copy of the anchored tabs. */
export default function IndexRoute(): null {
  useFocusEffect(() => router.dismissTo("/feed"));
  return null;
}
