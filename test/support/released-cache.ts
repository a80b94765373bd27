import AsyncStorage from "@react-native-async-storage/async-storage";

import releasedCache from "../fixtures/release-1-cache.json";

/** Fills the device's storage as version 1.0.0 of the app left it. Never edit the fixture. */
export function storeReleasedCache(): Promise<void> {
  return AsyncStorage.multiSet(
    Object.entries(releasedCache).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
