import { fireEventAsync, screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { JobRead, MemberRead } from "@/shared/api/schema.generated";
import { buildJob, buildMember, buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockJob, mockJobWrites, renderJobDetail, selectCalendarDate } from "@test/jobs";
import { mockMembers } from "@test/members";
import { mockProjects } from "@test/mockProjects";
import { renderApp } from "@test/renderApp";
import { buildErrorResponse } from "@test/server";
import { writeStoredState } from "@test/storedState";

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

beforeEach(() => mockProjects(project));

describe("new job", () => {
  it("publishes what was entered", async () => {
    const content = {
      description: "6 mm² cable",
      priority: "high",
      amount: "1234.50",
      isBillable: false,
      status: "done",
    } as const;
    const requests = mockJobWrites({ ...job, ...content });
    await startNewJob();
    await fillField("Description", " 6 mm² cable ");
    await fillField(AMOUNT_LABEL, "1.234,5");
    await fireEventAsync.press(screen.getByRole("radio", { name: "High" }));
    await fireEventAsync.press(screen.getByRole("switch", { name: "Already done" }));
    await fireEventAsync.press(screen.getByRole("switch", { name: "No charge" }));

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests).toEqual([
      {
        path: `${feedPath}/jobs`,
        body: {
          id: expect.any(String),
          title: job.title,
          plannedDate: null,
          priceItems: [],
          ...content,
        },
      },
    ]);
  });

  it("publishes a planned day", async () => {
    const requests = mockJobWrites({ ...job, plannedDate: "2027-01-12" });
    await startNewJob();
    await pressButton(/^Planned for/);
    await selectCalendarDate("2027-01-12");

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests[0]?.body.plannedDate).toBe("2027-01-12");
  });

  it("does not mention VAT when none is due", async () => {
    mockProjects({ ...project, vatRate: "0.00" });

    await renderApp({ path: newJobPath });

    expect(await screen.findByLabelText("Amount")).toBeOnTheScreen();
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

it("duplicates a job's text and prices under a new id", async () => {
  const priceItems = [{ description: "Labour", quantity: "2.00", unitPrice: "45.00" }];
  const content = { title: job.title, description: "Monthly check", amount: "90.00", priceItems };
  const requests = mockJobWrites(buildJob(content));
  await renderJobDetail({ ...job, ...content, priority: "high", plannedDate: "2027-01-12" });
  await pressButton("Job actions");
  await pressButton("Duplicate");

  await pressButton("Publish job");

  await screen.findByText("Job published");
  expect(requests[0]?.body).toMatchObject({ ...content, priority: "normal", plannedDate: null });
  expect(requests[0]?.body.id).not.toBe(job.id);
});

it("opens the new job after publishing a duplicate", async () => {
  mockJobWrites(buildJob({ title: "Hob line", amount: null }));
  await renderJobDetail(job);
  await pressButton("Job actions");
  await pressButton("Duplicate");
  await fillField("Title", "Hob line");

  await pressButton("Publish job");

  expect(await screen.findByRole("heading", { name: "Hob line" })).toBeOnTheScreen();
});

it.each([
  { draftTitle: job.title, expectedIdCount: 1 },
  { draftTitle: "Doorbell", expectedIdCount: 2 },
])(
  "uses $expectedIdCount ids for a 1.0 draft titled $draftTitle that has a published job's id",
  async ({ draftTitle, expectedIdCount }) => {
    const base = { jobId: job.id, version: 0, values: {} };
    await writeStoredState("jobDrafts", 0, {
      [project.id]: { base, values: { title: draftTitle } },
    });
    const requests = mockJobWrites(job, buildJob({ title: draftTitle, amount: null }));
    await renderApp({ path: newJobPath });
    await pressButton(new RegExp(draftTitle));

    await pressButton("Publish job");

    await screen.findByText("Job published");
    expect(requests.every(({ path }) => path === `${feedPath}/jobs`)).toBe(true);
    expect(new Set(requests.map(({ body }) => body.id)).size).toBe(expectedIdCount);
  },
);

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
    const requests = mockJobWrites({ ...pricedJob, title: "Hob line", version: 2 });
    await renderApp({ path: editPath });
    await fillField("Title", "Hob line");

    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests[0]?.body).toMatchObject({ version: 1, title: "Hob line", amount: "250.00" });
  });

  it("saves onto the other edit after a conflict", async () => {
    const requests = mockJobWrites(buildErrorResponse(409, "version_conflict"), {
      ...repricedJob,
      title: "Hob line",
      version: 3,
    });
    await saveConflictingEdit();

    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests[1]?.body).toMatchObject({ version: 2, title: "Hob line", amount: "900.00" });
  });

  it("saves a change that reverts an edit whose response was lost", async () => {
    const requests = mockJobWrites(
      HttpResponse.error(),
      { ...job, title: "Hob line", version: 2 },
      { ...job, version: 3 },
    );
    mockJob(job);
    await renderApp({ path: editPath });
    await fillField("Title", "Hob line");
    await pressButton("Save changes");
    await screen.findByText("We couldn’t reach the server.");
    mockJob({ ...job, title: "Hob line", version: 2 });

    await fillField("Title", job.title);
    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests[2]?.body).toMatchObject({ version: 2, title: job.title });
  });

  it("does not resend a reverted edit that never arrived", async () => {
    const requests = mockJobWrites(HttpResponse.error());
    mockJob(pricedJob);
    await renderApp({ path: editPath });
    await fillField(AMOUNT_LABEL, "2500");
    await pressButton("Save changes");
    await screen.findByText("We couldn’t reach the server.");

    await fillField(AMOUNT_LABEL, "250");
    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(requests).toHaveLength(1);
  });

  it("says why a locked job cannot be saved", async () => {
    mockJob({ ...job, billingStatus: "requested" });

    await renderApp({ path: editPath });

    expect(await screen.findByRole("button", { name: "Save changes" })).toBeDisabled();
    expect(screen.getByText(/Cancel the request to edit/)).toBeOnTheScreen();
  });
});
