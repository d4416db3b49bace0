import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { UserRead, UserUpdate } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { setCurrentUser } from "@/shared/session/sessionStore";

import { getDeletionStatus, setDeletionStatus } from "../accountDeletion";

/** Copies each fetched or saved profile into the session, which stores it for the next start. */
export function useCurrentUserSync(): void {
  const api = useApiClient();

  async function fetchCurrentUser(): Promise<UserRead> {
    const fetchedUser = await unwrapResponse(api.GET("/me"));
    // The account exists, so a deletion whose outcome was unknown has failed.
    if (getDeletionStatus() === "unknown") setDeletionStatus("none");
    return fetchedUser;
  }

  const {
    data: user,
    isFetchedAfterMount,
    isSuccess,
  } = useQuery({
    queryKey: queryKeys.currentUser(),
    queryFn: fetchCurrentUser,
  });

  useEffect(() => {
    if (isSuccess && isFetchedAfterMount) setCurrentUser(user);
  }, [user, isFetchedAfterMount, isSuccess]);
}

export function useUpdateUserMutation(
  handledErrorCodes: ApiErrorCode[] = [],
): UseMutationResult<UserRead, Error, UserUpdate> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so the last change wins.
    scope: { id: "currentUser" },
    mutationFn: (body) => unwrapResponse(api.PATCH("/me", { body })),
    onSuccess: (user) => {
      queryClient.setQueryData(queryKeys.currentUser(), user);
      setCurrentUser(user);
    },
    meta: { handledErrorCodes },
  });
}
