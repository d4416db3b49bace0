import { useMemo } from "react";

import { buildAuthorizationHeaders } from "@/shared/api/client";
import type { RemoteFile } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";
import { useSession } from "@/shared/session/useSession";

/** Returns a stable object, so that a re-render does not reload the image or video. */
export function useAttachmentFile(
  attachmentId: string,
  variant: "content" | "thumbnail",
): RemoteFile {
  const { apiUrl } = useServices();
  const { token } = useSession();
  const uri = `${apiUrl}/attachments/${attachmentId}/${variant}`;
  return useMemo(() => ({ uri, headers: buildAuthorizationHeaders(token) }), [uri, token]);
}
