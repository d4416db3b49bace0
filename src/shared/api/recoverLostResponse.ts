import { hasErrorCode } from "./ApiError";

/**
 * Makes a write safe to retry. When its first response is lost, the retry conflicts with the first
 * attempt. `findStoredResult` returns the result of that attempt, or null for a real conflict.
 */
export async function recoverLostResponse<Result>(
  write: Promise<Result>,
  findStoredResult: () => Promise<Result | null>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (!hasErrorCode(error, "version_conflict", "invalid_state")) throw error;
    const storedResult = await findStoredResult();
    if (storedResult === null) throw error;
    return storedResult;
  }
}
