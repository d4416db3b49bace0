// The entries are as release 1.0 stored them. Never update them to a newer shape.
import { screen, waitFor } from "@testing-library/react-native";

import { serveJobWithComments } from "@test/comments";
import { buildJob, buildProject, PROVIDER } from "@test/factories";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp, SESSION_TOKEN } from "@test/renderApp";
import { writeStoredState } from "@test/storedState";

const RELEASE_1_0_VERSION = 0;

const project = buildProject();
const job = buildJob({ projectId: project.id, title: "Hallway dimmer", description: "" });
const comment = {
  kind: "comment",
  id: "3f0c5b1e-8a52-4d0e-9c7b-6e1f2a4d8b90",
  jobId: job.id,
  jobTitle: job.title,
  body: "The cable is too short",
};
const emptyFormValues = {
  title: "",
  description: "",
  priority: "normal",
  amountText: "",
  isAlreadyDone: false,
  files: [],
};

/** Starts the app on the profile of release 1.0 and its state of the store `name`. */
async function renderUpgradedApp(path: string, name: string, state: unknown) {
  const user = {
    id: PROVIDER.id,
    email: "marco@example.com",
    displayName: "Marco Ferri",
    language: "en",
    notificationsEnabled: true,
    isProfileComplete: true,
    createdAt: "2026-11-02T08:00:00Z",
  };
  await writeStoredState("profile", RELEASE_1_0_VERSION, { user });
  await writeStoredState(name, RELEASE_1_0_VERSION, state);
  const services = createFakeServices();
  await services.tokenStore.writeToken(SESSION_TOKEN);
  await renderApp({ path, services, user: null });
}

beforeEach(() => {
  mockProjects(project);
  serveJobWithComments(job);
});

it("opens the draft of a new job with its photo", async () => {
  const photo = { uri: "file:///cache/userFiles/bell.jpg", mime: "image/jpeg", sizeBytes: 80_000 };
  const draft = {
    base: { jobId: "9b2d7c44-1e0a-4f6b-8d35-0c7a5e9f1b22", version: 0, values: emptyFormValues },
    values: { ...emptyFormValues, title: "Doorbell", amountText: "60", files: [photo] },
  };

  await renderUpgradedApp(`/projects/${project.id}/job-editor`, "jobDrafts", {
    [project.id]: draft,
  });
  await pressButton(/Doorbell/);

  expect(await screen.findByDisplayValue("Doorbell")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("60")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
});

it("opens the draft of an edit", async () => {
  const values = { ...emptyFormValues, title: job.title };
  const draft = {
    base: { jobId: job.id, version: job.version, values },
    values: { ...values, description: "Two-way switch" },
  };

  await renderUpgradedApp(`/projects/${project.id}/job-editor/${job.id}`, "jobDrafts", {
    [job.id]: draft,
  });

  expect(await screen.findByDisplayValue("Two-way switch")).toBeOnTheScreen();
});

it("opens the draft of a comment", async () => {
  await renderUpgradedApp(`/jobs/${job.id}`, "commentDrafts", { [job.id]: "Back on Monday" });

  expect(await screen.findByDisplayValue("Back on Monday")).toBeOnTheScreen();
});

it("sends a queued comment", async () => {
  const receivedComments = serveJobWithComments(job);

  await renderUpgradedApp("/", "offlineQueue", { pendingItems: [comment], failedComments: [] });

  await waitFor(() =>
    expect(receivedComments).toMatchObject([{ id: comment.id, body: comment.body }]),
  );
});

it("keeps a refused comment", async () => {
  await renderUpgradedApp(`/jobs/${job.id}`, "offlineQueue", {
    pendingItems: [],
    failedComments: [{ ...comment, errorCode: "forbidden" }],
  });

  expect(await screen.findByText(comment.body)).toBeOnTheScreen();
  expect(screen.getByText("Not sent")).toBeOnTheScreen();
});
