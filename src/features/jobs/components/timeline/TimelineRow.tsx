import type { ReactElement } from "react";

import { SentComment } from "@/features/comments/components/SentComment";
import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";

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
  switch (item.type) {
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
