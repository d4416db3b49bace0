import { act, screen, waitFor } from "@testing-library/react-native";
import { delay, HttpResponse } from "msw";

import { endSession } from "@/shared/session/sessionStore";
import { USER_STORAGE_KEY_PREFIX } from "@/shared/session/storageKeys";
import { sendComment } from "@test/comments";
import { createDeferred } from "@test/createDeferred";
import { buildProject } from "@test/factories";
import { pressElement } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { readStorage } from "@test/readStorage";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";
import { signInAs } from "@test/signIn";
import { signOut } from "@test/signOut";
import {
  DRAFT_FIELDS,
  FIRST_USER,
  JOB_PATH,
  PROJECT,
  renderAppWithDraft,
  renderAppWithQueuedComment,
  SECOND_USER,
  serveSharedJob,
} from "@test/userSwitch";

// Longer than the persister's throttle of one second.
const PERSISTENCE_DELAY_MS = 1200;

/** The expected result is that nothing happens, so there is no condition to wait for. */
async function waitForPendingWrites() {
  await act(() => delay(PERSISTENCE_DELAY_MS));
}

async function renderAppWithPersistedProject() {
  await renderApp({ user: FIRST_USER });
  await waitFor(async () => expect(await readStorage()).toContain(PROJECT.name));
}

beforeEach(() => void serveSharedJob());

describe("after sign-out", () => {
  it("the sign-in screen does not show the previous address", async () => {
    await renderApp({ user: FIRST_USER });

    await signOut();

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("");
  });

  it("the app returns to the phone's language", async () => {
    const services = await renderApp({ user: { ...FIRST_USER, language: "it" } });
    await screen.findByRole("tab", { name: "Impostazioni" });

    await act(() => endSession(services));

    expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("picked and exported files are deleted", async () => {
    const services = await renderApp({ user: FIRST_USER });

    await signOut();

    expect(services.userFileStore.deleteAllFiles).toHaveBeenCalledTimes(1);
  });

  it("no user data is stored on the phone", async () => {
    await renderAppWithPersistedProject();

    await signOut();

    await waitForPendingWrites();
    expect(await readStorage()).not.toContain(USER_STORAGE_KEY_PREFIX);
  });
});

describe("the second user", () => {
  it("sees a skeleton instead of the first user's cached projects", async () => {
    await renderAppWithPersistedProject();
    await signOut();
    server.use(http.get("/projects", () => createDeferred().promise));

    await signInAs(SECOND_USER);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.queryByText(PROJECT.name)).not.toBeOnTheScreen();
  });

  it.each(DRAFT_FIELDS)(
    "does not get the first user's $draftKind draft",
    async ({ path, label }) => {
      await renderAppWithDraft(path, label);
      await signOut();

      await signInAs(SECOND_USER, path);

      expect(await screen.findByLabelText(label)).toHaveDisplayValue("");
    },
  );

  it("does not send the first user's queued comment", async () => {
    const receivedComments = serveSharedJob();
    const services = await renderAppWithQueuedComment();
    await signOut();
    await setOnline(services, true);
    await signInAs(SECOND_USER, JOB_PATH);

    // The queue is ordered, so an item of the first user would arrive before this one.
    await sendComment("Comment of the second user");

    await waitFor(() =>
      expect(receivedComments).toMatchObject([{ body: "Comment of the second user" }]),
    );
  });
});

describe("a late response to the first user", () => {
  /** Switches users while the first user's profile update waits for `lateResponse`. */
  async function switchUserDuringUpdate(lateResponse: Response) {
    const responseDelay = createDeferred();
    server.use(
      http.patch("/me", async ({ response }) => {
        await responseDelay.promise;
        return response.untyped(lateResponse);
      }),
    );
    await renderApp({ path: "/settings", user: FIRST_USER });
    await pressElement(await screen.findByRole("switch", { name: "Notifications" }));
    await signOut();
    await signInAs(SECOND_USER);
    await pressElement(screen.getByRole("tab", { name: "Settings" }));
    return { sendLateResponse: responseDelay.resolve };
  }

  it("does not replace the second user's profile", async () => {
    const { sendLateResponse } = await switchUserDuringUpdate(HttpResponse.json(FIRST_USER));

    sendLateResponse();

    await waitForPendingWrites();
    expect(screen.getByText(SECOND_USER.email)).toBeOnTheScreen();
    expect(await readStorage()).not.toContain(FIRST_USER.email);
  });

  it("does not sign the second user out", async () => {
    const { sendLateResponse } = await switchUserDuringUpdate(
      buildErrorResponse(401, "unauthenticated"),
    );

    sendLateResponse();

    await waitForPendingWrites();
    expect(screen.getByRole("heading", { name: SECOND_USER.displayName })).toBeOnTheScreen();
  });

  it("does not enter the second user's cache", async () => {
    const responseDelay = createDeferred();
    server.use(http.get("/projects", () => responseDelay.promise));
    await renderApp({ user: FIRST_USER });
    await signOut();
    mockProjects(buildProject({ name: "Bakery refit" }));
    await signInAs(SECOND_USER);
    await screen.findByText("Bakery refit");

    responseDelay.resolve();

    await waitForPendingWrites();
    expect(screen.queryByText(PROJECT.name)).not.toBeOnTheScreen();
    expect(await readStorage()).not.toContain(PROJECT.name);
  });
});
