import AsyncStorage from "@react-native-async-storage/async-storage";

import type { OfflineItem } from "@/lib/api/types";
import { CACHE_VERSION } from "@/lib/offline/cache-version";
import { upgradeItem } from "@/lib/offline/upgrade-responses";

interface ItemStorage {
  /** Returns the readable items and discards the others. */
  loadItems: () => Promise<OfflineItem[]>;
  /** Makes `items` the stored items, writing only those whose version is not stored yet. */
  replaceItems: (items: OfflineItem[]) => Promise<void>;
}

/** Each item has its own key, because Android cannot read a value larger than 2 MB. */
function createItemStorage(keyPrefix: string): ItemStorage {
  let lastWrite = Promise.resolve();

  function getItemKey({ version }: OfflineItem): string {
    return `${keyPrefix}${CACHE_VERSION}.${version}`;
  }

  async function listStoredKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  /** Returns null for a value that is corrupt or that another cache version wrote. */
  function parseItem(key: string, json: string | null): OfflineItem | null {
    try {
      const item = upgradeItem(JSON.parse(json ?? ""));
      return getItemKey(item) === key ? item : null;
    } catch {
      return null;
    }
  }

  async function writeItems(items: OfflineItem[]): Promise<void> {
    const storedKeys = await listStoredKeys();
    const keys = items.map(getItemKey);
    const newItems = items.filter((item) => !storedKeys.includes(getItemKey(item)));
    const obsoleteKeys = storedKeys.filter((key) => !keys.includes(key));

    // Removal comes first: in a full database the write would fail, and nothing would free space.
    if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
    if (newItems.length > 0) {
      await AsyncStorage.multiSet(newItems.map((item) => [getItemKey(item), JSON.stringify(item)]));
    }
  }

  function replaceItems(items: OfflineItem[]): Promise<void> {
    // Writes run in order, so that one in progress cannot outlast the removal at sign-out.
    const write = lastWrite.then(() => writeItems(items));
    lastWrite = write.catch(() => {});
    return write;
  }

  async function loadItems(): Promise<OfflineItem[]> {
    const entries = await AsyncStorage.multiGet(await listStoredKeys());
    const items = entries.flatMap(([key, json]) => parseItem(key, json) ?? []);
    if (items.length < entries.length) await replaceItems(items);
    return items;
  }

  return { loadItems, replaceItems };
}

/** The newest items of Latest. */
export const syncedItemStorage = createItemStorage("sevline.offlineItem.");

/** The items that the user opened most recently. */
export const openedItemStorage = createItemStorage("sevline.openedItem.");
