import { hasErrorCode } from "@/shared/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/shared/api/client";

/** Also succeeds when the server never received the comment, or its job is deleted. */
export async function deleteComment(api: ApiClient, commentId: string): Promise<void> {
  const params = { path: { comment_id: commentId } };
  try {
    await unwrapResponse(api.DELETE("/comments/{comment_id}", { params }));
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}
