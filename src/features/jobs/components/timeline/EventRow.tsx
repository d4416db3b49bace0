import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobEventKind, JobEventRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useLanguage } from "@/shared/i18n/useLanguage";
import type { Tone } from "@/shared/theme";
import { type IconName, QuotedText } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { TimelineEntry } from "./TimelineEntry";
import { isAnswerEvent, listJobChanges } from "../../jobChanges";
import { formatNetPrice, formatPriceWithRate } from "../../jobPrice";
import type { EventItem } from "../../timeline/buildTimeline";
import { useEventTitle } from "../../timeline/useEventTitle";
import { JobChangeList } from "../JobChangeList";

interface EventRowProps {
  item: EventItem;
  onOpenSnapshot: (event: JobEventRead) => void;
}

const EVENT_ICONS: Record<JobEventKind, { icon: IconName; tone: Tone }> = {
  created: { icon: "add", tone: "info" },
  edited: { icon: "edit", tone: "neutral" },
  done: { icon: "check", tone: "success" },
  reopened: { icon: "undo", tone: "warning" },
  accepted: { icon: "thumb-up", tone: "primary" },
  rejected: { icon: "thumb-down", tone: "error" },
  billing_requested: { icon: "send", tone: "info" },
  billing_approved: { icon: "fact-check", tone: "primary" },
  billing_deferred: { icon: "schedule", tone: "warning" },
  billing_rejected: { icon: "block", tone: "error" },
  billing_cancelled: { icon: "close", tone: "neutral" },
  invoiced: { icon: "receipt-long", tone: "primary" },
  invoice_corrected: { icon: "edit-note", tone: "neutral" },
  invoice_unlinked: { icon: "link-off", tone: "warning" },
};

export function EventRow({ item, onOpenSnapshot }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDayPhrase } = useFormatters();
  const { event, previousSnapshot, time } = item;
  const title = useEventTitle(event);
  const { kind, amount, doneAt, answerChannel, reason } = event;

  const changes =
    kind === "edited" && previousSnapshot ? listJobChanges(previousSnapshot, event, language) : [];
  const formatPrice = isAnswerEvent(event) ? formatPriceWithRate : formatNetPrice;
  const captionParts = [
    amount !== null && changes.length === 0 && formatPrice(event, language),
    doneAt && !isSameDay(doneAt, time) && t("jobs.tags.done", { day: formatDayPhrase(doneAt) }),
    answerChannel === "email_link" && t("jobs.history.fromEmailLink"),
  ];

  function renderDetails(): ReactElement | null {
    if (reason !== null) return <QuotedText text={reason} />;
    return changes.length > 0 ? <JobChangeList changes={changes} /> : null;
  }

  return (
    <TimelineEntry
      {...EVENT_ICONS[kind]}
      title={title}
      caption={joinCaptionParts(captionParts)}
      time={time}
      onPress={event.title === null ? undefined : () => onOpenSnapshot(event)}
    >
      {renderDetails()}
    </TimelineEntry>
  );
}
