import { File, UploadType } from "expo-file-system";

import type { FileUploader } from "@/shared/services/media";

export const deviceFileUploader: FileUploader = {
  uploadFile({ file, destination, signal, onProgress }) {
    return new File(file.uri).upload(destination.uri, {
      httpMethod: "PUT",
      uploadType: UploadType.MULTIPART,
      // The native default is the file's name, although the documented default is "file".
      fieldName: "file",
      mimeType: file.mime,
      headers: destination.headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
  },
};
