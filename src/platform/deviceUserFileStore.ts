import { Directory, File, Paths } from "expo-file-system";

import type { UserFileStore } from "@/shared/services/media";

const DIRECTORY_NAME = "userFiles";

/** Returns the directory that `deleteAllFiles` removes. */
export function getOrCreateUserDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const deviceUserFileStore: UserFileStore = {
  hasFile: (uri) => new File(uri).exists,

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  deleteAllFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
