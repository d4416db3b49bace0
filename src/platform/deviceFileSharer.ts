import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharer } from "@/shared/services/AppServices";

import { getOrCreateUserDirectory } from "./deviceUserFileStore";

export const deviceFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    // On Android the receiving app reads the file after `shareAsync` resolves, so each export
    // deletes the previous one instead of its own.
    const exportDirectory = new Directory(getOrCreateUserDirectory(), "exports");
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();

    const file = new File(exportDirectory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
