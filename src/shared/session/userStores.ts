import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { USER_STORAGE_KEY_PREFIX } from "./storageKeys";

const resetCallbacks: (() => void)[] = [];
const restoreCallbacks: (() => Promise<void> | void)[] = [];

/** Creates an in-memory store that is reset at sign-out and when another user signs in. */
export function createUserStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

/** Like `createUserStore`, and also restored from AsyncStorage before the first screen renders. */
export function createPersistedUserStore<State>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: USER_STORAGE_KEY_PREFIX + name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  resetCallbacks.push(() => store.setState(initialState, true));
  restoreCallbacks.push(store.persist.rehydrate);
  return store;
}

export async function restoreUserStores(): Promise<void> {
  await Promise.all(restoreCallbacks.map((restoreStore) => restoreStore()));
}

export async function clearUserStores(): Promise<void> {
  resetCallbacks.forEach((resetStore) => resetStore());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_STORAGE_KEY_PREFIX)));
}
