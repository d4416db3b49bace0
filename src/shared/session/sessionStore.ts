import AsyncStorage from "@react-native-async-storage/async-storage";
import { Image } from "expo-image";
import { getLocales } from "expo-localization";
import { z } from "zod";
import { create } from "zustand";

import type { UserRead } from "@/shared/api/schema.generated";
import { i18n } from "@/shared/i18n/i18n";
import { toSupportedLanguage } from "@/shared/i18n/language";
import type { AppServices, TokenStore } from "@/shared/services/AppServices";
import { dismissToast, showToast } from "@/shared/toast/toastStore";

import { QUERY_CACHE_STORAGE_KEY } from "./storageKeys";
import { clearUserStores, createPersistedUserStore, restoreUserStores } from "./userStores";

export interface Session {
  token: string;
  /** Aborted when the session ends, which cancels its running calls. */
  signal: AbortSignal;
}

interface SessionState {
  session: Session | null;
  abortController: AbortController | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  abortController: null,
}));

const userSchema: z.ZodType<UserRead> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  phoneNumber: z.string().nullable().default(null),
  language: z.enum(["en", "it"]),
  notificationsEnabled: z.boolean(),
  isProfileComplete: z.boolean(),
  createdAt: z.string(),
});

/** The user whose data is on this phone. It outlives an expired token, but not a sign-out. */
export const useProfileStore = createPersistedUserStore({
  name: "profile",
  version: 2,
  schema: z.object({ user: userSchema.nullable() }),
  initialState: { user: null },
});

/** Applies the stored user's language, or the device's when no user is stored. */
export function applyStoredLanguage(): void {
  const { user } = useProfileStore.getState();
  void i18n.changeLanguage(user?.language ?? toSupportedLanguage(getLocales()[0].languageCode));
}

export function setCurrentUser(user: UserRead): void {
  const previousLanguage = useProfileStore.getState().user?.language;
  useProfileStore.setState({ user });
  // An unchanged `user.language` must not undo a selected language that is still being saved.
  if (user.language !== previousLanguage) applyStoredLanguage();
}

async function deleteUserData({ userFileStore }: AppServices): Promise<void> {
  await clearUserStores();
  applyStoredLanguage();
  userFileStore.deleteAllFiles();
}

function openSession(token: string): void {
  const abortController = new AbortController();
  useSessionStore.setState({ session: { token, signal: abortController.signal }, abortController });
}

/** Forgets the session in memory and cancels its calls. Stored data is left alone. */
export function closeSession(): void {
  useSessionStore.getState().abortController?.abort();
  useSessionStore.setState({ session: null, abortController: null });
}

/** Loads the stored session at app start. Needs no connection. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  // Android remounts the app in a running process, whose session may still have calls in flight.
  if (useSessionStore.getState().session) return;
  await restoreUserStores();
  applyStoredLanguage();
  const token = await tokenStore.readToken();
  const { user } = useProfileStore.getState();
  // The iOS keychain survives a reinstall and the profile does not, so both must be present.
  if (token && user) openSession(token);
}

export async function startSession(
  services: AppServices,
  token: string,
  user: UserRead,
): Promise<void> {
  const isSameUser = useProfileStore.getState().user?.id === user.id;
  if (!isSameUser) await deleteUserData(services);
  await services.tokenStore.writeToken(token);
  dismissToast();
  setCurrentUser(user);
  openSession(token);
}

async function deleteTokenAndCaches(tokenStore: TokenStore): Promise<void> {
  await Promise.all([
    tokenStore.deleteToken(),
    AsyncStorage.removeItem(QUERY_CACHE_STORAGE_KEY),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

/** Handles a token that the server refused. Drafts and the offline queue wait for the same user. */
export async function expireSession(tokenStore: TokenStore): Promise<void> {
  if (!useSessionStore.getState().session) return;
  closeSession();
  showToast({ message: i18n.t("errors.codes.unauthenticated") });
  await deleteTokenAndCaches(tokenStore);
}

/** Removes all of the user's data from this phone. */
export async function endSession(services: AppServices): Promise<void> {
  closeSession();
  dismissToast();
  await Promise.all([deleteTokenAndCaches(services.tokenStore), deleteUserData(services)]);
}
