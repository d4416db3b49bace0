import { act, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import type { NotificationFilter, NotificationRead } from "@/shared/api/schema.generated";
import type { PushMessage } from "@/shared/services/notifications";

import { buildPage } from "./factories";
import type { FakeServices } from "./fakes/createFakeServices";
import { renderApp } from "./renderApp";
import { http, server } from "./server";

export function mockNotifications(
  notifications: NotificationRead[],
  unreadCount = notifications.filter(({ readAt }) => readAt === null).length,
) {
  server.use(
    http.get("/notifications", ({ response }) =>
      response(200).json({ ...buildPage(notifications), unreadCount }),
    ),
  );
}

/** Returns the list that collects the bodies of `POST /notifications/read`. */
export function recordReadCalls() {
  const bodies: NotificationFilter[] = [];
  server.use(
    http.post("/notifications/read", async ({ request, response }) => {
      bodies.push(await request.json());
      return response(204).empty();
    }),
  );
  return bodies;
}

/** Like `renderApp`, in the foreground, and resolved once the push gateway is registered. */
export async function renderRegisteredApp(options?: Parameters<typeof renderApp>[0]) {
  AppState.currentState = "active";
  const services = await renderApp(options);
  await waitFor(() => expect(services.pushGateway.isRegistered).toBe(true));
  return services;
}

export async function firePushMessage(services: FakeServices, message: PushMessage) {
  await act(async () => services.pushGateway.fireMessage(message));
}

export function fireProjectChange(
  services: FakeServices,
  projectId: string,
  jobId: string | null = null,
) {
  return firePushMessage(services, {
    type: "change",
    projectId,
    jobId,
    subject: "other",
    commentId: null,
  });
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener(status)));
}
