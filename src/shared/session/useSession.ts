import { createContext } from "react";

import type { UserRead } from "@/shared/api/schema.generated";
import { useRequiredContext } from "@/shared/utils/useRequiredContext";

import type { SessionClients } from "./sessionClients";
import type { Session } from "./sessionStore";

export const SessionClientsContext = createContext<SessionClients | null>(null);
export const CurrentUserContext = createContext<UserRead | null>(null);

export function useSessionClients(): SessionClients {
  return useRequiredContext(SessionClientsContext, "SessionClientsContext");
}

export function useSession(): Session {
  return useSessionClients().session;
}

export function useCurrentUser(): UserRead {
  return useRequiredContext(CurrentUserContext, "CurrentUserContext");
}
