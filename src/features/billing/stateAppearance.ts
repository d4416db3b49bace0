import type { BillingRequestState } from "@/shared/api/schema.generated";
import type { Tone } from "@/shared/theme";
import type { IconName } from "@/shared/ui";

export const STATE_APPEARANCE: Record<BillingRequestState, { icon: IconName; tone: Tone }> = {
  pending: { icon: "schedule", tone: "warning" },
  accepted: { icon: "done-all", tone: "primary" },
  modified: { icon: "rule", tone: "primary" },
  rejected: { icon: "close", tone: "error" },
  cancelled: { icon: "block", tone: "neutral" },
  invoiced: { icon: "check", tone: "success" },
};

export const UNANSWERABLE_APPEARANCE = { icon: "person-off", tone: "error" } as const;
