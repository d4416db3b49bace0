import { noop, type Query, type QueryClient } from "@tanstack/react-query";

import { type ApiClient, unwrapResponse } from "./client";
import { cacheNewestComments, isCommentCached, removeCachedComment } from "./commentCache";
import type { ServerFrame } from "./frames";
import { findCachedJob } from "./jobCache";
import { addCachedNotification, getCachedActivity } from "./notificationCache";
import { type AppQueryKey, isAffectedByChange, queryKeys } from "./queryKeys";
import type { ChangeFrame } from "./schema.generated";

/** A like or a comment, reported by a frame or made on this phone. */
type JobInteraction = Omit<ChangeFrame, "projectId">;

/** "mutation" is any other write made on this phone. */
export type RefreshTrigger = ServerFrame | JobInteraction | { type: "mutation" };

export interface RefreshContext {
  api: ApiClient;
  queryClient: QueryClient;
  /** False while the user's notification switch is off: the server then sends no `push` frames. */
  isPushEnabled: () => boolean;
}

// Comments change only by a `JobInteraction`, and the user's own mutation stores its response.
const UNAFFECTED_RESOURCES = ["comments", "currentUser"];

function isInvalidatedBy(
  { queryClient, isPushEnabled }: RefreshContext,
  trigger: RefreshTrigger,
  queryKey: AppQueryKey,
): boolean {
  const [resource] = queryKey;
  if (trigger.type === "ready") return true;
  if (UNAFFECTED_RESOURCES.includes(resource)) return false;
  if (trigger.type === "mutation") return true;
  if ("projectId" in trigger && trigger.subject === "other") {
    return isAffectedByChange(queryKey, trigger);
  }

  if (resource !== "notifications") return false;
  const activity = getCachedActivity(queryClient);
  if (!activity) return true;
  if (trigger.type === "read") return trigger.unreadCount !== activity.unreadCount;
  // A deleted comment takes its notification with it.
  return trigger.type === "change" && (trigger.subject === "comment_deletion" || !isPushEnabled());
}

/** The response also replaces the job's copy in every list. */
async function refreshJob({ api, queryClient }: RefreshContext, jobId: string): Promise<void> {
  const queryKey = queryKeys.job(jobId);
  if (!queryClient.getQueryData(queryKey) && !findCachedJob(queryClient, jobId)) return;
  const params = { path: { job_id: jobId } };
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => unwrapResponse(api.GET("/jobs/{job_id}", { params })),
    staleTime: 0,
  });
}

async function refreshNewestComments(
  { api, queryClient }: RefreshContext,
  jobId: string,
): Promise<void> {
  const queryKey = queryKeys.comments(jobId);
  const params = { path: { job_id: jobId } };
  const newestPage =
    queryClient.getQueryData(queryKey) !== undefined &&
    (await unwrapResponse(api.GET("/jobs/{job_id}/comments", { params })).catch(noop));
  if (newestPage) cacheNewestComments(queryClient, jobId, newestPage);
  else void queryClient.invalidateQueries({ queryKey });
}

async function applyJobInteractions(
  context: RefreshContext,
  changes: JobInteraction[],
): Promise<void> {
  const { queryClient } = context;
  const changedJobIds = new Set<string>();
  const commentedJobIds = new Set<string>();
  for (const { subject, jobId, commentId } of changes) {
    if (subject === "other" || jobId === null) continue;
    changedJobIds.add(jobId);
    if (subject === "comment_deletion") removeCachedComment(queryClient, jobId, commentId);
    if (subject === "comment" && !isCommentCached(queryClient, jobId, commentId)) {
      commentedJobIds.add(jobId);
    }
  }
  for (const jobId of changedJobIds) void refreshJob(context, jobId);
  await Promise.all([...commentedJobIds].map((jobId) => refreshNewestComments(context, jobId)));
}

/**
 * Brings the cache up to date after `triggers`, with at most one refetch per query. A like or a
 * comment reloads only its job and that job's newest comments. Any other change refetches the
 * focused screen, and marks the remaining queries stale.
 *
 * Resolves once the newest comments are loaded, a call that `isFetching` does not count.
 */
export function refreshCache(context: RefreshContext, triggers: RefreshTrigger[]): Promise<void> {
  const { queryClient } = context;
  for (const trigger of triggers) {
    if (trigger.type === "push") addCachedNotification(queryClient, trigger.notification);
  }

  function isInvalidated({ queryKey }: Query): boolean {
    return triggers.some((trigger) => isInvalidatedBy(context, trigger, queryKey));
  }
  // A covered screen's running fetch could predate the change, and would clear the invalidation.
  void queryClient.refetchQueries({
    predicate: isInvalidated,
    type: "inactive",
    fetchStatus: "fetching",
  });
  void queryClient.invalidateQueries({ predicate: isInvalidated });

  const changes = triggers.filter((trigger) => trigger.type === "change");
  return applyJobInteractions(context, changes);
}
