// The browser's Cache Storage stands in for the phone's document directory: it survives a reload.
import type { UserFileStore } from "@/shared/services/media";

const CACHE_NAME = "userFiles";

const objectUrlsByFileName = new Map<string, string>();

/** Returns the name under which `file` is stored. */
export async function storeBrowserFile(file: File): Promise<string> {
  const fileName = `${crypto.randomUUID()}.${file.name.split(".").at(-1)}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${fileName}`, new Response(file));
  objectUrlsByFileName.set(fileName, URL.createObjectURL(file));
  return fileName;
}

export const browserUserFileStore: UserFileStore = {
  async restoreFiles() {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const fileName = new URL(request.url).pathname.slice(1);
      const response = await cache.match(request);
      if (response) objectUrlsByFileName.set(fileName, URL.createObjectURL(await response.blob()));
    }
  },

  listFileNames: () => [...objectUrlsByFileName.keys()],
  getUri: (fileName) => objectUrlsByFileName.get(fileName) ?? "",
  hasFile: (fileName) => objectUrlsByFileName.has(fileName),

  async readFile(fileName) {
    const response = await fetch(browserUserFileStore.getUri(fileName));
    return new Uint8Array(await response.arrayBuffer());
  },

  deleteFile(fileName) {
    objectUrlsByFileName.delete(fileName);
    void caches.open(CACHE_NAME).then((cache) => cache.delete(`/${fileName}`));
  },

  deleteAllFiles() {
    objectUrlsByFileName.clear();
    void caches.delete(CACHE_NAME);
  },
};
