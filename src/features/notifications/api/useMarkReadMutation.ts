import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { NotificationFilter } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

const SILENT_ERROR_CODES: ApiErrorCode[] = [
  "network_error",
  "internal_error",
  "database_unavailable",
];

interface MarkReadOptions {
  /** For a call that the user did not ask for: a failure shows no toast and leaves them unread. */
  isSilent: boolean;
}

export function useMarkReadMutation({
  isSilent,
}: MarkReadOptions): UseMutationResult<unknown, Error, NotificationFilter> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST("/notifications/read", { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications() }),
    meta: { skipInvalidation: true, handledErrorCodes: isSilent ? SILENT_ERROR_CODES : [] },
  });
}
