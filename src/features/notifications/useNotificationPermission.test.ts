import { screen, waitFor } from "@testing-library/react-native";

import type { NotificationPermission } from "@/shared/services/notifications";
import { buildNotification, buildProject, buildUser } from "@test/factories";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { pressButton } from "@test/interactions";
import { mockNotifications, renderRegisteredApp, setAppState } from "@test/notifications";
import { restartApp } from "@test/renderApp";
import { http, server } from "@test/server";

const DENIED_MESSAGE = /Notifications are blocked on this phone/;
const project = buildProject();

function createServicesWithPermission(permission: NotificationPermission) {
  const services = createFakeServices();
  services.notificationPresenter.permission = permission;
  return services;
}

function mockOneProject() {
  server.use(http.get("/projects", ({ response }) => response(200).json([project])));
}

describe("the system prompt", () => {
  test("is not shown without a project", async () => {
    const services = createServicesWithPermission("undetermined");

    await renderRegisteredApp({ services });

    await screen.findByText("Create your first project");
    expect(services.notificationPresenter.promptCount).toBe(0);
  });

  test("is shown with the first project", async () => {
    const services = createServicesWithPermission("undetermined");
    mockOneProject();

    await renderRegisteredApp({ services });

    await waitFor(() => expect(services.notificationPresenter.promptCount).toBe(1));
  });

  test("is not shown while the Settings switch is off", async () => {
    const services = createServicesWithPermission("undetermined");
    mockOneProject();

    await renderRegisteredApp({ services, user: buildUser({ notificationsEnabled: false }) });

    await screen.findByText(project.name);
    expect(services.notificationPresenter.promptCount).toBe(0);
  });

  test("is not shown again after a restart", async () => {
    const services = createServicesWithPermission("undetermined");
    services.notificationPresenter.promptResult = "undetermined";
    mockOneProject();
    await renderRegisteredApp({ services });
    await waitFor(() => expect(services.notificationPresenter.promptCount).toBe(1));

    await restartApp(services);

    await screen.findByText(project.name);
    expect(services.notificationPresenter.promptCount).toBe(1);
  });

  test("is shown by Allow on the Activity tab", async () => {
    const services = createServicesWithPermission("undetermined");
    mockNotifications([buildNotification()]);
    await renderRegisteredApp({ services, path: "/activity" });

    await pressButton("Allow");

    expect(services.notificationPresenter.promptCount).toBe(1);
    await waitFor(() => expect(screen.queryByText("Allow")).not.toBeOnTheScreen());
  });
});

describe("a denied permission in Settings", () => {
  test("offers the phone's settings", async () => {
    const services = createServicesWithPermission("denied");
    await renderRegisteredApp({ services, path: "/settings" });

    await pressButton("Open Settings");

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("is read again when the app returns to the foreground", async () => {
    const services = createServicesWithPermission("denied");
    await renderRegisteredApp({ services, path: "/settings" });
    await screen.findByText(DENIED_MESSAGE);
    await setAppState("background");
    services.notificationPresenter.permission = "granted";

    await setAppState("active");

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
  });
});
