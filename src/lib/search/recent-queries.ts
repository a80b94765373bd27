import AsyncStorage from "@react-native-async-storage/async-storage";

import { removeDuplicateTexts } from "@/lib/text";

const KEY_PREFIX = "sevline.recentQueries.";
const MAX_QUERY_COUNT = 6;

/** Returns the queries of `userId` on this device, newest first. */
export async function loadRecentQueries(userId: string): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(KEY_PREFIX + userId)) ?? "[]");
}

export function saveRecentQueries(userId: string, queries: string[]): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + userId, JSON.stringify(queries));
}

/** Removes the queries of every account. */
export async function clearRecentQueries(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/** Puts `query` first, replacing an earlier spelling of it in another case. */
export function prependQuery(queries: string[], query: string): string[] {
  return removeDuplicateTexts([query, ...queries]).slice(0, MAX_QUERY_COUNT);
}
