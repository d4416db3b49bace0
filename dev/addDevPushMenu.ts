import type { NotificationRead } from "@/shared/api/schema.generated";
import type { AppServices } from "@/shared/services/AppServices";
import { randomUUID } from "expo-crypto";
import { DevSettings, Platform } from "react-native";

import { FakePushGateway } from "./fakes/FakePushGateway";

function buildTestNotification(): NotificationRead {
  return {
    id: randomUUID(),
    kind: "job_created",
    title: "Test push",
    body: "Dev menu",
    quote: null,
    owner: { id: randomUUID(), displayName: "Dev menu" },
    role: "provider",
    amount: null,
    grossAmount: null,
    commentId: null,
    projectId: randomUUID(),
    projectName: "Dev menu",
    jobId: null,
    billingRequestId: null,
    invoiceId: null,
    createdAt: new Date().toISOString(),
    readAt: null,
  };
}

/** Returns `services` with a gateway that delivers both real pushes and those of the dev menu. */
export function addDevPushMenu(services: AppServices): AppServices {
  const { pushGateway: realGateway, notificationPresenter } = services;
  const fakeGateway = new FakePushGateway();
  realGateway.onMessage((message) => fakeGateway.fireMessage(message));

  function sendTestPush(): void {
    fakeGateway.fireMessage({ type: "push", notification: buildTestNotification() });
  }

  if (Platform.OS === "web") {
    // A browser has no dev menu: call sendTestPush() from its console.
    Object.assign(window, { sendTestPush });
  } else {
    DevSettings.addMenuItem("Send a test push", sendTestPush);
    DevSettings.addMenuItem("Show a test local notification", () => {
      void notificationPresenter.presentNotification(buildTestNotification());
    });
  }

  return {
    ...services,
    pushGateway: {
      register: (token) => realGateway.register(token),
      unregister: () => realGateway.unregister(),
      onMessage: (handler) => fakeGateway.onMessage(handler),
    },
  };
}
