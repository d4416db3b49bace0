import type { TokenStore } from "@/shared/services/AppServices";

export const BROWSER_TOKEN_KEY = "benestare.preview.token";

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(BROWSER_TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(BROWSER_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(BROWSER_TOKEN_KEY),
};
