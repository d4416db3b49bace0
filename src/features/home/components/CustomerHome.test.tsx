import { screen, userEvent } from "@testing-library/react-native";

import type { BillingRequestRead, JobRead } from "@/shared/api/schema.generated";
import {
  buildBillingRequest,
  buildJob,
  buildPage,
  buildProject,
  buildUser,
  CUSTOMER,
} from "@test/factories";
import { mockProjects } from "@test/mockProjects";
import { firePushMessage } from "@test/notifications";
import { renderApp } from "@test/renderApp";
import { http, server } from "@test/server";

interface PendingItems {
  jobs?: JobRead[];
  requests?: BillingRequestRead[];
}

async function renderCustomerHome({ jobs = [], requests = [] }: PendingItems = {}) {
  mockProjects(
    buildProject({
      role: "customer",
      pendingJobCount: jobs.length,
      pendingRequestCount: requests.length,
    }),
  );
  server.use(
    http.get("/jobs", ({ response }) => response(200).json(buildPage(jobs))),
    http.get("/billing-requests", ({ response }) => response(200).json(buildPage(requests))),
  );
  await renderApp({ user: buildUser(CUSTOMER) });
}

it("counts jobs to accept and invoicing requests together", async () => {
  await renderCustomerHome({ jobs: [buildJob(), buildJob()], requests: [buildBillingRequest()] });

  expect(await screen.findByText("3 waiting for you")).toBeOnTheScreen();
  expect(screen.getByText("3 waiting")).toBeOnTheScreen();
});

it("offers to review a pending request", async () => {
  await renderCustomerHome({ requests: [buildBillingRequest({ role: "customer" })] });

  expect(await screen.findByText("Review request")).toBeOnTheScreen();
});

it.each([
  ["680.00", "Job to accept · €680.00"],
  [null, "Job to accept"],
])("describes a pending job with amount=%s as %j", async (amount, expectedSubtitle) => {
  await renderCustomerHome({ jobs: [buildJob({ role: "customer", amount })] });

  expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
});

it("shows three pending jobs and links to the rest", async () => {
  await renderCustomerHome({ jobs: Array.from({ length: 5 }, () => buildJob()) });

  expect(await screen.findByRole("button", { name: "See all 5 jobs to accept" })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Job to accept/)).toHaveLength(3);
});

it("says when nothing is pending", async () => {
  await renderCustomerHome();

  expect(await screen.findByText("You’re up to date")).toBeOnTheScreen();
});

it("opens the project editor for a user without projects of their own", async () => {
  await renderCustomerHome();

  await userEvent.press(await screen.findByRole("button", { name: "Start a project of your own" }));

  expect(screen.getByLabelText("Project name")).toBeOnTheScreen();
});

it("lists a project with a pending job first", async () => {
  mockProjects(
    buildProject({ name: "Site A", role: "customer" }),
    buildProject({ name: "Site B", role: "customer", pendingJobCount: 1 }),
  );

  await renderApp({ user: buildUser(CUSTOMER) });

  const [firstTitle] = await screen.findAllByText(/^Site /);
  expect(firstTitle).toHaveTextContent("Site B");
});

it("names the project from which the customer is removed", async () => {
  const project = buildProject({ name: "Via Roma flat", role: "customer" });
  mockProjects(project);
  const services = await renderApp({ user: buildUser(CUSTOMER) });
  await screen.findByText(project.name);
  mockProjects();

  await firePushMessage(services, { type: "change", projectId: project.id, jobId: null });

  expect(await screen.findByText("You’re no longer a member of “Via Roma flat”")).toBeOnTheScreen();
});
