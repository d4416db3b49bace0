import { noop } from "@tanstack/react-query";

import { createApiClient } from "@/shared/api/client";
import { useServices } from "@/shared/services/useServices";
import { endSession } from "@/shared/session/sessionStore";
import { useSession } from "@/shared/session/useSession";

/** Returns a function that signs out at once, also offline. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const { token } = useSession();

  return function signOut() {
    // This call needs a client of its own, because ending the session aborts the session's client.
    // If it fails, the token stays valid on the server but no longer exists on the phone.
    createApiClient({ apiUrl: services.apiUrl, token }).POST("/auth/logout").catch(noop);
    return endSession(services);
  };
}
