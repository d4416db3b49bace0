import type { FileUploader } from "@/shared/services/media";

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const browserFileUploader: FileUploader = {
  async uploadFile({ file, destination, signal, onProgress }) {
    const localResponse = await fetch(file.uri, { signal });
    const form = new FormData();
    form.append("file", await localResponse.blob());

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open("PUT", destination.uri);
      for (const [name, value] of Object.entries(destination.headers)) {
        request.setRequestHeader(name, value);
      }
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`PUT ${destination.uri} failed`));
      request.onabort = () => reject(new Error(`PUT ${destination.uri} was aborted`));
      signal.addEventListener("abort", () => request.abort());
      request.send(form);
    });
  },
};
