// The parts of expo-file-system that the app uses. Like the native modules, `delete` throws for a
// missing entry, `create` for an existing one, and a write for a missing parent directory.
import { basename, dirname, extname } from "node:path/posix";

const MIME_BY_EXTENSION: Record<string, string> = {
  ".jpg": "image/jpeg",
  ".mov": "video/quicktime",
};

const directoryUris = new Set<string>();

export const fileSizeByUri = new Map<string, number>();
export const Paths = { cache: { uri: "file:///cache" }, document: { uri: "file:///documents" } };

export function resetFileSystem() {
  fileSizeByUri.clear();
  directoryUris.clear();
  directoryUris.add(Paths.cache.uri);
}

function writeFile(uri: string, size: number) {
  if (!directoryUris.has(dirname(uri))) throw new Error(`The parent of uri=${uri} is missing`);
  fileSizeByUri.set(uri, size);
}

class Entry {
  uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = segments.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }

  get name() {
    return basename(this.uri);
  }

  get exists() {
    return fileSizeByUri.has(this.uri) || directoryUris.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    for (const uri of [...fileSizeByUri.keys(), ...directoryUris]) {
      if (uri !== this.uri && !uri.startsWith(`${this.uri}/`)) continue;
      fileSizeByUri.delete(uri);
      directoryUris.delete(uri);
    }
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`uri=${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  list() {
    const isChild = (uri: string) => dirname(uri) === this.uri;
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...fileSizeByUri.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

export class File extends Entry {
  get size() {
    return fileSizeByUri.get(this.uri) ?? 0;
  }

  get type() {
    return MIME_BY_EXTENSION[extname(this.uri)] ?? null;
  }

  write(content: Uint8Array) {
    writeFile(this.uri, content.length);
  }

  async move(destination: Directory) {
    const destinationUri = `${destination.uri}/${basename(this.uri)}`;
    writeFile(destinationUri, this.size);
    this.delete();
    this.uri = destinationUri;
  }
}
