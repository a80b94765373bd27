import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/services/sharing";

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  async deleteSharedFiles() {
    // Every shared file is a CSV, and libraries keep their own files in this directory.
    const csvFiles = Paths.cache.list().filter(({ name }) => name.endsWith(".csv"));
    for (const file of csvFiles) file.delete();
  },
};
