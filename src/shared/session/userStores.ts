import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { USER_STORAGE_KEY_PREFIX } from "./storageKeys";

interface PersistedStoreOptions<State> {
  name: string;
  /** Raise it whenever `schema` changes. Release 1.0 stored version 0. */
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /**
   * Converts the state of an earlier version to the input of `schema`.
   * Omit it while every change is a new field with a `.default()`.
   */
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
}

const resetCallbacks: (() => void)[] = [];
const restoreCallbacks: (() => Promise<void> | void)[] = [];

/** Creates an in-memory store that is reset at sign-out and when another user signs in. */
export function createUserStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

/**
 * Like `createUserStore`, and also restored from AsyncStorage before the first screen renders.
 * A stored state that fails `schema` is replaced with `initialState`.
 */
export function createPersistedUserStore<State>({
  name,
  version,
  schema,
  initialState,
  migrate = (storedState) => storedState,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: USER_STORAGE_KEY_PREFIX + name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      version,
      migrate,
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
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
