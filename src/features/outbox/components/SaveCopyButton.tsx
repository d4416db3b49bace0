import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PickedMedia } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";
import { AppButton } from "@/shared/ui";

interface SaveCopyButtonProps {
  media: PickedMedia;
}

/** Hands a file that cannot be uploaded to the share sheet. */
export function SaveCopyButton({ media }: SaveCopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { fileSharer, userFileStore } = useServices();

  async function shareMedia(): Promise<void> {
    const content = await userFileStore.readFile(media.fileName);
    await fileSharer.shareFile({ fileName: media.fileName, mimeType: media.mime, content });
  }

  const shareMutation = useMutation({ mutationFn: shareMedia, meta: { skipInvalidation: true } });

  return (
    <AppButton
      compact
      variant="tonal"
      label={t("outbox.saveCopy")}
      loading={shareMutation.isPending}
      onPress={() => shareMutation.mutate()}
    />
  );
}
