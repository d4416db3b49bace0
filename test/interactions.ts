import { screen, userEvent } from "@testing-library/react-native";

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
