import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { HttpResponse } from "msw";

import { enqueueComment, enqueueUploads } from "@/shared/offline/queueActions";
import { buildPickedMedia } from "@test/attachments";
import { buildJob } from "@test/factories";
import { pressButton } from "@test/interactions";
import { readStorage } from "@test/readStorage";
import { renderApp, restartApp, SESSION_TOKEN } from "@test/renderApp";
import { http, server } from "@test/server";
import { openSignOutDialog, signOut } from "@test/signOut";

const JOB = buildJob();

describe("confirmation", () => {
  it("has no warning when everything was sent", async () => {
    await renderApp();

    await openSignOutDialog();

    expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
    expect(screen.queryByText(/will be lost/)).not.toBeOnTheScreen();
  });

  it("warns about queued comments and uploads", async () => {
    enqueueComment(JOB, "I’ll be there at nine.");
    enqueueUploads(JOB, [buildPickedMedia()]);
    await renderApp({ isOnline: false });

    await openSignOutDialog();

    expect(screen.getByText(/^2 changes or drafts haven’t been sent/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign out anyway" })).toBeOnTheScreen();
  });

  it("keeps the session and the queue when cancelled", async () => {
    enqueueComment(JOB, "I’ll be there at nine.");
    const services = await renderApp({ isOnline: false });
    await openSignOutDialog();

    await pressButton("Cancel");

    expect(await services.tokenStore.readToken()).toBe(SESSION_TOKEN);
    expect(await readStorage()).toContain("I’ll be there at nine.");
  });
});

describe("sign-out", () => {
  it("revokes the token on the server", async () => {
    const authorizationHeaders: unknown[] = [];
    server.use(
      http.post("/auth/logout", ({ request, response }) => {
        authorizationHeaders.push(request.headers.get("Authorization"));
        return response(204).empty();
      }),
    );
    await renderApp();

    await signOut();

    await waitFor(() => expect(authorizationHeaders).toEqual([`Bearer ${SESSION_TOKEN}`]));
  });

  it("deletes the token from the phone while offline", async () => {
    server.use(http.post("/auth/logout", ({ response }) => response.untyped(HttpResponse.error())));
    const services = await renderApp({ isOnline: false });

    await signOut();

    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it("lasts across a restart", async () => {
    const services = await renderApp();
    await signOut();

    await restartApp(services);

    expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("clears the image cache", async () => {
    await renderApp();

    await signOut();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
