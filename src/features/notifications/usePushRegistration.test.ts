import { act, screen, waitFor } from "@testing-library/react-native";

import { endSession } from "@/shared/session/sessionStore";
import { buildUser, CUSTOMER } from "@test/factories";
import {
  buildNotification,
  firePushMessage,
  renderRegisteredApp,
  setAppState,
} from "@test/notifications";
import { setOnline } from "@test/renderApp";
import { signInAs } from "@test/signIn";

test("the next user registers the same installation token", async () => {
  const { pushGateway, tokenStore } = await renderRegisteredApp();
  const [firstToken] = pushGateway.registeredTokens;
  await act(() => endSession(tokenStore));

  await signInAs(buildUser(CUSTOMER));

  await waitFor(() => expect(pushGateway.registeredTokens).toEqual([firstToken, firstToken]));
});

test("the gateway stays registered in the background", async () => {
  const { pushGateway } = await renderRegisteredApp();

  await setAppState("background");

  expect(pushGateway.isRegistered).toBe(true);
});

test("a return to the foreground registers again", async () => {
  const { pushGateway } = await renderRegisteredApp();
  await setAppState("background");

  await setAppState("active");

  await waitFor(() => expect(pushGateway.registeredTokens).toHaveLength(2));
});

test("a restored connection registers again", async () => {
  const services = await renderRegisteredApp();
  await setOnline(services, false);

  await setOnline(services, true);

  await waitFor(() => expect(services.pushGateway.registeredTokens).toHaveLength(2));
});

test("an unauthenticated message leads to sign-in", async () => {
  const services = await renderRegisteredApp();

  await firePushMessage(services, { type: "unauthenticated" });

  expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
});

test("the background fetch stays enabled when the app is closed", async () => {
  const { backgroundFetcher } = await renderRegisteredApp();

  await screen.unmountAsync();

  expect(backgroundFetcher.isEnabled).toBe(true);
});

test("sign-out stops the gateway and the background fetch", async () => {
  const { pushGateway, backgroundFetcher, tokenStore } = await renderRegisteredApp();

  await act(() => endSession(tokenStore));

  expect(pushGateway.isRegistered).toBe(false);
  expect(backgroundFetcher.isEnabled).toBe(false);
});

test("sign-out removes the presented notifications", async () => {
  const { notificationPresenter, tokenStore } = await renderRegisteredApp();
  await notificationPresenter.presentNotification(buildNotification());

  await act(() => endSession(tokenStore));

  expect(notificationPresenter.presentedNotifications).toEqual([]);
});
