import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { writeStoredState } from "@test/storedState";

import { USER_STORAGE_KEY_PREFIX } from "./storageKeys";
import { createPersistedUserStore, restoreUserStores } from "./userStores";

const initialState = { title: "" };
const noteStore = createPersistedUserStore({
  name: "note",
  version: 2,
  schema: z.object({ title: z.string() }),
  initialState,
  migrate: (storedState) => ({ title: z.object({ name: z.string() }).parse(storedState).name }),
});

it("restores a state of the current version", async () => {
  await writeStoredState("note", 2, { title: "Doorbell" });

  await restoreUserStores();

  expect(noteStore.getState()).toEqual({ title: "Doorbell" });
});

it("migrates a state of an earlier version", async () => {
  await writeStoredState("note", 1, { name: "Doorbell" });

  await restoreUserStores();

  expect(noteStore.getState()).toEqual({ title: "Doorbell" });
});

it.each([
  ["fails the schema", '{"version":2,"state":{"title":7}}'],
  ["fails the migration", '{"version":1,"state":null}'],
  ["is not JSON", '{"version":2,"sta'],
])("uses initialState when the stored entry %s", async (_description, storedText) => {
  await AsyncStorage.setItem(`${USER_STORAGE_KEY_PREFIX}note`, storedText);

  await restoreUserStores();

  expect(noteStore.getState()).toEqual(initialState);
});
