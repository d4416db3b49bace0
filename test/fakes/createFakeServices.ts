import type { AppServices, ConnectivityMonitor, TokenStore } from "@/shared/services/AppServices";

import { API_URL } from "../server";
import { createFakeMediaServices } from "./createFakeMediaServices";
import { createFakeNotificationServices } from "./createFakeNotificationServices";

class InMemoryTokenStore implements TokenStore {
  private token: string | null = null;

  async readToken() {
    return this.token;
  }

  async writeToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}

class FakeConnectivityMonitor implements ConnectivityMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

export function createFakeServices() {
  return {
    apiUrl: API_URL,
    publicUrl: "https://benestare.example.com",
    privacyPolicyUrl: "https://example.com/privacy",
    supportEmail: "support@example.com",
    tokenStore: new InMemoryTokenStore(),
    connectivityMonitor: new FakeConnectivityMonitor(),
    crashReporter: { reportError: jest.fn() },
    fileSharer: { shareFile: jest.fn().mockResolvedValue(undefined) },
    textSharer: { shareText: jest.fn().mockResolvedValue(undefined) },
    urlOpener: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openInBrowser: jest.fn().mockResolvedValue(undefined),
    },
    systemSettings: { openAppSettings: jest.fn().mockResolvedValue(undefined) },
    ...createFakeMediaServices(),
    ...createFakeNotificationServices(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
