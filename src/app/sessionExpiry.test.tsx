import { screen, waitFor } from "@testing-library/react-native";

import { sendComment } from "@test/comments";
import type { FakeServices } from "@test/fakes/createFakeServices";
import { readStorage } from "@test/readStorage";
import { renderApp, restartApp, SESSION_TOKEN, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";
import { signInAs } from "@test/signIn";
import {
  DRAFT_FIELDS,
  DRAFT_TEXT,
  FIRST_USER,
  JOB_PATH,
  PROJECT,
  QUEUED_COMMENT_BODY,
  renderAppWithDraft,
  renderAppWithQueuedComment,
  SECOND_USER,
  serveSharedJob,
} from "@test/userSwitch";

/** The server starts to refuse `SESSION_TOKEN`, which the app finds out when it reconnects. */
async function expireToken(services: FakeServices) {
  await setOnline(services, false);
  server.use(
    http.untyped.all("*", ({ request }) => {
      const isExpired = request.headers.get("Authorization") === `Bearer ${SESSION_TOKEN}`;
      return isExpired ? buildErrorResponse(401, "unauthenticated") : undefined;
    }),
  );
  await setOnline(services, true);
  await screen.findByRole("heading", { name: "Sign in" });
}

beforeEach(() => void serveSharedJob());

describe("an expired token", () => {
  it("leads to sign-in with the user's address filled in", async () => {
    const services = await renderApp({ user: FIRST_USER });
    await screen.findByText(PROJECT.name);

    await expireToken(services);

    expect(screen.getByText(/^You have been signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(FIRST_USER.email);
  });

  it("removes the cached projects from the phone", async () => {
    const services = await renderApp({ user: FIRST_USER });
    await waitFor(async () => expect(await readStorage()).toContain(PROJECT.name));

    await expireToken(services);

    expect(await readStorage()).not.toContain(PROJECT.name);
  });
});

describe("when the same user signs in again", () => {
  it("the queued comment is sent", async () => {
    const receivedComments = serveSharedJob();
    await expireToken(await renderAppWithQueuedComment());

    await signInAs(FIRST_USER);

    await waitFor(() => expect(receivedComments).toMatchObject([{ body: QUEUED_COMMENT_BODY }]));
  });

  it("the queued comment is sent although the app restarted in between", async () => {
    const receivedComments = serveSharedJob();
    const services = await renderAppWithQueuedComment();
    await expireToken(services);
    await restartApp(services);

    await signInAs(FIRST_USER);

    await waitFor(() => expect(receivedComments).toMatchObject([{ body: QUEUED_COMMENT_BODY }]));
  });

  it.each(DRAFT_FIELDS)("the $draftKind draft is kept", async ({ path, label }) => {
    const services = await renderAppWithDraft(path, label);
    await expireToken(services);

    await signInAs(FIRST_USER, path);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(DRAFT_TEXT);
  });
});

describe("when another user signs in", () => {
  it("the queued comment is not sent", async () => {
    const receivedComments = serveSharedJob();
    const services = await renderAppWithQueuedComment();
    await expireToken(services);
    await signInAs(SECOND_USER, JOB_PATH);

    // The queue is ordered, so an item of the first user would arrive before this one.
    await sendComment("Comment of the second user");

    await waitFor(() =>
      expect(receivedComments).toMatchObject([{ body: "Comment of the second user" }]),
    );
  });

  it.each(DRAFT_FIELDS)("the $draftKind draft is discarded", async ({ path, label }) => {
    const services = await renderAppWithDraft(path, label);
    await expireToken(services);

    await signInAs(SECOND_USER, path);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue("");
  });
});

it.each([
  { user: FIRST_USER, expectedCount: 0 },
  { user: SECOND_USER, expectedCount: 1 },
])(
  "the sign-in of $user.email deletes the stored files $expectedCount times",
  async ({ user, expectedCount }) => {
    const services = await renderApp({ user: FIRST_USER });
    await screen.findByText(PROJECT.name);
    await expireToken(services);

    await signInAs(user);

    expect(services.userFileStore.deleteAllFiles).toHaveBeenCalledTimes(expectedCount);
  },
);
