import { screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { createDeferred } from "@test/createDeferred";
import { buildJob, buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockJob, mockJobList, mockJobWrites } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { renderApp, restartApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const AMOUNT_LABEL = "Amount, before VAT";

const project = buildProject();
const job = buildJob({ projectId: project.id, title: "Bathroom fan", amount: null });
const feedPath = `/projects/${project.id}`;
const newJobPath = `${feedPath}/job-editor`;
const editPath = `${newJobPath}/${job.id}`;
const draftRowName = new RegExp(job.title);

async function startNewJob() {
  const services = await renderApp({ path: newJobPath });
  await fillField("Title", job.title);
  return services;
}

async function startEdit() {
  mockJob(job);
  const services = await renderApp({ path: editPath });
  await fillField("Title", "Kitchen fan");
  return services;
}

async function publishWithoutResponse() {
  await pressButton("Publish job");
  await screen.findByText("We couldn’t reach the server.");
}

beforeEach(() => mockProjects(project));

describe("during a slow publication", () => {
  /** Returns the function that lets the server respond. */
  async function startSlowPublication() {
    const pendingResponse = createDeferred();
    server.use(
      http.post("/projects/{project_id}/jobs", async ({ request, response }) => {
        const publishedJob = { ...job, id: (await request.json()).id };
        await pendingResponse.promise;
        mockJob(publishedJob);
        return response(201).json(publishedJob);
      }),
    );
    await renderApp({ path: feedPath });
    await pressButton("New job");
    await fillField("Title", job.title);
    await pressButton("Publish job");
    return pendingResponse.resolve;
  }

  it("locks the form", async () => {
    const sendResponse = await startSlowPublication();

    expect(screen.getByLabelText(AMOUNT_LABEL)).toBeDisabled();
    sendResponse();
    await screen.findByText("Job published");
  });

  it("reopens the draft only after the response, as an edit", async () => {
    const sendResponse = await startSlowPublication();
    await pressButton("Close");
    await pressButton("New job");
    await pressButton(draftRowName);
    await screen.findByText(/^This job is still being sent/);

    sendResponse();

    expect(await screen.findByRole("button", { name: "Save changes" })).toBeOnTheScreen();
  });
});

describe("after a lost response", () => {
  it("resends the unconfirmed body on Retry, then saves the difference as an edit", async () => {
    const requests = mockJobWrites(HttpResponse.error(), job, { ...job, amount: "300.00" });
    await startNewJob();
    await publishWithoutResponse();
    await fillField(AMOUNT_LABEL, "300");

    await pressButton("Retry");

    await screen.findByText("Job published");
    expect(requests.slice(1)).toMatchObject([
      requests[0],
      { path: `/jobs/${job.id}`, body: { version: 1, amount: "300.00" } },
    ]);
  });

  it("resends only the unconfirmed body after a restart, whatever was edited elsewhere", async () => {
    const requests = mockJobWrites(HttpResponse.error(), { ...job, amount: "90.00", version: 2 });
    const services = await startNewJob();
    await publishWithoutResponse();
    await restartApp(services, newJobPath);
    await pressButton(draftRowName);

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests).toEqual([requests[0], requests[0]]);
  });

  it("publishes the next job under a new id", async () => {
    const requests = mockJobWrites(HttpResponse.error(), { ...job, title: "Doorbell" });
    const services = await startNewJob();
    await publishWithoutResponse();
    await restartApp(services, newJobPath);
    await fillField("Title", "Doorbell");

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests[1]?.body.title).toBe("Doorbell");
    expect(requests[1]?.body.id).not.toBe(requests[0]?.body.id);
  });

  /** Loses a publication's response, enters `amountText`, and opens the feed that lists the job. */
  async function findPublishedJob(amountText: string) {
    const requests = mockJobWrites(HttpResponse.error());
    const services = await startNewJob();
    await publishWithoutResponse();
    await fillField(AMOUNT_LABEL, amountText);
    const publishedJob = { ...job, id: String(requests[0]?.body.id) };
    mockJobList([publishedJob]);
    mockJob(publishedJob);
    await restartApp(services, feedPath);
    await screen.findByText(job.title);
  }

  it("deletes an unchanged draft once its job is in the feed", async () => {
    await findPublishedJob("");

    await pressButton("New job");

    await screen.findByLabelText("Title");
    expect(screen.queryByText("Continue a draft")).toBeNull();
  });

  it("opens a changed draft as an edit once its job is in the feed", async () => {
    await findPublishedJob("300");
    await pressButton("New job");

    await pressButton(draftRowName);

    expect(await screen.findByText(/This job is already published/)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Edit job" })).toBeOnTheScreen();
  });
});

describe("draft of a new job", () => {
  it("is offered by an empty editor, beside the project's other drafts", async () => {
    const services = await startNewJob();
    await restartApp(services, newJobPath);
    await fillField("Title", "Doorbell");

    await restartApp(services, newJobPath);

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
    expect(screen.getByRole("button", { name: draftRowName })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Doorbell/ })).toBeOnTheScreen();
  });

  it("is not offered in another project", async () => {
    const otherProject = buildProject();
    mockProjects(project, otherProject);

    await restartApp(await startNewJob(), `/projects/${otherProject.id}/job-editor`);

    await screen.findByLabelText("Title");
    expect(screen.queryByText(job.title)).toBeNull();
  });

  it("opens after an offline restart", async () => {
    const services = await startNewJob();
    await setOnline(services, false);
    await restartApp(services, newJobPath);

    await pressButton(draftRowName);

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue(job.title);
  });

  it("is announced when the editor closes", async () => {
    await startNewJob();

    await pressButton("Close");

    expect(await screen.findByText("Draft saved")).toBeOnTheScreen();
  });

  it("is deleted by a confirmed discard", async () => {
    await restartApp(await startNewJob(), newJobPath);
    await pressButton(draftRowName);

    await pressButton("Discard");
    await pressButton("Discard draft");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
    expect(screen.queryByText(job.title)).toBeNull();
  });

  it("is deleted once published", async () => {
    mockJobWrites(job);
    const services = await startNewJob();
    await pressButton("Publish job");
    await screen.findByText("Job published");

    await restartApp(services, newJobPath);

    await screen.findByLabelText("Title");
    expect(screen.queryByText(job.title)).toBeNull();
  });
});

describe("draft of an edit", () => {
  it("is saved without a conflict after the provider marked the job as done", async () => {
    const requests = mockJobWrites({ ...job, title: "Kitchen fan", version: 3 });
    const services = await startEdit();
    mockJob({ ...job, status: "done", doneAt: job.createdAt, version: 2 });
    await restartApp(services, `/jobs/${job.id}`);
    await screen.findByRole("button", { name: "Reopen" });
    await pressButton("Job actions");
    await pressButton("Edit job");

    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests[0]?.body).toMatchObject({ version: 2, title: "Kitchen fan" });
  });

  it("stays readable after its job is deleted", async () => {
    const services = await startEdit();
    server.use(
      http.get("/jobs/{job_id}", ({ response }) =>
        response.untyped(buildErrorResponse(404, "not_found")),
      ),
    );

    await restartApp(services, editPath);

    await screen.findByText("This job was deleted");
    expect(screen.getByText("Kitchen fan")).toBeOnTheScreen();
  });
});
