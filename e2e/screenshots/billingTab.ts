import {
  approveBillingRequest,
  createBillingRequest,
  createDoneJobs,
  createInvoice,
  createJob,
  createProject,
  inviteMember,
} from "../support/api";
import {
  cancelBillingRequest,
  createSharedProject,
  rejectBillingRequest,
} from "../support/billing";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";

test("Invoicing tab of both roles", async ({ openApp, provider, customer, project, t }) => {
  const bakery = await createProject(provider, {
    name: "Bakery refit",
    customerCompany: "Forno Galli",
  });
  await inviteMember(provider, bakery, customer.user.email);
  const invoicedJobs = [await createJob(provider, bakery, { amount: "760.00", status: "done" })];
  await approveBillingRequest(
    customer,
    await createBillingRequest(provider, bakery, invoicedJobs),
    invoicedJobs,
  );
  await createInvoice(provider, bakery, invoicedJobs);
  const ovenJobs = [await createJob(provider, bakery, { amount: "1460.00", status: "done" })];
  await cancelBillingRequest(provider, await createBillingRequest(provider, bakery, ovenJobs));
  await rejectBillingRequest(
    customer,
    await createBillingRequest(provider, bakery, ovenJobs),
    "Let’s wait for the inspection.",
  );
  await createBillingRequest(provider, bakery, ovenJobs);
  const jobs = await createDoneJobs(provider, project);
  await approveBillingRequest(
    customer,
    await createBillingRequest(provider, project, jobs),
    jobs.slice(1),
    "Please bill the intercom in February.",
  );
  const pharmacy = await createProject(provider, { name: "Pharmacy", customerCompany: null });
  await createProject(customer, { name: "Office garden" });

  const page = await openApp(provider, "/invoicing");
  await page.getByText(t("billing.list.groups.ready")).waitFor();
  await captureScreen(page, "billing-tab-provider");
  await page.getByRole("radio", { name: t("invoices.title") }).tap();
  await page.getByText("2027/001").waitFor();
  await captureScreen(page, "billing-tab-invoices");
  await page.getByRole("radio", { name: t("billing.list.requests") }).tap();

  await tapButton(page, t("invoices.chooseJobs"));
  await captureScreen(page, "billing-tab-choose-project");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("ui.close") })
    .tap();
  await tapButton(page, t("billing.remind.action"));
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 80);
  await captureScreen(page, "billing-tab-reminded");
  await tapButton(page, t("billing.list.filter"));
  await captureScreen(page, "billing-tab-filter");
  await page.getByRole("radio", { name: pharmacy.name }).tap();
  await page.getByText(t("billing.list.noResultsTitle")).waitFor();
  await captureScreen(page, "billing-tab-no-results");

  const customerPage = await openApp(customer, "/invoicing");
  await customerPage.getByRole("radio", { name: t("projects.roles.customer") }).tap();
  await customerPage.getByText(t("billing.list.groups.waitingForUser")).waitFor();
  await captureScreen(customerPage, "billing-tab-customer");
  await tapButton(customerPage, t("billing.request.review"));
  await customerPage.getByRole("checkbox").waitFor();
  await customerPage.context().setOffline(true);
  await captureScreen(customerPage, "billing-request-offline");
});

test("Invoicing tab with several waiting requests", async ({ openApp, provider, customer, t }) => {
  const project = await createSharedProject(provider, customer, { vatRate: "22" });
  for (const job of await createDoneJobs(provider, project)) {
    await createBillingRequest(provider, project, [job]);
  }

  const page = await openApp(customer, "/invoicing");
  await page.getByText(t("billing.list.groups.waitingForUser")).waitFor();
  await captureScreen(page, "billing-tab-several-waiting");
});

test("Invoicing tab without data", async ({ openApp, provider, t }) => {
  const page = await openApp(provider);
  await captureQueryStates(page, t, {
    name: "billing-tab",
    path: "/invoicing",
    apiPath: "/billing-requests*",
  });

  await tapButton(page, t("ui.retry"));
  await page.getByText(t("billing.list.emptyTitle")).waitFor();
  await captureScreen(page, "billing-tab-empty");
});
