import { ApiError } from "@/shared/api/ApiError";
import { buildApiError } from "@/shared/api/client";
import type { FileUploader, UploadRequest, UploadResponse } from "@/shared/services/media";

export const IDLE_TIMEOUT_SECONDS = 45;

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

async function uploadWithIdleTimeout(
  uploader: FileUploader,
  request: UploadRequest,
): Promise<UploadResponse> {
  const timeoutController = new AbortController();
  let idleSeconds = 0;
  // Counting ticks excludes the time in which iOS suspends the app but continues the transfer.
  const timer = setInterval(() => {
    idleSeconds += 1;
    if (idleSeconds >= IDLE_TIMEOUT_SECONDS) timeoutController.abort();
  }, 1000);

  try {
    if (request.signal.aborted) throw new Error("request.signal is already aborted");
    return await uploader.uploadFile({
      ...request,
      signal: AbortSignal.any([request.signal, timeoutController.signal]),
      onProgress: (progress) => {
        idleSeconds = 0;
        request.onProgress(progress);
      },
    });
  } catch (cause) {
    throw new ApiError("network_error", `Upload got no response: ${String(cause)}`);
  } finally {
    clearInterval(timer);
  }
}

/** Throws `ApiError` for a refusal, a lost connection or `IDLE_TIMEOUT_SECONDS` without progress. */
export async function transferFile(uploader: FileUploader, request: UploadRequest): Promise<void> {
  const { status, body } = await uploadWithIdleTimeout(uploader, request);
  if (status !== 204) throw buildApiError(status, parseBody(body));
}
