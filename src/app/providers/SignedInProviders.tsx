import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactElement, type ReactNode, useState } from "react";

import { createApiClient } from "@/shared/api/client";
import { createQueryClient } from "@/shared/api/queryClient";
import { createPersistOptions } from "@/shared/api/queryPersistence";
import type { UserRead } from "@/shared/api/schema.generated";
import { ApiClientContext } from "@/shared/api/useApiClient";
import { useServices } from "@/shared/services/useServices";
import { expireSession, type Session } from "@/shared/session/sessionStore";
import { CurrentUserContext, SessionContext } from "@/shared/session/useSession";

interface SignedInProvidersProps {
  session: Session;
  user: UserRead;
  children: ReactNode;
}

/** Each session has its own API client and query cache, so no data passes to the next user. */
export function SignedInProviders({
  session,
  user,
  children,
}: SignedInProvidersProps): ReactElement {
  const { apiUrl, crashReporter, tokenStore } = useServices();
  const { token, signal } = session;
  const [apiClient] = useState(() => createApiClient({ apiUrl, token, signal }));
  const [persistOptions] = useState(() => createPersistOptions(user.id, signal));
  const [queryClient] = useState(() =>
    createQueryClient({
      signal,
      onUnauthenticated: () => void expireSession(tokenStore),
      onUnexpectedError: crashReporter.reportError,
    }),
  );

  return (
    <SessionContext value={session}>
      <CurrentUserContext value={user}>
        <ApiClientContext value={apiClient}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <AfterCacheRestore>{children}</AfterCacheRestore>
          </PersistQueryClientProvider>
        </ApiClientContext>
      </CurrentUserContext>
    </SessionContext>
  );
}

/** Delays the first render until the cache is read, so cached screens show no skeleton. */
function AfterCacheRestore({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}
