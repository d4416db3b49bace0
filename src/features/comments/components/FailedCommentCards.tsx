/** "Not sent yet" lists refused comments now. Remove this from its callers. */
export function FailedCommentCards(_props: { jobId?: string }): null {
  return null;
}
