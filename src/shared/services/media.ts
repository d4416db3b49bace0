import { z } from "zod";

/** "camera" takes a photo. Android has no system camera with both modes. */
export type MediaSource = "camera" | "videoCamera" | "library";

const fileDetailsSchema = z.object({ mime: z.string(), sizeBytes: z.number() });

export const pickedMediaSchema = z.union([
  fileDetailsSchema.extend({ fileName: z.string() }),
  // The drafts of release 1.0 hold URIs.
  fileDetailsSchema.extend({ uri: z.string() }).transform(({ uri, ...details }) => ({
    ...details,
    fileName: uri.slice(uri.lastIndexOf("/") + 1),
  })),
]);

/** A file in the `UserFileStore`. It has no URI, because iOS changes those at each app update. */
export interface PickedMedia {
  fileName: string;
  mime: string;
  sizeBytes: number;
}

export interface PickResult {
  /** Empty when the user cancels. */
  files: PickedMedia[];
  /** The number of selected files that could not be read or decoded. */
  unreadableCount: number;
}

export interface MediaPicker {
  /** Returns whether access is granted, prompting the user if the system still allows it. */
  requestPermission: (source: MediaSource) => Promise<boolean>;
  /** Not every system picker enforces `maxCount`. */
  pickMedia: (source: MediaSource, maxCount: number) => Promise<PickResult>;
}

export interface RemoteFile {
  uri: string;
  headers: Record<string, string>;
}

export interface UploadRequest {
  file: { uri: string; mime: string };
  destination: RemoteFile;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface FileUploader {
  /** PUTs the multipart field "file". Resolves for every status; rejects without a response. */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
}

/** Keeps picked files across restarts, until they are uploaded. */
export interface UserFileStore {
  /** Makes the files of earlier runs available to the other methods. */
  restoreFiles: () => Promise<void>;
  listFileNames: () => string[];
  getUri: (fileName: string) => string;
  hasFile: (fileName: string) => boolean;
  readFile: (fileName: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Does nothing for a missing file. */
  deleteFile: (fileName: string) => void;
  /** Also deletes exported files. */
  deleteAllFiles: () => void;
}

export interface MediaServices {
  mediaPicker: MediaPicker;
  fileUploader: FileUploader;
  userFileStore: UserFileStore;
}
