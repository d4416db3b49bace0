import { screen } from "@testing-library/react-native";

import type { BillingRequestCreate, EligibleProjectRead } from "@/shared/api/schema.generated";
import { mockRequests, toggleRow } from "@test/billing";
import {
  buildEligibleProject,
  buildThreeJobRequest,
  buildUninvoicedJob,
} from "@test/billingFactories";
import { createDeferred } from "@test/createDeferred";
import { buildBillingRequest } from "@test/factories";
import { pressButton } from "@test/interactions";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const lightingJob = buildUninvoicedJob({ title: "Lighting", amount: "320.00", version: 3 });
const rejectedJob = buildUninvoicedJob({
  title: "Dimmer",
  amount: "75.00",
  acceptance: "rejected",
});
const ovenJob = buildUninvoicedJob({ title: "Oven line", amount: "860.00" });
const flatProject = buildEligibleProject({
  name: "Via Roma flat",
  jobs: [lightingJob, rejectedJob],
});
const bakeryProject = buildEligibleProject({ name: "Bakery refit", jobs: [ovenJob] });

function renderProjects(projects: EligibleProjectRead[] = [flatProject, bakeryProject]) {
  server.use(http.get("/eligible-projects", ({ response }) => response(200).json(projects)));
  return renderApp({ path: "/bulk-request" });
}

/** Returns the bodies by project id. `respondToBakery` answers the first call for `bakeryProject`. */
function mockCreateRequest(respondToBakery?: () => Response | Promise<Response>) {
  const bodiesByProjectId: Record<string, BillingRequestCreate[]> = {};
  server.use(
    http.post("/projects/{project_id}/billing-requests", async ({ params, request, response }) => {
      const bodies = (bodiesByProjectId[params.project_id] ??= []);
      bodies.push(await request.json());
      if (respondToBakery && params.project_id === bakeryProject.id && bodies.length === 1) {
        return response.untyped(await respondToBakery());
      }
      return response(201).json(buildBillingRequest());
    }),
  );
  return bodiesByProjectId;
}

async function sendRequests() {
  await pressButton(/^Send \d requests?$/);
  await pressButton("Send");
}

it("sums the checked projects without their rejected jobs", async () => {
  await renderProjects();

  expect(await screen.findByText("2 jobs in 2 projects")).toBeOnTheScreen();
  expect(screen.getByText("€1,180.00")).toBeOnTheScreen();
  expect(screen.getByText("1 of 2 jobs · 1 was rejected")).toBeOnTheScreen();
});

it("sends one request per checked project, with the versions that it shows", async () => {
  const bodiesByProjectId = mockCreateRequest();
  await renderProjects();
  await toggleRow("Bakery refit");

  await sendRequests();

  await screen.findByText("1 request sent");
  expect(bodiesByProjectId).toEqual({
    [flatProject.id]: [
      { id: expect.any(String), jobIds: [lightingJob.id], jobVersions: { [lightingJob.id]: 3 } },
    ],
  });
});

it("opens a project to choose its jobs", async () => {
  await renderProjects();
  await pressButton(/Via Roma flat/);

  await toggleRow("Dimmer");
  await pressButton("Done");

  expect(await screen.findByText("3 jobs in 2 projects")).toBeOnTheScreen();
});

it("offers an invite for a project in which nobody can approve", async () => {
  await renderProjects([{ ...flatProject, approverStatus: "none" }]);

  expect(await screen.findByRole("button", { name: /Invite a customer/ })).toBeOnTheScreen();
  expect(screen.getByRole("checkbox")).toBeDisabled();
});

it("shows the progress while a call is running", async () => {
  const bakeryCall = createDeferred();
  mockCreateRequest(() => bakeryCall.promise.then(() => Response.json(buildBillingRequest())));
  await renderProjects();

  await sendRequests();

  expect(await screen.findByText("Sending 2 of 2…")).toBeOnTheScreen();
  bakeryCall.resolve();
  await screen.findByText("2 requests sent");
});

describe("when one call fails", () => {
  let bodiesByProjectId: Record<string, BillingRequestCreate[]>;

  beforeEach(async () => {
    bodiesByProjectId = mockCreateRequest(() => buildErrorResponse(503, "database_unavailable"));
    await renderProjects();
    await sendRequests();
    await screen.findByText("1 request wasn’t sent");
  });

  it("names only its project", () => {
    expect(screen.getByText("Bakery refit")).toBeOnTheScreen();
    expect(screen.queryByText("Via Roma flat")).not.toBeOnTheScreen();
  });

  it("retries only that call, with the same id", async () => {
    const [firstBody] = bodiesByProjectId[bakeryProject.id] ?? [];

    await pressButton("Retry");

    await screen.findByText("2 requests sent");
    expect(bodiesByProjectId[bakeryProject.id]).toEqual([firstBody, firstBody]);
    expect(bodiesByProjectId[flatProject.id]).toHaveLength(1);
  });
});

it("offers a review instead of a retry when a job changed meanwhile", async () => {
  mockCreateRequest(() => buildErrorResponse(409, "version_conflict"));
  await renderProjects();

  await sendRequests();

  expect(await screen.findByRole("button", { name: "Review" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
});

it("sums the pending requests when nothing is left to ask", async () => {
  mockRequests(buildThreeJobRequest("pending"), buildThreeJobRequest("pending"));

  await renderProjects([]);

  expect(await screen.findByText("2 projects already asked")).toBeOnTheScreen();
  expect(screen.getByText("€2,080.00 waiting for an answer")).toBeOnTheScreen();
});

it("needs a connection", async () => {
  const services = await renderProjects();
  await screen.findByText("Bakery refit");

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Send 2 requests" })).toBeDisabled();
});
