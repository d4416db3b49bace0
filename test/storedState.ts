import AsyncStorage from "@react-native-async-storage/async-storage";

import { USER_STORAGE_KEY_PREFIX } from "@/shared/session/storageKeys";

/** Writes the AsyncStorage entry that the persisted store `name` had at `version`. */
export function writeStoredState(name: string, version: number, state: unknown): Promise<void> {
  return AsyncStorage.setItem(USER_STORAGE_KEY_PREFIX + name, JSON.stringify({ state, version }));
}
