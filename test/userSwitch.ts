// The arrangement of the tests in which two users share one phone and one job.
import { screen } from "@testing-library/react-native";

import { sendComment, serveJobWithComments } from "./comments";
import { buildJob, buildProject, buildUser, CUSTOMER } from "./factories";
import { fillField, pressButton } from "./interactions";
import { mockProjects } from "./mockProjects";
import { renderApp, setOnline } from "./renderApp";

export const FIRST_USER = buildUser({ email: "marco@example.com" });
export const SECOND_USER = buildUser({ ...CUSTOMER, email: "giulia@example.com" });

export const DRAFT_TEXT = "Draft of the first user";
export const QUEUED_COMMENT_BODY = "Queued comment of the first user";

export const PROJECT = buildProject();
const JOB = buildJob({ projectId: PROJECT.id, description: "" });
export const JOB_PATH = `/jobs/${JOB.id}`;

export const DRAFT_FIELDS = [
  { draftKind: "comment", path: JOB_PATH, label: "Write a comment" },
  { draftKind: "job", path: `/projects/${PROJECT.id}/job-editor/${JOB.id}`, label: /^Description/ },
];

/** Serves `PROJECT` and `JOB` to every user. Returns the comments that the server receives. */
export function serveSharedJob() {
  mockProjects(PROJECT);
  return serveJobWithComments(JOB);
}

async function returnToHome() {
  await pressButton(/^(Back|Close)$/);
  await screen.findByRole("tab", { name: "Home" });
}

/** The first user types `DRAFT_TEXT` and returns to Home. */
export async function renderAppWithDraft(path: string, label: string | RegExp) {
  const services = await renderApp({ path, user: FIRST_USER });
  await fillField(label, DRAFT_TEXT);
  await returnToHome();
  return services;
}

/** The first user goes offline, sends `QUEUED_COMMENT_BODY` and returns to Home. */
export async function renderAppWithQueuedComment() {
  const services = await renderApp({ path: JOB_PATH, user: FIRST_USER });
  await screen.findByLabelText("Write a comment");
  await setOnline(services, false);
  await sendComment(QUEUED_COMMENT_BODY);
  await screen.findByText(QUEUED_COMMENT_BODY);
  await returnToHome();
  return services;
}
