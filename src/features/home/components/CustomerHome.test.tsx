import { screen } from "@testing-library/react-native";

import type { BillingRequestRead, JobRead } from "@/shared/api/schema.generated";
import { mockRequests } from "@test/billing";
import {
  buildBillingRequest,
  buildJob,
  buildPage,
  buildProject,
  buildUser,
  CUSTOMER,
} from "@test/factories";
import { pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { fireProjectChange } from "@test/notifications";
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
    http.get("/jobs", ({ query, response }) =>
      response(200).json(buildPage(query.get("awaitingAnswer") ? jobs : [])),
    ),
  );
  mockRequests(...requests);
  await renderApp({ user: buildUser(CUSTOMER) });
}

it("counts jobs to accept and invoicing requests together in the project's row", async () => {
  await renderCustomerHome({ jobs: [buildJob(), buildJob()], requests: [buildBillingRequest()] });

  expect(await screen.findByText("3 waiting")).toBeOnTheScreen();
});

it("offers to review a pending request", async () => {
  await renderCustomerHome({ requests: [buildBillingRequest({ role: "customer" })] });

  expect(await screen.findByText("Review request")).toBeOnTheScreen();
});

it("summarizes several requests instead of drawing a card for each", async () => {
  const requests = Array.from({ length: 22 }, () => buildBillingRequest({ role: "customer" }));

  await renderCustomerHome({ requests });

  expect(await screen.findByRole("button", { name: "See all 22" })).toBeOnTheScreen();
  expect(screen.queryByText("Review request")).not.toBeOnTheScreen();
});

it("names the provider and the project of a job to accept", async () => {
  await renderCustomerHome({ jobs: [buildJob({ role: "customer" })] });

  expect(await screen.findByText("Marco Ferri · Via Roma flat")).toBeOnTheScreen();
});

it("shows three pending jobs and links to the rest", async () => {
  await renderCustomerHome({ jobs: Array.from({ length: 5 }, () => buildJob()) });

  expect(await screen.findByRole("button", { name: "See all 5 jobs to accept" })).toBeOnTheScreen();
  expect(screen.getAllByText(buildJob().title)).toHaveLength(3);
});

it("says when nothing is pending", async () => {
  await renderCustomerHome();

  expect(await screen.findByText("You’re up to date")).toBeOnTheScreen();
});

it("opens the project editor for a user without projects of their own", async () => {
  await renderCustomerHome();

  await pressButton("Start a project of your own");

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

it("names every project that the customer loses", async () => {
  const flat = buildProject({ name: "Flat", role: "customer" });
  mockProjects(flat, buildProject({ name: "Office", role: "customer" }));
  const services = await renderApp({ user: buildUser(CUSTOMER) });
  await screen.findByText(flat.name);
  mockProjects();

  await fireProjectChange(services, flat.id);

  expect(await screen.findByText(/no longer a member of “Flat” and “Office”$/)).toBeOnTheScreen();
});
