import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { deviceSharing } from "@/services/device/device-sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: "results.csv", mimeType: "text/csv", content: "title\nØrsted" };

test("a dismissed share sheet does not reject", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await expect(deviceSharing.shareText("Flaw")).resolves.toBeUndefined();
});

test("a file is shared from the cache directory with its type", async () => {
  await deviceSharing.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(
    new File(Paths.cache, "results.csv").uri,
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("a second export replaces the file of the first", async () => {
  await deviceSharing.shareFile({ ...CSV_FILE, content: "An earlier and longer export" });

  await deviceSharing.shareFile(CSV_FILE);

  expect(await new File(Paths.cache, "results.csv").text()).toBe(CSV_FILE.content);
});

test("only the shared files are deleted from the cache directory", async () => {
  new File(Paths.cache, "font.ttf").create();
  await deviceSharing.shareFile(CSV_FILE);

  await deviceSharing.deleteSharedFiles();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(["font.ttf"]);
});
