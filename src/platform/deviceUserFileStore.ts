import { Directory, File, Paths } from "expo-file-system";

import type { UserFileStore } from "@/shared/services/media";

const DIRECTORY_NAME = "userFiles";

function getOrCreateDirectory(parent: Directory): Directory {
  const directory = new Directory(parent, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

/** For exported files. It lies in the cache, which the system may empty at any time. */
export function getOrCreateUserDirectory(): Directory {
  return getOrCreateDirectory(Paths.cache);
}

/** For picked files, which may exist nowhere else until they are uploaded. */
export function getOrCreateMediaDirectory(): Directory {
  return getOrCreateDirectory(Paths.document);
}

function getMediaFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

function listFiles(directory: Directory): File[] {
  return directory.list().filter((entry) => entry instanceof File);
}

export const deviceUserFileStore: UserFileStore = {
  async restoreFiles() {
    // Release 1.0 kept the files of drafts in the cache.
    for (const file of listFiles(getOrCreateUserDirectory())) {
      await file.move(getOrCreateMediaDirectory());
    }
  },

  listFileNames: () => listFiles(getOrCreateMediaDirectory()).map(({ name }) => name),
  getUri: (fileName) => getMediaFile(fileName).uri,
  hasFile: (fileName) => getMediaFile(fileName).exists,
  readFile: (fileName) => getMediaFile(fileName).bytes(),

  deleteFile(fileName) {
    const file = getMediaFile(fileName);
    if (file.exists) file.delete();
  },

  deleteAllFiles() {
    getOrCreateUserDirectory().delete();
    getOrCreateMediaDirectory().delete();
  },
};
