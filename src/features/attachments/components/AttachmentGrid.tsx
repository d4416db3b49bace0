import { type ReactElement, useState } from "react";

import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";

import { AttachmentMosaic } from "./AttachmentMosaic";
import { MediaViewer } from "./viewer/MediaViewer";

const MAX_TILE_COUNT_BY_VARIANT = { feed: 3, timeline: 5 };

interface AttachmentGridProps {
  job: JobRead;
  variant: keyof typeof MAX_TILE_COUNT_BY_VARIANT;
  /** The attachments to show, by default all. The viewer always pages through all of the job's. */
  attachments?: readonly AttachmentRead[];
}

/** A job's thumbnails, each of which opens the viewer. Renders nothing without attachments. */
export function AttachmentGrid(props: AttachmentGridProps): ReactElement | null {
  // Unmounting also closes the viewer when the last attachment is deleted.
  return props.job.attachments.length > 0 ? <NonEmptyGrid {...props} /> : null;
}

function NonEmptyGrid({
  job,
  variant,
  attachments = job.attachments,
}: AttachmentGridProps): ReactElement {
  // FlashList can recycle this component for another job while the viewer is open.
  const [selection, setSelection] = useState<{ jobId: string; index: number } | null>(null);

  return (
    <>
      <AttachmentMosaic
        attachments={attachments}
        jobAttachments={job.attachments}
        maxTileCount={MAX_TILE_COUNT_BY_VARIANT[variant]}
        onSelect={(index) => setSelection({ jobId: job.id, index })}
      />
      {selection?.jobId === job.id && (
        <MediaViewer job={job} initialIndex={selection.index} onClose={() => setSelection(null)} />
      )}
    </>
  );
}
