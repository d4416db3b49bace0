import type { ApiErrorCode } from "@/shared/api/ApiError";
import { MAX_ATTACHMENTS_PER_JOB } from "@/shared/api/limits.generated";

const SERVER_ERROR = "Something went wrong on our side.";
const CONFLICT = "Updated by someone else";

const codes: Record<ApiErrorCode, string> = {
  unauthenticated: "You have been signed out. Sign in again to continue.",
  invalid_code: "Invalid or expired code",
  forbidden: "Your role in this project doesn’t allow this.",
  membership_removed: "No longer a member",
  not_found: "This is no longer available.",
  method_not_allowed: "Update the app to do this.",
  version_conflict: CONFLICT,
  invalid_state: CONFLICT,
  job_locked: "This job is in a request or an invoice, so it can’t be changed.",
  job_not_eligible: "Some of these jobs can’t be invoiced any more. Check the list again.",
  approval_not_allowed: "You can read and comment here, but not accept or approve.",
  no_recipient: "Nobody who can approve would get this reminder. Share the request instead.",
  no_active_member: "Nobody in this project can approve yet. Check its members.",
  duplicate_invoice_number: "This project already has an invoice with this number in that year.",
  already_member: "This person is already in the project.",
  member_limit_reached: "A project can have at most 100 members.",
  attachment_limit_reached: `A job can have at most ${MAX_ATTACHMENTS_PER_JOB} photos and videos.`,
  project_archived: "This project is archived. Restore it to post a job.",
  id_conflict: "This couldn’t be saved. Close the form and try again.",
  payload_too_large: "This is too large to send.",
  unsupported_media_type: "This format isn’t supported. Try a JPEG photo or an MP4 video.",
  damaged_file: "This file is damaged, so it can’t be opened. Choose another one.",
  storage_quota_exceeded:
    "Your storage is full. Delete some of your photos or videos, then try again.",
  missing_file: "The file is no longer available. Remove it and add it again.",
  validation_failed: "Some details aren’t valid. Check them and try again.",
  rate_limited: "Too many attempts. Try again later.",
  internal_error: SERVER_ERROR,
  mail_unavailable: "We couldn’t send the email.",
  database_unavailable: SERVER_ERROR,
  storage_unavailable: "We couldn’t store the file.",
  network_error: "We couldn’t reach the server.",
};

export const errors = {
  codes,
  rateLimitedFor: "Too many attempts. Try again in {{duration}}.",
  removedMessage: "You can’t see this project any more. Ask its owner to invite you again.",
  notFoundTitle: "No longer available",
  notFoundMessage: "There is nothing left to see here.",
  crashTitle: "Something went wrong",
  crashMessage: "Benestare ran into a problem. Your jobs and drafts are safe.",
  restart: "Start again",
};
