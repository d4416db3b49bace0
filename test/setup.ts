import { clearInterval, clearTimeout, setInterval, setTimeout } from "node:timers";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";
import { Image } from "expo-image";

import { i18n } from "@/shared/i18n/i18n";
import { closeSession } from "@/shared/session/sessionStore";
import { clearUserStores } from "@/shared/session/userStores";
import { dismissToast } from "@/shared/toast/toastStore";

import { server } from "./server";

configure({ asyncUtilTimeout: 10_000 });

// Responses and timers update the app outside `act`, and tests wait for them with `findBy`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Cache timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));

beforeEach(() => {
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
});

afterEach(async () => {
  cleanup();
  closeSession();
  dismissToast();
  await clearUserStores();
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
  server.resetHandlers();
  jest.clearAllMocks();
});

afterAll(() => server.close());
