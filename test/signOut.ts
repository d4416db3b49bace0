import { screen } from "@testing-library/react-native";

import { pressButton, pressElement } from "./interactions";

/** Starts from any tab. */
export async function openSignOutDialog() {
  await pressElement(await screen.findByRole("tab", { name: "Settings" }));
  await pressButton("Sign out");
  await screen.findByRole("heading", { name: "Sign out?" });
}

/** Goes from any tab to the sign-in screen. */
export async function signOut() {
  await openSignOutDialog();
  await pressButton(/^Sign out( anyway)?$/);
  await screen.findByRole("heading", { name: "Sign in" });
}
