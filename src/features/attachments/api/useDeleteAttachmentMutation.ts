import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { useSessionClients } from "@/shared/api/useSessionClients";
import { deleteAttachment } from "@/shared/offline/deletions";
import { showToast } from "@/shared/ui";

import { getMediaKind } from "../mediaRules";

export function useDeleteAttachmentMutation(): UseMutationResult<void, Error, AttachmentRead> {
  const { t } = useTranslation();
  const clients = useSessionClients();

  return useMutation({
    mutationFn: ({ jobId, id }) => deleteAttachment(clients, jobId, id),
    onSuccess: (_result, attachment) =>
      showToast({ message: t(`attachments.${getMediaKind(attachment)}.deleted`) }),
  });
}
