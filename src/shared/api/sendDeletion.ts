import { hasErrorCode, isGoneError } from "./ApiError";
import { type ApiResult, unwrapResponse } from "./client";

type DeletionCall = () => Promise<ApiResult<unknown>>;

async function deleteIfPresent(sendCall: DeletionCall): Promise<void> {
  try {
    await unwrapResponse(sendCall());
  } catch (error) {
    if (!isGoneError(error)) throw error;
  }
}

/**
 * Sends a call that deletes a resource or ends the user's access to it. It succeeds when the
 * resource is already gone, so the call is repeated once if its response is lost.
 */
export async function sendDeletion(sendCall: DeletionCall): Promise<void> {
  try {
    await deleteIfPresent(sendCall);
  } catch (error) {
    if (!hasErrorCode(error, "network_error")) throw error;
    await deleteIfPresent(sendCall);
  }
}
