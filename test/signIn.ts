import { fireEvent, screen } from "@testing-library/react-native";

import type { UserRead } from "@/shared/api/schema.generated";

import { fillField, pressButton, waitUntilEnabled } from "./interactions";
import { openLink } from "./linking";
import { http, server } from "./server";

/** Makes the server accept any code for `user`, with the token `token-of-<user id>`. */
export function mockSignIn(user: UserRead) {
  server.use(
    http.post("/auth/code", ({ response }) => response(204).empty()),
    http.post("/auth/verify", ({ response }) =>
      response(200).json({ token: `token-of-${user.id}`, user }),
    ),
  );
}

export async function submitEmail(email: string) {
  await fillField("Email", email);
  await pressButton("Send me a code");
}

export async function submitCode(code: string) {
  const field = await screen.findByLabelText("6-digit code");
  await waitUntilEnabled(field);
  // A complete code unmounts the field, so the later events of `fillField` would throw.
  fireEvent.changeText(field, code);
}

/** Goes from the sign-in screen to Home, or to the deep link `path`. */
export async function signInAs(user: UserRead, path?: string) {
  if (path) openLink(path);
  mockSignIn(user);
  await submitEmail(user.email);
  await submitCode("482913");
  await screen.findAllByRole("tab", { includeHiddenElements: true });
}
