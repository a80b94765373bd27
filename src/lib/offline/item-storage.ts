import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Cve, Task } from "@/lib/api/types";
import { CACHE_VERSION } from "@/lib/offline/cache-version";
import { addMissingFields, upgradeItem } from "@/lib/offline/upgrade-responses";

export type Versioned<Detail> = Detail & { version: string };

export interface ItemStorage<Item> {
  /** Returns the readable items and discards the others. */
  loadItems: () => Promise<Item[]>;
  /** Makes `items` the stored items, writing only those whose version is not stored yet. */
  replaceItems: (items: Item[]) => Promise<void>;
}

/** Each item has its own key, because Android cannot read a value larger than 2 MB. */
function createItemStorage<Item extends { version: string }>(
  keyPrefix: string,
  upgradeStored: (stored: Item) => Item,
): ItemStorage<Item> {
  let lastWrite = Promise.resolve();

  function getItemKey({ version }: Item): string {
    return `${keyPrefix}${CACHE_VERSION}.${version}`;
  }

  async function listStoredKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  /** Returns null for a value that is corrupt or that another cache version wrote. */
  function parseItem(key: string, json: string | null): Item | null {
    try {
      const item = upgradeStored(JSON.parse(json ?? ""));
      return getItemKey(item) === key ? item : null;
    } catch {
      return null;
    }
  }

  async function writeItems(items: Item[]): Promise<void> {
    const storedKeys = await listStoredKeys();
    const keys = items.map(getItemKey);
    const newItems = items.filter((item) => !storedKeys.includes(getItemKey(item)));
    const obsoleteKeys = storedKeys.filter((key) => !keys.includes(key));

    // Removal runs first: in a full database the write would fail, and nothing would free space.
    if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
    if (newItems.length > 0) {
      await AsyncStorage.multiSet(newItems.map((item) => [getItemKey(item), JSON.stringify(item)]));
    }
  }

  function replaceItems(items: Item[]): Promise<void> {
    // Writes run in order, so that one in progress cannot outlast the removal at sign-out.
    const write = lastWrite.then(() => writeItems(items));
    lastWrite = write.catch(() => {});
    return write;
  }

  async function loadItems(): Promise<Item[]> {
    const entries = await AsyncStorage.multiGet(await listStoredKeys());
    const items = entries.flatMap(([key, json]) => parseItem(key, json) ?? []);
    if (items.length < entries.length) await replaceItems(items);
    return items;
  }

  return { loadItems, replaceItems };
}

/** The newest items of Latest. */
export const syncedItemStorage = createItemStorage("sevline.offlineItem.", upgradeItem);

/** The items that the user opened most recently. */
export const openedItemStorage = createItemStorage("sevline.openedItem.", upgradeItem);

export const bookmarkedItemStorage = createItemStorage("sevline.bookmarkedItem.", upgradeItem);

export const bookmarkedCveStorage = createItemStorage<Versioned<Cve>>(
  "sevline.bookmarkedCve.",
  (cve) => addMissingFields("Cve", cve),
);

export type StoredTaskPage = Versioned<{ index: number; tasks: Task[] }>;

export const taskPageStorage = createItemStorage<StoredTaskPage>("sevline.taskPage.", (page) => ({
  ...page,
  tasks: page.tasks.map((task) => addMissingFields("Task", task)),
}));
