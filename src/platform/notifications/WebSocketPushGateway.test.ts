import type { PushMessage } from "@/shared/services/notifications";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { buildErrorResponse } from "@test/server";

import {
  getReconnectDelayMs,
  KEEPALIVE_INTERVAL_MS,
  READY_TIMEOUT_MS,
  WebSocketPushGateway,
} from "./WebSocketPushGateway";

const ONE_HOUR_MS = 3_600_000;

let sockets: FakeWebSocket[];
let messages: PushMessage[];
let fetchSpy: jest.SpyInstance;
let gateway: WebSocketPushGateway;

class FakeWebSocket {
  onopen?: () => void;
  onclose?: (event: { code: number }) => void;
  onmessage?: (event: { data: string }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn();
  readonly url: string;

  constructor(url: string) {
    this.url = url;
    sockets.push(this);
  }

  receiveFrame(frame: PushMessage) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
}

function getLastSocket() {
  const socket = sockets.at(-1);
  if (!socket) throw new Error("No WebSocket was opened");
  return socket;
}

async function registerGateway() {
  gateway.register("installation-token");
  await jest.advanceTimersByTimeAsync(0);
}

async function closeLastSocket(code: number, elapsedMs: number) {
  getLastSocket().onclose?.({ code });
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  sockets = [];
  messages = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  fetchSpy = jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response(null, { status: 204 }));
  const { tokenStore } = createFakeServices();
  await tokenStore.writeToken("session-token");
  gateway = new WebSocketPushGateway({
    apiUrl: "https://localhost/api",
    tokenStore,
    platform: "ios",
  });
  gateway.onMessage((message) => messages.push(message));
});

afterEach(() => {
  gateway.unregister();
  fetchSpy.mockRestore();
  jest.useRealTimers();
});

test("register sends the installation token to the server", async () => {
  await registerGateway();

  const request: Request = fetchSpy.mock.calls[0][0];
  expect(`${request.method} ${request.url}`).toBe("PUT https://localhost/api/me/device");
  expect(await request.json()).toEqual({ pushToken: "installation-token", platform: "ios" });
});

test("the session token goes in the first frame, not in the URL", async () => {
  await registerGateway();

  getLastSocket().onopen?.();

  expect(getLastSocket().url).toBe("wss://localhost/api/ws");
  expect(getLastSocket().send.mock.calls).toEqual([['{"token":"session-token"}']]);
});

test("a frame reaches the handler", async () => {
  await registerGateway();

  getLastSocket().receiveFrame({
    type: "change",
    projectId: "project-id",
    jobId: null,
    subject: "other",
    commentId: null,
  });

  expect(messages).toEqual([
    { type: "change", projectId: "project-id", jobId: null, subject: "other", commentId: null },
  ]);
});

test.each([1006, 1013, 4401])("close code %i reconnects while the token is valid", async (code) => {
  await registerGateway();

  await closeLastSocket(code, 1000);

  expect(sockets).toHaveLength(2);
  expect(messages).toEqual([]);
});

test("a 401 reports unauthenticated and stops reconnecting", async () => {
  await registerGateway();
  fetchSpy.mockResolvedValueOnce(buildErrorResponse(401, "unauthenticated"));

  await closeLastSocket(4401, ONE_HOUR_MS);

  expect(messages).toEqual([{ type: "unauthenticated" }]);
  expect(sockets).toHaveLength(1);
});

test("a failed device registration is retried", async () => {
  fetchSpy.mockRejectedValueOnce(new TypeError("Network request failed"));
  await registerGateway();

  await jest.advanceTimersByTimeAsync(1000);

  expect(fetchSpy).toHaveBeenCalledTimes(2);
  expect(sockets).toHaveLength(1);
});

test("a socket without a ready frame is replaced after the timeout", async () => {
  await registerGateway();

  await jest.advanceTimersByTimeAsync(READY_TIMEOUT_MS + 1000);

  expect(sockets).toHaveLength(2);
});

test("a socket with a ready frame stays open", async () => {
  await registerGateway();
  getLastSocket().receiveFrame({ type: "ready" });

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(sockets).toHaveLength(1);
});

test("an idle socket sends a keepalive frame at each interval", async () => {
  await registerGateway();
  getLastSocket().receiveFrame({ type: "ready" });

  await jest.advanceTimersByTimeAsync(2 * KEEPALIVE_INTERVAL_MS);

  expect(getLastSocket().send.mock.calls).toEqual([["ping"], ["ping"]]);
});

test("unregister stops the keepalive frames", async () => {
  await registerGateway();
  getLastSocket().receiveFrame({ type: "ready" });

  gateway.unregister();

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  expect(getLastSocket().send).not.toHaveBeenCalled();
});

test("a ready frame resets the backoff", async () => {
  await registerGateway();
  await closeLastSocket(1006, 1000);
  await closeLastSocket(1006, 2000);
  getLastSocket().receiveFrame({ type: "ready" });

  await closeLastSocket(1006, 1000);

  expect(sockets).toHaveLength(4);
});

test("a second register closes the first socket and ignores its frames", async () => {
  await registerGateway();
  const firstSocket = getLastSocket();

  await registerGateway();

  firstSocket.receiveFrame({ type: "ready" });
  expect(firstSocket.close).toHaveBeenCalled();
  expect(messages).toEqual([]);
});

test("unregister cancels a pending reconnect", async () => {
  await registerGateway();
  await closeLastSocket(1006, 0);

  gateway.unregister();

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  expect(sockets).toHaveLength(1);
});

test("unregister during the device registration opens no socket", async () => {
  gateway.register("installation-token");

  gateway.unregister();

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  expect(sockets).toEqual([]);
});

test.each([
  { failureCount: 0, maxDelayMs: 1000 },
  { failureCount: 3, maxDelayMs: 8000 },
  { failureCount: 2000, maxDelayMs: 30_000 },
])(
  "the delay after $failureCount failures is at most $maxDelayMs ms",
  ({ failureCount, maxDelayMs }) => {
    const delayMs = getReconnectDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  },
);
