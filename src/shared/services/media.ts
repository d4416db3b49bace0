import { z } from "zod";

/** "camera" takes a photo. Android has no system camera with both modes. */
export type MediaSource = "camera" | "videoCamera" | "library";

export const pickedMediaSchema = z.object({
  uri: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});

/** A file on the phone. It is JSON-serializable, so a draft can store it. */
export type PickedMedia = z.infer<typeof pickedMediaSchema>;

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
  media: PickedMedia;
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

/** The picked media and exported files in the phone's cache, which the system may purge. */
export interface UserFileStore {
  hasFile: (uri: string) => boolean;
  /** Does nothing for a missing file. */
  deleteFile: (uri: string) => void;
  deleteAllFiles: () => void;
}

export interface MediaServices {
  mediaPicker: MediaPicker;
  fileUploader: FileUploader;
  userFileStore: UserFileStore;
}
