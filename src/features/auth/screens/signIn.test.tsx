import { screen } from "@testing-library/react-native";
import { subMinutes } from "date-fns/subMinutes";
import { getLocales } from "expo-localization";
import { HttpResponse } from "msw";

import { buildUser } from "@test/factories";
import { fillField, pressButton, pressElement } from "@test/interactions";
import { renderApp, restartApp } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";
import { mockSignIn, submitCode, submitEmail } from "@test/signIn";

import { usePendingCodeStore } from "../pendingCodeStore";

beforeEach(() => mockSignIn(buildUser()));

function recordCodeRequests() {
  const requestBodies: unknown[] = [];
  server.use(
    http.post("/auth/code", async ({ request, response }) => {
      requestBodies.push(await request.json());
      return response(204).empty();
    }),
  );
  return requestBodies;
}

function failNextCodeRequest(failure: Response) {
  server.use(http.post("/auth/code", ({ response }) => response.untyped(failure), { once: true }));
}

function refuseEveryCode(remainingAttempts: number) {
  const body = { code: "invalid_code", message: "Refused", remainingAttempts };
  server.use(
    http.post("/auth/verify", ({ response }) =>
      response.untyped(HttpResponse.json(body, { status: 401 })),
    ),
  );
}

it("links to the privacy policy", async () => {
  const { urlOpener, privacyPolicyUrl } = await renderApp({ user: null });

  await pressButton("Privacy policy");

  expect(urlOpener.openUrl).toHaveBeenCalledWith(privacyPolicyUrl);
});

it("shows the support address on a phone without a mail app", async () => {
  const { urlOpener } = await renderApp({ user: null });
  urlOpener.openUrl.mockRejectedValue(new Error("No activity handles the intent"));

  await pressButton("Contact support");

  expect(await screen.findByText(/can open support@example\.com$/)).toBeOnTheScreen();
});

describe("email", () => {
  it("is trimmed and lowercased before it is sent", async () => {
    const requestBodies = recordCodeRequests();
    await renderApp({ user: null });

    await submitEmail(" Mario.Rossi@Example.com ");

    expect(await screen.findByText("Check your email")).toBeOnTheScreen();
    expect(requestBodies).toEqual([{ email: "mario.rossi@example.com", language: "en" }]);
  });

  it("is refused without a domain", async () => {
    await renderApp({ user: null });

    await submitEmail("mario@");

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it("is marked invalid when the server refuses it", async () => {
    failNextCodeRequest(buildErrorResponse(422, "validation_failed"));
    await renderApp({ user: null });

    await submitEmail("mario@example.invalid");

    expect(await screen.findByRole("alert")).toHaveTextContent(/^This address can’t receive email/);
  });

  it("is kept when the server is unreachable", async () => {
    failNextCodeRequest(HttpResponse.error());
    await renderApp({ user: null });

    await submitEmail("mario@example.com");

    expect(await screen.findByText("We couldn’t reach the server.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("mario@example.com");
  });

  it("is sent again by the toast's Retry", async () => {
    failNextCodeRequest(HttpResponse.error());
    await renderApp({ user: null });
    await submitEmail("mario@example.com");

    await pressButton("Retry");

    expect(await screen.findByText("Check your email")).toBeOnTheScreen();
  });

  it("gets the waiting time when rate limited", async () => {
    failNextCodeRequest(buildErrorResponse(429, "rate_limited", { "Retry-After": "810" }));
    await renderApp({ user: null });

    await submitEmail("mario@example.com");

    expect(
      await screen.findByText("Too many attempts. Try again in 14 minutes."),
    ).toBeOnTheScreen();
  });

  it("is asked for in Italian on an Italian phone", async () => {
    jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], languageCode: "it" }]);

    await renderApp({ user: null });

    expect(await screen.findByRole("button", { name: "Inviami un codice" })).toBeOnTheScreen();
  });
});

describe("code", () => {
  async function openCodeScreen() {
    const services = await renderApp({ user: null });
    await submitEmail("mario@example.com");
    await screen.findByText("Check your email");
    return services;
  }

  it("signs in as soon as it is complete", async () => {
    const services = await openCodeScreen();

    await submitCode("482 913");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
    expect(await services.tokenStore.readToken()).toBe(`token-of-${buildUser().id}`);
  });

  it("is still asked for after a restart", async () => {
    const services = await openCodeScreen();

    await restartApp(services);

    expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
    expect(screen.getByText("mario@example.com")).toBeOnTheScreen();
  });

  it("is not asked for after a restart once it has expired", async () => {
    const services = await openCodeScreen();
    usePendingCodeStore.setState({ sentAt: subMinutes(Date.now(), 11).getTime() });

    await restartApp(services);

    expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
  });

  it("can be entered without requesting another", async () => {
    const requestBodies = recordCodeRequests();
    await renderApp({ user: null });
    await fillField("Email", "mario@example.com");

    await pressButton("I already have a code");

    expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
    expect(requestBodies).toEqual([]);
  });

  it("must be requested again when no attempt remains", async () => {
    refuseEveryCode(0);
    await openCodeScreen();

    await submitCode("000000");

    expect(await screen.findByText(/Ask for a new one\.$/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send again" })).toBeEnabled();
  });

  it("shows the server's refusal", async () => {
    refuseEveryCode(4);
    await openCodeScreen();

    await submitCode("000000");

    expect(await screen.findByText("Invalid or expired code")).toBeOnTheScreen();
  });

  it("is refused while incomplete", async () => {
    await openCodeScreen();
    await fillField("6-digit code", "482");

    await pressButton("Sign in");

    expect(screen.getByText("Enter all 6 digits")).toBeOnTheScreen();
  });

  it("cannot be sent again during the countdown", async () => {
    await openCodeScreen();

    expect(screen.getByText(/^Send again in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send again" })).not.toBeOnTheScreen();
  });

  it("can be sent again after the countdown", async () => {
    await openCodeScreen();
    const requestBodies = recordCodeRequests();
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 31_000);
    const resendButton = await screen.findByRole("button", { name: "Send again" });
    clock.mockRestore();

    await pressElement(resendButton);

    expect(await screen.findByText("We sent you a new code.")).toBeOnTheScreen();
    expect(requestBodies).toHaveLength(1);
  });

  it("leads back to the entered email", async () => {
    await openCodeScreen();

    await pressButton("Change email");

    expect(await screen.findByLabelText("Email")).toHaveDisplayValue("mario@example.com");
  });
});

describe("display name", () => {
  it("is required", async () => {
    await renderApp({ user: buildUser({ isProfileComplete: false }) });

    await pressButton("Continue");

    expect(await screen.findByText("Enter your name.")).toBeOnTheScreen();
  });

  it("leads to Home once saved", async () => {
    server.use(http.patch("/me", ({ response }) => response(200).json(buildUser())));
    await renderApp({ user: buildUser({ isProfileComplete: false }) });
    await fillField("Display name", "Marco Ferri");

    await pressButton("Continue");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});
