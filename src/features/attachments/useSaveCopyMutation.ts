import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { PickedMedia } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";

/** Hands a file that cannot be uploaded to the share sheet. */
export function useSaveCopyMutation(): UseMutationResult<void, Error, PickedMedia> {
  const { fileSharer, userFileStore } = useServices();

  async function shareMedia({ fileName, mime }: PickedMedia): Promise<void> {
    const content = await userFileStore.readFile(fileName);
    await fileSharer.shareFile({ fileName, mimeType: mime, content });
  }

  return useMutation({ mutationFn: shareMedia, meta: { skipInvalidation: true } });
}
