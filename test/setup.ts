import { clearInterval, clearTimeout, setInterval, setTimeout } from "node:timers";
import { URL, URLSearchParams } from "node:url";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";
import { Image } from "expo-image";

import { setServerReachable } from "@/shared/api/useIsServerReachable";
import { i18n } from "@/shared/i18n/i18n";
import { closeSession } from "@/shared/session/sessionStore";
import { clearUserStores } from "@/shared/session/userStores";
import { dismissToast } from "@/shared/toast/toastStore";

import { server } from "./server";

configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
// This runs after the imports, because jest-expo finds a native module's mock by stack trace.
beforeAll(() => {
  Error.stackTraceLimit = 3;
});

// React reads this clock for each fiber, and the preset's `jest.fn` would record every call.
performance.now = Date.now;

// msw parses a URL for each handler of each call, which is slow with Expo's polyfill.
Object.assign(globalThis, { URL, URLSearchParams });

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
  setServerReachable(true);
  await clearUserStores();
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
  server.resetHandlers();
  jest.clearAllMocks();
});

afterAll(() => server.close());
