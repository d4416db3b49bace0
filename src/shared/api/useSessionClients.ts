import { createContext } from "react";

import { useRequiredContext } from "@/shared/utils/useRequiredContext";

import type { SessionClients } from "./sessionClients";

export const SessionClientsContext = createContext<SessionClients | null>(null);

export function useSessionClients(): SessionClients {
  return useRequiredContext(SessionClientsContext, "SessionClientsContext");
}
