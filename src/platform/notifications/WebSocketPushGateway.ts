import { ApiError, hasErrorCode } from "@/shared/api/ApiError";
import { createApiClient, unwrapResponse } from "@/shared/api/client";
import type { ServerFrame } from "@/shared/api/frames";
import type { AuthenticationFrame, DevicePlatform } from "@/shared/api/schema.generated";
import type { TokenStore } from "@/shared/services/AppServices";
import type { PushGateway, PushMessage, PushMessageHandler } from "@/shared/services/notifications";

export const READY_TIMEOUT_MS = 15_000;
// Longer than READY_TIMEOUT_MS, because `send` throws while the socket is connecting.
export const KEEPALIVE_INTERVAL_MS = 25_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface WebSocketPushGatewayOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  platform: DevicePlatform;
}

/** Exponential backoff. The jitter spreads the reconnects of all phones after a server restart. */
export function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Receives the frames of the server's `/ws` endpoint. */
export class WebSocketPushGateway implements PushGateway {
  private readonly options: WebSocketPushGatewayOptions;
  private readonly handlers = new Set<PushMessageHandler>();
  private abortController: AbortController | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(options: WebSocketPushGatewayOptions) {
    this.options = options;
  }

  register(token: string): void {
    this.unregister();
    this.abortController = new AbortController();
    void this.runConnection(token, this.abortController.signal);
  }

  unregister(): void {
    this.abortController?.abort();
    clearTimeout(this.reconnectTimer);
    this.failureCount = 0;
  }

  onMessage(handler: PushMessageHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Runs one connection to its end, then schedules the next. */
  private async runConnection(pushToken: string, signal: AbortSignal): Promise<void> {
    let isTokenRefused = false;
    try {
      const sessionToken = await this.readSessionToken();
      await this.registerDevice(sessionToken, pushToken, signal);
      if (!signal.aborted) await this.receiveFrames(sessionToken, signal);
    } catch (error) {
      // Only a 401 ends the session. Close code 4401 also follows a first frame that was late.
      isTokenRefused = hasErrorCode(error, "unauthenticated");
    }

    if (signal.aborted) return;
    if (isTokenRefused) {
      this.emitMessage({ type: "unauthenticated" });
      return;
    }
    const delayMs = getReconnectDelayMs(this.failureCount);
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => void this.runConnection(pushToken, signal), delayMs);
  }

  private async readSessionToken(): Promise<string> {
    const token = await this.options.tokenStore.readToken();
    if (!token) throw new ApiError("unauthenticated", "tokenStore holds no session token");
    return token;
  }

  private async registerDevice(
    sessionToken: string,
    pushToken: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { apiUrl, platform } = this.options;
    const api = createApiClient({ apiUrl, token: sessionToken, signal });
    await unwrapResponse(api.PUT("/me/device", { body: { pushToken, platform } }));
  }

  /** Resolves when the socket closes, `signal` aborts, or no `ready` frame arrives in time. */
  private receiveFrames(sessionToken: string, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const socket = new WebSocket(`${this.options.apiUrl.replace(/^http/, "ws")}/ws`);
      const readyTimer = setTimeout(closeSocket, READY_TIMEOUT_MS);
      // A socket that the server dropped during a loss of signal fails only when it is written to.
      const keepaliveTimer = setInterval(() => socket.send("ping"), KEEPALIVE_INTERVAL_MS);

      function closeSocket(): void {
        clearTimeout(readyTimer);
        clearInterval(keepaliveTimer);
        signal.removeEventListener("abort", closeSocket);
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
        resolve();
      }

      signal.addEventListener("abort", closeSocket);
      socket.onclose = closeSocket;
      const authenticationFrame: AuthenticationFrame = { token: sessionToken };
      socket.onopen = () => socket.send(JSON.stringify(authenticationFrame));
      socket.onmessage = (event) => {
        const frame: ServerFrame = JSON.parse(event.data);
        if (frame.type === "ready") {
          clearTimeout(readyTimer);
          this.failureCount = 0;
        }
        this.emitMessage(frame);
      };
    });
  }

  private emitMessage(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
