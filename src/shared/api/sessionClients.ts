import { noop, type QueryClient } from "@tanstack/react-query";

import type { AppServices } from "@/shared/services/AppServices";
import { expireSession, type Session, useProfileStore } from "@/shared/session/sessionStore";

import { type ApiClient, createApiClient } from "./client";
import { type ErrorHandlerOptions, handleFailedCall } from "./errorHandler";
import { createQueryClient } from "./queryClient";
import { createRefreshScheduler, type RefreshScheduler } from "./refreshScheduler";

/** What code outside React needs in order to call the API and update the cache. */
export interface SessionClients extends RefreshScheduler {
  services: AppServices;
  session: Session;
  api: ApiClient;
  queryClient: QueryClient;
  /** Handles `error` like that of a query or mutation, without a toast. */
  handleBackgroundError: (error: unknown) => void;
}

/** Each session has its own API client and query cache, so no data passes to the next user. */
export function createSessionClients(services: AppServices, session: Session): SessionClients {
  const { token, signal } = session;
  const errorHandlerOptions: ErrorHandlerOptions = {
    signal,
    onUnauthenticated: () => void expireSession(services.tokenStore),
    onUnexpectedError: services.crashReporter.reportError,
  };
  const api = createApiClient({ apiUrl: services.apiUrl, token, signal });
  const queryClient = createQueryClient({
    ...errorHandlerOptions,
    onMutationSuccess: () => scheduler.scheduleRefresh({ type: "mutation" }),
  });
  const isPushEnabled = (): boolean =>
    useProfileStore.getState().user?.notificationsEnabled ?? true;
  const scheduler = createRefreshScheduler({ api, queryClient, isPushEnabled }, signal);

  function handleBackgroundError(error: unknown): void {
    const failedCall = { error, isSilent: true, retry: noop };
    handleFailedCall(queryClient, errorHandlerOptions, failedCall);
  }

  return { ...scheduler, services, session, api, queryClient, handleBackgroundError };
}
