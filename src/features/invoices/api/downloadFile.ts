import { ApiError } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";

/** A call with `parseAs: "arrayBuffer"`. Text decoding would drop a CSV file's byte order mark. */
export type FileCall = Promise<{ data?: ArrayBuffer; error?: unknown; response: Response }>;

/** The time zone in which the server writes the dates of a file. */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Returns the whole file, or throws `ApiError`. On Android, expo/fetch resolves an interrupted
 * response with the bytes that arrived. Content-Length cannot reveal that behind a compressing proxy.
 */
export async function downloadFile(call: FileCall): Promise<Uint8Array<ArrayBuffer>> {
  const content = new Uint8Array(await unwrapResponse(call));
  const { response } = await call;
  const expectedSizeBytes = Number(response.headers.get("X-File-Size"));
  if (content.length < expectedSizeBytes) {
    throw new ApiError(
      "network_error",
      `Received ${content.length} bytes of X-File-Size=${expectedSizeBytes}`,
    );
  }
  return content;
}
