import type { ReactElement } from "react";

import { AttachmentThumbnail } from "@/features/attachments/components/AttachmentThumbnail";
import type { BillingRequestLineRead } from "@/shared/api/schema.generated";
import { sizes } from "@/shared/theme";
import { TonalIcon, useIsCompactLayout } from "@/shared/ui";

interface LineThumbnailProps {
  line: BillingRequestLineRead;
}

/** Renders nothing in the compact layout, where the title and amount need the width. */
export function LineThumbnail({ line }: LineThumbnailProps): ReactElement | null {
  const isCompact = useIsCompactLayout();

  if (isCompact) return null;
  if (line.thumbnailAttachmentId === null) return <TonalIcon icon="handyman" tone="neutral" />;
  return <AttachmentThumbnail attachmentId={line.thumbnailAttachmentId} size={sizes.iconBox} />;
}
