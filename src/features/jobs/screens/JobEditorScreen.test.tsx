import { fireEventAsync, screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { JobRead, MemberRead } from "@/shared/api/schema.generated";
import { buildJob, buildMember, buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockJob, mockJobList, mockJobWrites } from "@test/jobs";
import { mockMembers } from "@test/members";
import { mockProjects } from "@test/mockProjects";
import { renderApp, restartApp, setOnline } from "@test/renderApp";
import { buildErrorResponse } from "@test/server";

const AMOUNT_LABEL = "Amount, before VAT";

const project = buildProject();
const job = buildJob({ projectId: project.id, title: "Oven line", amount: null });
const feedPath = `/projects/${project.id}`;
const newJobPath = `${feedPath}/job-editor`;
const editPath = `${newJobPath}/${job.id}`;

async function startNewJob() {
  const services = await renderApp({ path: newJobPath });
  await fillField("Title", job.title);
  return services;
}

async function publishWithoutResponse() {
  await pressButton("Publish job");
  await screen.findByText("We couldn’t reach the server.");
}

beforeEach(() => mockProjects(project));

describe("new job", () => {
  it("publishes what was entered", async () => {
    const content = {
      description: "6 mm² cable",
      priority: "high",
      amount: "1234.50",
      status: "done",
    } as const;
    const requests = mockJobWrites({ ...job, ...content });
    await startNewJob();
    await fillField("Description", " 6 mm² cable ");
    await fillField(AMOUNT_LABEL, "1.234,5");
    await fireEventAsync.press(screen.getByRole("radio", { name: "High" }));
    await fireEventAsync.press(screen.getByRole("switch", { name: "Already done" }));

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests).toEqual([
      { path: `${feedPath}/jobs`, body: { id: expect.any(String), title: job.title, ...content } },
    ]);
  });

  it("shows a validation error instead of publishing", async () => {
    const requests = mockJobWrites();
    await startNewJob();
    await fillField(AMOUNT_LABEL, "-5");

    await pressButton("Publish job");

    expect(await screen.findByText("The amount can’t be negative.")).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it.each<[string, Partial<MemberRead>[]]>([
    ["1 customer will be notified", [{}, { notificationsEnabled: false }, { status: "invited" }]],
    ["No customer will be notified", [{ notificationsEnabled: false }]],
    ["Your customer will see it once they join", [{ status: "invited" }]],
  ])("says %j for the members %j", async (expectedText, memberFields) => {
    mockMembers(...memberFields.map(buildMember));

    await renderApp({ path: newJobPath });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("says that publishing needs a connection", async () => {
    await renderApp({ path: newJobPath, isOnline: false });

    expect(await screen.findByRole("button", { name: "Publish job" })).toBeDisabled();
    expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
  });
});

describe("retry after a lost response", () => {
  it("repeats the same request, also after a restart", async () => {
    const requests = mockJobWrites(HttpResponse.error(), job);
    const services = await startNewJob();
    await publishWithoutResponse();
    await restartApp(services, newJobPath);

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests).toEqual([requests[0], requests[0]]);
  });

  it("saves a later change as an edit", async () => {
    const requests = mockJobWrites(HttpResponse.error(), job, { ...job, amount: "960.00" });
    await startNewJob();
    await publishWithoutResponse();
    await fillField(AMOUNT_LABEL, "960");

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests[2]).toMatchObject({
      path: `/jobs/${job.id}`,
      body: { version: 1, amount: "960.00" },
    });
  });

  it("warns that a restored draft is already in the feed", async () => {
    const requests = mockJobWrites(HttpResponse.error());
    const services = await startNewJob();
    await publishWithoutResponse();
    mockJobList([{ ...job, id: String(requests[0]?.body.id) }]);
    await restartApp(services, feedPath);
    await screen.findByText(job.title);

    await pressButton("New job");

    expect(await screen.findByText(/This job is already published/)).toBeOnTheScreen();
  });
});

describe("draft", () => {
  it("survives an offline restart", async () => {
    const services = await startNewJob();
    await setOnline(services, false);

    await restartApp(services, newJobPath);

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue(job.title);
  });

  it("is announced when the editor closes", async () => {
    await startNewJob();

    await pressButton("Close");

    expect(await screen.findByText("Draft saved")).toBeOnTheScreen();
  });

  it("belongs to one project", async () => {
    const otherProject = buildProject();
    mockProjects(project, otherProject);
    const services = await startNewJob();

    await restartApp(services, `/projects/${otherProject.id}/job-editor`);

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
  });

  it("is emptied by a confirmed discard", async () => {
    await restartApp(await startNewJob(), newJobPath);

    await pressButton("Discard");
    await pressButton("Discard draft");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
  });

  it("is deleted once published", async () => {
    mockJobWrites(job);
    const services = await startNewJob();
    await pressButton("Publish job");
    await screen.findByText("Job published");

    await restartApp(services, newJobPath);

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
  });
});

describe("existing job", () => {
  const pricedJob: JobRead = { ...job, amount: "250.00" };
  const repricedJob: JobRead = { ...job, amount: "900.00", version: 2 };

  async function saveConflictingEdit() {
    mockJob(pricedJob);
    await renderApp({ path: editPath });
    await fillField("Title", "Hob line");
    mockJob(repricedJob);
    await pressButton("Save changes");
    await screen.findByText("Updated by someone else");
  }

  it("saves the edit with the version that the form was filled from", async () => {
    mockJob(pricedJob);
    const requests = mockJobWrites(pricedJob);
    await renderApp({ path: editPath });
    await fillField("Title", "Hob line");

    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests[0]?.body).toMatchObject({ version: 1, title: "Hob line", amount: "250.00" });
  });

  it("saves onto the other edit after a conflict", async () => {
    const requests = mockJobWrites(buildErrorResponse(409, "version_conflict"), repricedJob);
    await saveConflictingEdit();

    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests[1]?.body).toMatchObject({ version: 2, title: "Hob line", amount: "900.00" });
  });

  it("saves a change that reverts an edit whose response was lost", async () => {
    const requests = mockJobWrites(
      HttpResponse.error(),
      { ...job, title: "Hob line", version: 2 },
      job,
    );
    mockJob(job);
    await renderApp({ path: editPath });
    await fillField("Title", "Hob line");
    await pressButton("Save changes");
    await screen.findByText("We couldn’t reach the server.");

    await fillField("Title", job.title);
    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests[2]?.body).toMatchObject({ version: 2, title: job.title });
  });

  it("says why a locked job cannot be saved", async () => {
    mockJob({ ...job, billingStatus: "requested" });

    await renderApp({ path: editPath });

    expect(await screen.findByRole("button", { name: "Save changes" })).toBeDisabled();
    expect(screen.getByText(/Cancel the request to edit/)).toBeOnTheScreen();
  });
});
