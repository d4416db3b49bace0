import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SentComment } from "@/features/comments/components/SentComment";
import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";
import { AppText } from "@/shared/ui";

import { AttachmentsRow } from "./AttachmentsRow";
import { DayHeading } from "./DayHeading";
import { EarlierCommentsButton } from "./EarlierCommentsButton";
import { EventRow } from "./EventRow";
import type { TimelineItem } from "../../timeline/buildTimeline";

interface TimelineRowProps {
  item: TimelineItem;
  job: JobRead;
  onOpenSnapshot: (event: JobEventRead) => void;
}

export function TimelineRow({ item, job, onOpenSnapshot }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();

  switch (item.type) {
    case "title":
      return (
        <AppText role="heading" variant="heading">
          {t("jobs.history.title")}
        </AppText>
      );
    case "day":
      return <DayHeading time={item.time} />;
    case "event":
      return <EventRow item={item} onOpenSnapshot={onOpenSnapshot} />;
    case "attachments":
      return <AttachmentsRow item={item} job={job} />;
    case "comment":
      return <SentComment comment={item.comment} job={job} />;
    case "earlierComments":
      return <EarlierCommentsButton jobId={job.id} />;
  }
}
