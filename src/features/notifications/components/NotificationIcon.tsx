import type { ReactElement } from "react";

import type { NotificationKind } from "@/shared/api/schema.generated";
import type { Tone } from "@/shared/theme";
import { type IconName, TonalIcon } from "@/shared/ui";

const APPEARANCE_BY_KIND: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  job_created: { icon: "post-add", tone: "primary" },
  job_completed: { icon: "check", tone: "success" },
  job_updated: { icon: "edit", tone: "warning" },
  job_planned: { icon: "event", tone: "info" },
  job_accepted: { icon: "thumb-up", tone: "success" },
  job_rejected: { icon: "thumb-down", tone: "error" },
  comment_added: { icon: "chat-bubble-outline", tone: "info" },
  job_liked: { icon: "favorite", tone: "error" },
  attachment_added: { icon: "photo-camera", tone: "neutral" },
  billing_requested: { icon: "fact-check", tone: "warning" },
  billing_reminder: { icon: "notifications-active", tone: "warning" },
  billing_cancelled: { icon: "undo", tone: "neutral" },
  billing_accepted: { icon: "fact-check", tone: "primary" },
  billing_modified: { icon: "fact-check", tone: "primary" },
  billing_rejected: { icon: "block", tone: "error" },
  invoice_linked: { icon: "receipt-long", tone: "primary" },
  invoice_corrected: { icon: "edit-note", tone: "warning" },
  invoice_unlinked: { icon: "link-off", tone: "neutral" },
};

interface NotificationIconProps {
  kind: NotificationKind;
}

export function NotificationIcon({ kind }: NotificationIconProps): ReactElement {
  return <TonalIcon {...APPEARANCE_BY_KIND[kind]} />;
}
