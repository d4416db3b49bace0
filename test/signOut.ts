import { screen, userEvent } from "@testing-library/react-native";

/** Starts from any tab. */
export async function openSignOutDialog() {
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  await userEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByRole("heading", { name: "Sign out?" });
}

/** Goes from any tab to the sign-in screen. */
export async function signOut() {
  await openSignOutDialog();
  await userEvent.press(screen.getByRole("button", { name: /^Sign out( anyway)?$/ }));
  await screen.findByRole("heading", { name: "Sign in" });
}
