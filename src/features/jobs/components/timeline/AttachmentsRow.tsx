import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentGrid } from "@/features/attachments/components/AttachmentGrid";
import { getMediaKind } from "@/features/attachments/mediaRules";
import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { getActorKey } from "@/shared/utils/actors";

import { TimelineEntry } from "./TimelineEntry";
import type { AttachmentsItem } from "../../timeline/buildTimeline";

interface AttachmentsRowProps {
  item: AttachmentsItem;
  job: JobRead;
}

function getGroupKind(attachments: AttachmentRead[]): "photo" | "video" | "mixed" {
  const kinds = attachments.map(getMediaKind);
  if (!kinds.includes("video")) return "photo";
  return kinds.includes("photo") ? "mixed" : "video";
}

export function AttachmentsRow({ item, job }: AttachmentsRowProps): ReactElement {
  const { t } = useTranslation();
  const { uploader, attachments, time } = item;
  const actorKey = getActorKey(uploader, useCurrentUser().id);
  const files = t(`jobs.history.files.${getGroupKind(attachments)}`, { count: attachments.length });

  return (
    <TimelineEntry
      icon="photo-camera"
      tone="neutral"
      title={t(`jobs.history.${actorKey}.attached`, { name: uploader.displayName, files })}
      time={time}
    >
      <AttachmentGrid job={job} variant="timeline" attachments={attachments} />
    </TimelineEntry>
  );
}
