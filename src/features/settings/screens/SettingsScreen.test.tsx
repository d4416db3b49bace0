import { screen, waitFor } from "@testing-library/react-native";

import type { UserRead } from "@/shared/api/schema.generated";
import * as appConfig from "@/shared/config/appConfig";
import type { NotificationPermission } from "@/shared/services/notifications";
import { useProfileStore } from "@/shared/session/sessionStore";
import { createDeferred } from "@test/createDeferred";
import { buildUser } from "@test/factories";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { fillField, pressButton, pressElement } from "@test/interactions";
import { renderApp, restartApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

function recordProfileUpdates() {
  const requestBodies: unknown[] = [];
  server.use(
    http.patch("/me", async ({ request, response }) => {
      const body = await request.json();
      requestBodies.push(body);
      return response(200).json(buildUser(body));
    }),
  );
  return requestBodies;
}

function failProfileUpdates() {
  server.use(
    http.patch("/me", ({ response }) =>
      response.untyped(buildErrorResponse(500, "internal_error")),
    ),
  );
}

function suspendProfileUpdates() {
  server.use(http.patch("/me", () => createDeferred().promise));
}

it("shows who is signed in", async () => {
  await renderApp({ path: "/settings", user: buildUser({ email: "marco@example.com" }) });

  expect(await screen.findByRole("heading", { name: "Marco Ferri" })).toBeOnTheScreen();
  expect(screen.getByText("marco@example.com")).toBeOnTheScreen();
});

it("shows the app's version", async () => {
  jest.spyOn(appConfig, "getAppVersion").mockReturnValue("1.2.3");

  await renderApp({ path: "/settings" });

  expect(await screen.findByText("Benestare 1.2.3")).toBeOnTheScreen();
});

it("writes to the support address", async () => {
  const { urlOpener } = await renderApp({ path: "/settings" });

  await pressButton("Contact support");

  expect(urlOpener.openUrl).toHaveBeenCalledWith("mailto:support@example.com");
});

describe("display name", () => {
  async function submitDisplayName(displayName: string) {
    await pressButton(/^Display name/);
    await fillField("Display name", displayName);
    await pressButton("Save");
  }

  it("is saved trimmed", async () => {
    const requestBodies = recordProfileUpdates();
    await renderApp({ path: "/settings" });

    await submitDisplayName(" Ferri Impianti ");

    expect(await screen.findByRole("heading", { name: "Ferri Impianti" })).toBeOnTheScreen();
    expect(requestBodies).toEqual([{ displayName: "Ferri Impianti" }]);
  });

  it("is refused when too long", async () => {
    await renderApp({ path: "/settings" });

    await submitDisplayName("a".repeat(61));

    expect(await screen.findByText("Use at most 60 characters.")).toBeOnTheScreen();
  });

  it("is the stored one again after an abandoned edit", async () => {
    await renderApp({ path: "/settings" });
    await pressButton(/^Display name/);
    await fillField("Display name", "Ferri Imp");
    await pressButton("Close");

    await pressButton(/^Display name/);

    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Marco Ferri");
  });

  it("stays in the form after a server error", async () => {
    failProfileUpdates();
    await renderApp({ path: "/settings" });

    await submitDisplayName("Ferri Impianti");

    expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Ferri Impianti");
  });
});

describe("phone number", () => {
  async function submitPhoneNumber(phoneNumber: string) {
    await renderApp({ path: "/settings" });
    await pressButton(/^Phone number/);
    await fillField("Phone number", phoneNumber);
    await pressButton("Save");
  }

  it("is shown once saved", async () => {
    recordProfileUpdates();

    await submitPhoneNumber(" +39 02 1234567 ");

    expect(await screen.findByRole("button", { name: "+39 02 1234567" })).toBeOnTheScreen();
  });

  it("gets an example when the server refuses it", async () => {
    server.use(http.untyped.patch("*/me", () => buildErrorResponse(422, "validation_failed")));

    await submitPhoneNumber("call the office");

    expect(await screen.findByRole("alert")).toHaveTextContent(/^Enter one phone number/);
  });
});

describe("language", () => {
  async function openLanguageSheet() {
    await pressButton(/^Language/);
  }

  async function selectItalian() {
    await openLanguageSheet();
    await pressElement(await screen.findByRole("radio", { name: "Italiano" }));
  }

  it("applies before the server responds", async () => {
    suspendProfileUpdates();
    await renderApp({ path: "/settings" });

    await selectItalian();

    expect(await screen.findByRole("tab", { name: "Impostazioni" })).toBeOnTheScreen();
  });

  it("is saved in the account", async () => {
    const requestBodies = recordProfileUpdates();
    await renderApp({ path: "/settings" });

    await selectItalian();

    await waitFor(() => expect(requestBodies).toEqual([{ language: "it" }]));
  });

  it("stays applied when the first profile fetch responds during the save", async () => {
    const responseDelay = createDeferred();
    server.use(
      http.get("/me", async ({ response }) => {
        await responseDelay.promise;
        return response(200).json(buildUser({ displayName: "Ferri Impianti", language: "en" }));
      }),
    );
    suspendProfileUpdates();
    await renderApp({ path: "/settings" });
    await selectItalian();

    responseDelay.resolve();

    await screen.findByRole("heading", { name: "Ferri Impianti" });
    expect(screen.getByRole("tab", { name: "Impostazioni" })).toBeOnTheScreen();
  });

  it("is applied again by Retry after a server error", async () => {
    failProfileUpdates();
    await renderApp({ path: "/settings" });
    await selectItalian();
    const retryButton = await screen.findByRole("button", { name: "Riprova" });
    recordProfileUpdates();

    await pressElement(retryButton);

    expect(await screen.findByRole("tab", { name: "Impostazioni" })).toBeOnTheScreen();
  });

  it("is kept after an offline restart", async () => {
    recordProfileUpdates();
    const services = await renderApp({ path: "/settings" });
    await selectItalian();
    await waitFor(() => expect(useProfileStore.getState().user?.language).toBe("it"));
    await setOnline(services, false);

    await restartApp(services);

    expect(await screen.findByRole("tab", { name: "Impostazioni" })).toBeOnTheScreen();
  });

  it("reverts after a server error, which it reports in the selected language", async () => {
    failProfileUpdates();
    await renderApp({ path: "/settings" });

    await selectItalian();

    expect(await screen.findByText(/^Qualcosa è andato storto/)).toBeOnTheScreen();
    expect(await screen.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
  });

  it("needs a connection", async () => {
    await renderApp({ path: "/settings", isOnline: false });

    await openLanguageSheet();

    expect(await screen.findByRole("radio", { name: "Italiano" })).toBeDisabled();
  });
});

describe("notification switch", () => {
  function findSwitch() {
    return screen.findByRole("switch", { name: "Notifications" });
  }

  function renderWithPermission(permission: NotificationPermission, user: UserRead = buildUser()) {
    const services = createFakeServices();
    services.notificationPresenter.permission = permission;
    return renderApp({ path: "/settings", user, services });
  }

  it("is saved in the account", async () => {
    const requestBodies = recordProfileUpdates();
    await renderApp({ path: "/settings" });

    await pressElement(await findSwitch());

    await waitFor(() => expect(requestBodies).toEqual([{ notificationsEnabled: false }]));
  });

  it("moves before the server responds", async () => {
    suspendProfileUpdates();
    await renderApp({ path: "/settings" });

    await pressElement(await findSwitch());

    expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen();
  });

  it("moves back after a server error", async () => {
    failProfileUpdates();
    await renderApp({ path: "/settings" });

    await pressElement(await findSwitch());

    expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
    expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
  });

  it("needs a connection", async () => {
    await renderApp({ path: "/settings", isOnline: false });

    expect(await findSwitch()).toBeDisabled();
    expect(screen.getByText("You need a connection to change these settings.")).toBeOnTheScreen();
  });

  it("asks for the phone's permission when turned on", async () => {
    recordProfileUpdates();
    const services = await renderWithPermission(
      "undetermined",
      buildUser({ notificationsEnabled: false }),
    );

    await pressElement(await findSwitch());

    expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
    expect(services.notificationPresenter.promptCount).toBe(1);
  });

  it("promises only emails when the permission is denied", async () => {
    await renderWithPermission("denied");

    expect(await screen.findByText("By email only")).toBeOnTheScreen();
  });
});
