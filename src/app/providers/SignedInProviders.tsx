import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { createPersistOptions } from "@/shared/api/queryPersistence";
import type { UserRead } from "@/shared/api/schema.generated";
import { createSessionClients } from "@/shared/api/sessionClients";
import { ApiClientContext } from "@/shared/api/useApiClient";
import { SessionClientsContext, useSessionClients } from "@/shared/api/useSessionClients";
import { startSessionQueue } from "@/shared/offline/startSessionQueue";
import { useServices } from "@/shared/services/useServices";
import type { Session } from "@/shared/session/sessionStore";
import { CurrentUserContext, SessionContext } from "@/shared/session/useSession";

import { useRestoreUserFiles } from "./useRestoreUserFiles";

interface SignedInProvidersProps {
  session: Session;
  user: UserRead;
  children: ReactNode;
}

export function SignedInProviders({
  session,
  user,
  children,
}: SignedInProvidersProps): ReactElement {
  const services = useServices();
  const [clients] = useState(() => createSessionClients(services, session));
  const [persistOptions] = useState(() => createPersistOptions(user.id, session.signal));

  return (
    <SessionContext value={session}>
      <SessionClientsContext value={clients}>
        <CurrentUserContext value={user}>
          <ApiClientContext value={clients.api}>
            <PersistQueryClientProvider
              client={clients.queryClient}
              persistOptions={persistOptions}
            >
              <AfterRestore>{children}</AfterRestore>
            </PersistQueryClientProvider>
          </ApiClientContext>
        </CurrentUserContext>
      </SessionClientsContext>
    </SessionContext>
  );
}

/** Delays the first render and the queue until the saved cache and files are available. */
function AfterRestore({ children }: { children: ReactNode }): ReactNode {
  const clients = useSessionClients();
  const isCacheRestored = !useIsRestoring();
  const areFilesRestored = useRestoreUserFiles();
  const isRestored = isCacheRestored && areFilesRestored;

  useEffect(() => (isRestored ? startSessionQueue(clients) : undefined), [isRestored, clients]);

  return isRestored ? children : null;
}
