import { unwrapResponse } from "@/shared/api/client";
import type { ProjectRead } from "@/shared/api/schema.generated";

import {
  type Account,
  buildUniqueEmail,
  createAccount,
  createBillingRequest,
  createDoneJobs,
  createJob,
  createProject,
  inviteMember,
  uploadPhoto,
} from "../support/api";
import { cancelBillingRequest } from "../support/billing";
import { test } from "../support/fixtures";
import { extractFirstLink } from "../support/inbox";
import { answerJob, updateJob } from "../support/jobs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestTexts";
import { captureDocument, captureEmail, DESKTOP_WIDTH, submitForm } from "../support/portal";

const PRICE_ITEMS = [
  { description: "Labour", quantity: "6.5", unitPrice: "45.00" },
  { description: "Consumer unit and breakers", quantity: "1", unitPrice: "410.00" },
  { description: "Discount", quantity: "1", unitPrice: "-22.50" },
];

async function addVatAndPhoneNumber(provider: Account, project: ProjectRead) {
  const params = { path: { project_id: project.id } };
  await unwrapResponse(
    provider.api.PATCH("/projects/{project_id}", { params, body: { vatRate: "22" } }),
  );
  await unwrapResponse(provider.api.PATCH("/me", { body: { phoneNumber: "+39 02 5550 0100" } }));
}

async function createFlaggedRequest(provider: Account, customer: Account, project: ProjectRead) {
  const [rejectedJob, changedJob, acceptedJob] = await createDoneJobs(provider, project);
  await uploadPhoto(provider, rejectedJob, "video-intercom.jpg");
  await uploadPhoto(provider, changedJob, "wall-sockets.jpg");
  await uploadPhoto(provider, acceptedJob, "kitchen-lights.jpg");
  const cheaperJob = await updateJob(provider, changedJob, { amount: "140.00" });
  return createBillingRequest(provider, project, [
    await answerJob(customer, rejectedJob, "reject"),
    await updateJob(provider, await answerJob(customer, cheaperJob, "accept"), {
      amount: "180.00",
      description: "Three Schuko sockets above the worktop, on a new 16 A line.",
    }),
    await answerJob(customer, acceptedJob, "accept"),
  ]);
}

test("approving a request", async ({ page, provider, customer, project }) => {
  await addVatAndPhoneNumber(provider, project);
  const request = await createFlaggedRequest(provider, customer, project);
  const email = await captureEmail(page, "email-request", customer.user.email, request.id);

  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-request-desktop", DESKTOP_WIDTH);
  await captureDocument(page, "portal-request");
  await page.getByText("Three worktop sockets").click();
  await page.getByRole("checkbox", { name: "Video intercom" }).uncheck();
  await captureDocument(page, "portal-request-reduced");
  await submitForm(page, "approve");
  await page.getByRole("textbox").fill("Let’s talk about the intercom.");
  await captureDocument(page, "portal-confirm-approval");
  await submitForm(page, "confirm");
  await captureDocument(page, "portal-request-approved");
  await captureEmail(page, "email-receipt", provider.user.email, request.id);
});

test("rejecting a request", async ({ page, provider, customer, project, language }) => {
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  const params = { path: { request_id: request.id } };
  await unwrapResponse(provider.api.POST("/billing-requests/{request_id}/remind", { params }));
  const reminderLabel = { en: "Reminder", it: "Promemoria" }[language];
  const email = await captureEmail(page, "email-reminder", customer.user.email, reminderLabel);

  await page.goto(extractFirstLink(email));
  for (const checkbox of await page.getByRole("checkbox").all()) await checkbox.uncheck();
  await submitForm(page, "approve");
  await captureDocument(page, "portal-request-nothing-checked");
  await submitForm(page, "reject");
  await captureDocument(page, "portal-confirm-rejection");
  await submitForm(page, "confirm");
  await captureDocument(page, "portal-request-rejected");
});

test("a request with the longest texts", async ({ page, customer, language }) => {
  const provider = await createAccount(LONGEST_DISPLAY_NAME, language);
  const project = await createProject(provider, { name: LONGEST_PROJECT_NAME });
  await addVatAndPhoneNumber(provider, project);
  const member = await inviteMember(provider, project, customer.user.email);
  const job = await createJob(provider, project, {
    title: "W".repeat(120),
    amount: "99999999.99",
    status: "done",
  });
  await uploadPhoto(provider, job, "solar-panels.jpg");
  const request = await createBillingRequest(provider, project, [job]);
  const email = await captureEmail(page, "email-request-longest", customer.user.email, request.id);

  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-request-longest");
  await submitForm(page, "approve");
  await captureDocument(page, "portal-confirm-longest");
  const params = { path: { member_id: member.id } };
  await unwrapResponse(
    provider.api.PATCH("/members/{member_id}", { params, body: { canApprove: false } }),
  );
  await submitForm(page, "confirm");
  await captureDocument(page, "portal-request-read-only");
  await cancelBillingRequest(provider, request);
  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-request-cancelled");
});

test("answering a job", async ({ page, provider, customer, project }) => {
  await addVatAndPhoneNumber(provider, project);
  const job = await createJob(provider, project, {
    description: "New 12-way consumer unit with two RCDs. Materials included.",
    amount: "680.00",
    priceItems: PRICE_ITEMS,
    plannedDate: "2027-03-09",
    priority: "high",
  });
  const email = await captureEmail(page, "email-job", customer.user.email, job.id);
  await uploadPhoto(provider, job, "breaker-panel.jpg");
  await uploadPhoto(provider, job, "wall-sockets.jpg");

  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-job");
  await submitForm(page, "accept");
  await captureDocument(page, "portal-job-accepted");
  await captureEmail(page, "email-to-provider", provider.user.email, job.id);
  await updateJob(provider, job, {
    version: job.version + 1,
    description: "New 12-way consumer unit with two RCDs. Materials NOT included.",
    priceItems: PRICE_ITEMS.slice(0, 2),
  });
  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-job-changed");
  await page.getByRole("textbox").fill("We agreed on materials included.");
  await submitForm(page, "reject");
  await captureDocument(page, "portal-job-rejected");
});

test("joining from the invite", async ({ page, provider }) => {
  const address = buildUniqueEmail("Giulia");
  const project = await createProject(provider);
  await inviteMember(provider, project, address);
  await createBillingRequest(provider, project, await createDoneJobs(provider, project));
  const job = await createJob(provider, project);
  const email = await captureEmail(page, "email-invite", address, "/portal/invites/");

  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-invite");
  await page.getByRole("textbox").fill(" ");
  await submitForm(page, "join");
  await captureDocument(page, "portal-invite-invalid");
  await page.getByRole("textbox").fill("Giulia Conti");
  await submitForm(page, "join");
  await captureDocument(page, "portal-joined");
  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-invite-used");
  await submitForm(page, "send_link");
  await captureEmail(page, "email-waiting", address, job.id);
});
