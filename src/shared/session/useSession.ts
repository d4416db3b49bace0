import { createContext } from "react";

import type { UserRead } from "@/shared/api/schema.generated";
import { useRequiredContext } from "@/shared/utils/useRequiredContext";

import type { Session } from "./sessionStore";

export const SessionContext = createContext<Session | null>(null);
export const CurrentUserContext = createContext<UserRead | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useCurrentUser(): UserRead {
  return useRequiredContext(CurrentUserContext, "CurrentUserContext");
}
