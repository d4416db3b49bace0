// Testing Library ignores an event on a disabled element without an error. A form stays locked
// for a moment after its toast appears, so each of these waits until its element is enabled.
import { screen, userEvent, waitFor } from "@testing-library/react-native";

type RenderedElement = ReturnType<typeof screen.getByRole>;

export async function waitUntilEnabled(element: RenderedElement) {
  await waitFor(() => expect(element).toBeEnabled());
}

export async function pressElement(element: RenderedElement) {
  await waitUntilEnabled(element);
  await userEvent.press(element);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await waitUntilEnabled(field);
  await userEvent.paste(field, text);
}
