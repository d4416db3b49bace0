import { screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { setCommentDraft } from "@/features/comments/commentDrafts";
import { createDeferred } from "@test/createDeferred";
import { buildJob, buildProject, buildUser } from "@test/factories";
import { pressButton, pressElement } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { firePushMessage } from "@test/notifications";
import { readStorage } from "@test/readStorage";
import { renderApp, restartApp, SESSION_TOKEN, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

beforeEach(() => server.use(http.delete("/me", ({ response }) => response(204).empty())));

function failDeletion(failure: Response = buildErrorResponse(500, "internal_error")) {
  server.use(http.delete("/me", ({ response }) => response.untyped(failure)));
}

async function openDeletionDialog() {
  const services = await renderApp({ path: "/settings" });
  await pressButton(/^Delete account/);
  await screen.findByRole("heading", { name: "Delete your account?" });
  return services;
}

function getConfirmButton() {
  return screen.getByRole("button", { name: "Delete my account" });
}

async function confirmDeletion() {
  await waitFor(() => expect(getConfirmButton()).toBeEnabled());
  await pressElement(getConfirmButton());
}

describe("confirmation", () => {
  it("states the project and job counts", async () => {
    mockProjects(buildProject({ jobCount: 12 }), buildProject({ jobCount: 5 }));

    await openDeletionDialog();

    expect(await screen.findByText("2 projects with 17 jobs")).toBeOnTheScreen();
  });

  it("states only the memberships of a customer", async () => {
    mockProjects(buildProject({ role: "customer", jobCount: 9 }));

    await openDeletionDialog();

    expect(await screen.findByText("Your membership of 1 project")).toBeOnTheScreen();
    expect(screen.queryByText(/with \d+ jobs/)).not.toBeOnTheScreen();
  });

  it("is disabled until the counts have loaded", async () => {
    server.use(http.get("/projects", () => createDeferred().promise));

    await openDeletionDialog();

    expect(getConfirmButton()).toBeDisabled();
  });

  it("loads the counts on Retry after a server error", async () => {
    server.use(
      http.get("/projects", ({ response }) =>
        response.untyped(buildErrorResponse(500, "internal_error")),
      ),
    );
    await openDeletionDialog();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockProjects(buildProject({ jobCount: 1 }));

    await pressElement(retryButton);

    expect(await screen.findByText("1 project with 1 job")).toBeOnTheScreen();
  });

  it("needs a connection", async () => {
    const services = await openDeletionDialog();
    await screen.findByText("Your profile");

    await setOnline(services, false);

    expect(getConfirmButton()).toBeDisabled();
    expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  it("leads to sign-in", async () => {
    const services = await openDeletionDialog();

    await confirmDeletion();

    expect(await screen.findByText("Your account was deleted.")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it("removes the user's drafts from the phone", async () => {
    setCommentDraft(buildJob().id, "Half a sentence");
    await openDeletionDialog();

    await confirmDeletion();

    await screen.findByText("Your account was deleted.");
    expect(await readStorage()).not.toContain("Half a sentence");
  });

  it("removes the user's address when the socket closes and no response arrives", async () => {
    server.use(http.delete("/me", () => createDeferred().promise));
    const services = await openDeletionDialog();
    await confirmDeletion();

    await firePushMessage(services, { type: "unauthenticated" });

    await screen.findByText("Your account was deleted.");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("");
    expect(await readStorage()).not.toContain(buildUser().email);
  });

  it("is reported when only its response was lost", async () => {
    failDeletion(HttpResponse.error());
    await openDeletionDialog();
    await screen.findByText("Your profile");
    server.use(http.untyped.get("*/me", () => buildErrorResponse(401, "unauthenticated")));

    await confirmDeletion();

    await screen.findByText("Your account was deleted.");
    expect(await readStorage()).not.toContain(buildUser().email);
  });

  it("is reported as unconfirmed when the session ends after an unreachable server", async () => {
    const services = await openDeletionDialog();
    await screen.findByText("Your profile");
    server.use(http.untyped.all("*/me", () => HttpResponse.error()));
    await confirmDeletion();
    await screen.findByRole("button", { name: "Retry" });
    server.use(http.untyped.all("*", () => buildErrorResponse(401, "unauthenticated")));

    await restartApp(services);

    expect(await screen.findByText(/we couldn’t confirm the deletion/)).toBeOnTheScreen();
  });

  it("is not reported when the token had already expired", async () => {
    failDeletion(buildErrorResponse(401, "unauthenticated"));
    await openDeletionDialog();

    await confirmDeletion();

    expect(await screen.findByLabelText("Email")).toHaveDisplayValue(buildUser().email);
    expect(screen.getByText(/^You have been signed out/)).toBeOnTheScreen();
  });

  it("is not reported when the token expires after a failed request", async () => {
    failDeletion();
    const services = await openDeletionDialog();
    await confirmDeletion();
    await screen.findByRole("button", { name: "Retry" });

    await firePushMessage(services, { type: "unauthenticated" });

    expect(await screen.findByLabelText("Email")).toHaveDisplayValue(buildUser().email);
    expect(screen.getByText(/^You have been signed out/)).toBeOnTheScreen();
  });

  it("keeps the session after a server error", async () => {
    failDeletion();
    const services = await openDeletionDialog();

    await confirmDeletion();

    expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
    expect(await services.tokenStore.readToken()).toBe(SESSION_TOKEN);
  });

  it("cannot be retried from the toast once cancelled", async () => {
    failDeletion();
    await openDeletionDialog();
    await confirmDeletion();
    await screen.findByRole("button", { name: "Retry" });

    await pressButton("Cancel");

    expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
  });
});
