import AsyncStorage from "@react-native-async-storage/async-storage";

import type { OfflineItem } from "@/lib/api/types";
import { CACHE_VERSION } from "@/lib/offline/cache-version";

/** Each item has its own key, because Android cannot read a value larger than 2 MB. */
const KEY_PREFIX = "sevline.offlineItem.";

function getItemKey({ version }: OfflineItem): string {
  return `${KEY_PREFIX}${CACHE_VERSION}.${version}`;
}

async function listStoredKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Returns null for a value that is corrupt or that another cache version wrote. */
function parseItem(key: string, json: string | null): OfflineItem | null {
  try {
    const item: OfflineItem = JSON.parse(json ?? "");
    return getItemKey(item) === key ? item : null;
  } catch {
    return null;
  }
}

/** Returns the readable items and discards the others. */
export async function loadStoredItems(): Promise<OfflineItem[]> {
  const entries = await AsyncStorage.multiGet(await listStoredKeys());
  const items = entries.flatMap(([key, json]) => parseItem(key, json) ?? []);
  if (items.length < entries.length) await replaceStoredItems(items);
  return items;
}

/** Makes `items` the stored items, writing only those whose version is not stored yet. */
export async function replaceStoredItems(items: OfflineItem[]): Promise<void> {
  const storedKeys = await listStoredKeys();
  const keys = items.map(getItemKey);
  const newItems = items.filter((item) => !storedKeys.includes(getItemKey(item)));
  const obsoleteKeys = storedKeys.filter((key) => !keys.includes(key));

  if (newItems.length > 0) {
    await AsyncStorage.multiSet(newItems.map((item) => [getItemKey(item), JSON.stringify(item)]));
  }
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
}
