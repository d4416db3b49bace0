import type {
  MediaServices,
  MediaSource,
  PickResult,
  UploadRequest,
} from "@/shared/services/media";

/** By default permission is granted, the user cancels the picker, and an upload succeeds. */
export function createFakeMediaServices() {
  return {
    mediaPicker: {
      requestPermission: jest.fn(async (_source: MediaSource): Promise<boolean> => true),
      pickMedia: jest.fn(async (_source: MediaSource, _maxCount: number): Promise<PickResult> => ({
        files: [],
        unreadableCount: 0,
      })),
    },
    fileUploader: {
      uploadFile: jest.fn(async (_request: UploadRequest) => ({ status: 204, body: "" })),
    },
    userFileStore: {
      restoreFiles: async () => undefined,
      listFileNames: jest.fn((): string[] => []),
      getUri: (fileName: string) => `file:///${fileName}`,
      readFile: async (fileName: string) => new TextEncoder().encode(`Content of ${fileName}`),
      hasFile: jest.fn().mockReturnValue(true),
      deleteFile: jest.fn(),
      deleteAllFiles: jest.fn(),
    },
  } satisfies MediaServices;
}
