import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { showToast } from "@/shared/ui";

import { getMediaKind } from "../mediaRules";
import { removeCachedAttachment } from "./attachmentCache";
import { deleteAttachment } from "./attachmentCalls";

export function useDeleteAttachmentMutation(): UseMutationResult<void, Error, AttachmentRead> {
  const { t } = useTranslation();
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (attachment) => deleteAttachment(api, attachment.id),
    onSuccess: (_result, attachment) => {
      removeCachedAttachment(queryClient, attachment);
      showToast({ message: t(`attachments.${getMediaKind(attachment)}.deleted`) });
    },
  });
}
