import { createContext } from "react";

import { useRequiredContext } from "@/shared/utils/useRequiredContext";

import type { ApiClient } from "./client";

export const ApiClientContext = createContext<ApiClient | null>(null);

/** Returns the client of the current session, or one without a token on the sign-in screens. */
export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, "ApiClientContext");
}
