import type { JobRead } from "@/shared/api/schema.generated";

type LikeState = Pick<JobRead, "likeCount" | "likedByMe">;

/** Idempotent, so `state` may already include the like or unlike. */
export function applyLike(state: LikeState, isLiked: boolean): LikeState {
  const otherUsersLikeCount = state.likedByMe ? state.likeCount - 1 : state.likeCount;
  return { likedByMe: isLiked, likeCount: isLiked ? otherUsersLikeCount + 1 : otherUsersLikeCount };
}
