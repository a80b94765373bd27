import AsyncStorage from "@react-native-async-storage/async-storage";

import { syncedItemStorage } from "@/lib/offline/item-storage";

import { buildOfflineItem } from "../../../dev/in-memory-api/features/items";

test("a replacement fits a database that has no space for both versions", async () => {
  await syncedItemStorage.replaceItems([buildOfflineItem({ version: "old" })]);
  const multiSet = jest.mocked(AsyncStorage.multiSet);
  const writeEntries = multiSet.getMockImplementation()!;
  multiSet.mockImplementationOnce(async (entries) => {
    if ((await AsyncStorage.getAllKeys()).length > 0) throw new Error("database or disk is full");
    return writeEntries(entries);
  });

  await syncedItemStorage.replaceItems([buildOfflineItem({ version: "new" })]);

  expect(await syncedItemStorage.loadItems()).toMatchObject([{ version: "new" }]);
});

test("a removal also removes the items of a write in progress", async () => {
  await Promise.all([
    syncedItemStorage.replaceItems([buildOfflineItem()]),
    syncedItemStorage.replaceItems([]),
  ]);

  expect(await syncedItemStorage.loadItems()).toEqual([]);
});
