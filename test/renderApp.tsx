import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderAsync, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import type { UserRead } from "@/shared/api/schema.generated";
import { closeSession, useProfileStore } from "@/shared/session/sessionStore";
import { clearUserStores } from "@/shared/session/userStores";

import { buildUser } from "./factories";
import { createFakeServices, type FakeServices } from "./fakes/createFakeServices";
import { openLink } from "./linking";

export const SESSION_TOKEN = "test-session-token";

interface RenderAppOptions {
  /** The deep link to open, such as "/jobs/<id>". */
  path?: string;
  /** The signed-in user, or null to start at sign-in. */
  user?: UserRead | null;
  isOnline?: boolean;
  services?: FakeServices;
}

async function mountApp(services: FakeServices, path: string) {
  openLink(path);
  await renderAsync(<App services={services} />);
}

/** Renders the whole app with fake services, and returns those services. */
export async function renderApp({
  path = "/",
  user = buildUser(),
  isOnline = true,
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  services.connectivityMonitor.setOnline(isOnline);
  if (user) {
    await services.tokenStore.writeToken(SESSION_TOKEN);
    useProfileStore.setState({ user });
  }
  await mountApp(services, path);
  return services;
}

/** Simulates a cold start: only AsyncStorage and the token store keep their content. */
export async function restartApp(services: FakeServices, path = "/") {
  await screen.unmountAsync();
  closeSession();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await clearUserStores();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? ""]));
  await mountApp(services, path);
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  await act(async () => services.connectivityMonitor.setOnline(isOnline));
}
