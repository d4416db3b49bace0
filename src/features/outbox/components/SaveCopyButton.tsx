import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSaveCopyMutation } from "@/features/attachments/useSaveCopyMutation";
import type { PickedMedia } from "@/shared/services/media";
import { AppButton } from "@/shared/ui";

interface SaveCopyButtonProps {
  media: PickedMedia;
}

export function SaveCopyButton({ media }: SaveCopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const saveCopyMutation = useSaveCopyMutation();

  return (
    <AppButton
      compact
      variant="tonal"
      label={t("outbox.saveCopy")}
      loading={saveCopyMutation.isPending}
      onPress={() => saveCopyMutation.mutate(media)}
    />
  );
}
