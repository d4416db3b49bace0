import { setItemAsync } from "expo-secure-store";

import { secureTokenStore } from "./secureTokenStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  setItemAsync: jest.fn(),
}));

it("stores the token so that a locked phone can read it", async () => {
  await secureTokenStore.writeToken("abc");

  expect(setItemAsync).toHaveBeenCalledWith("sessionToken", "abc", {
    keychainAccessible: "afterFirstUnlock",
  });
});
