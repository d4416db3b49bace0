import { act, screen, waitFor } from "@testing-library/react-native";

import { endSession } from "@/shared/session/sessionStore";
import { buildNotification, buildUser, CUSTOMER } from "@test/factories";
import { firePushMessage, renderRegisteredApp, setAppState } from "@test/notifications";
import { setOnline } from "@test/renderApp";
import { signInAs } from "@test/signIn";

test("the next user registers the same installation token", async () => {
  const services = await renderRegisteredApp();
  const { pushGateway } = services;
  const [firstToken] = pushGateway.registeredTokens;
  await act(() => endSession(services));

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
  const services = await renderRegisteredApp();
  const { pushGateway, backgroundFetcher } = services;

  await act(() => endSession(services));

  expect(pushGateway.isRegistered).toBe(false);
  expect(backgroundFetcher.isEnabled).toBe(false);
});

test("sign-out removes the presented notifications", async () => {
  const services = await renderRegisteredApp();
  const { notificationPresenter } = services;
  await notificationPresenter.presentNotification(buildNotification());

  await act(() => endSession(services));

  expect(notificationPresenter.presentedNotifications).toEqual([]);
});
