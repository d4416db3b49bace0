import type { Page } from "@playwright/test";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";

import {
  type Account,
  approveBillingRequest,
  createAccount,
  createBillingRequest,
  createDoneJobs,
  createJob,
  createProject,
  inviteMember,
  uploadPhoto,
} from "../support/api";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestTexts";
import { API_URL } from "../support/ports";

const LONGEST_COMPANY =
  "Amministrazione Condominiale Associata Fratelli Castiglioni e Montefeltro S.r.l.";
const SITE_NAMES = ["Bakery", "Pharmacy", "Hotel", "Workshop", "Gym", "Caffè"];
const STREET_NAMES = ["Dante", "Verdi", "Manzoni", "Cavour", "Garibaldi"];

function archiveProject(provider: Account, project: ProjectRead) {
  return provider.api.PATCH("/projects/{project_id}", {
    params: { path: { project_id: project.id } },
    body: { archived: true },
  });
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

test("Home of a new account", async ({ openApp, provider, t }) => {
  const page = await openApp(provider);
  await page.getByText(t("home.totals.done"), { exact: true }).waitFor();
  await captureScreen(page, "home-new-account");
});

test("Home of both roles", async ({ openApp, provider, customer, project, t }) => {
  const bakery = await createProject(provider, {
    name: "Bakery refit",
    customerCompany: "Forno Galli",
  });
  await inviteMember(provider, bakery, customer.user.email);
  const ovenJob = await createJob(provider, bakery, {
    title: "Oven supply line",
    amount: "1460.00",
    status: "done",
  });
  await approveBillingRequest(customer, await createBillingRequest(provider, bakery, [ovenJob]), [
    ovenJob,
  ]);
  await createBillingRequest(provider, project, await createDoneJobs(provider, project));
  await uploadPhoto(
    provider,
    await createJob(provider, project, { priority: "high" }),
    "breaker-panel.jpg",
  );
  await createProject(customer, { name: "Office garden" });

  const providerPage = await openApp(provider);
  await providerPage.getByText(t("home.totals.done"), { exact: true }).waitFor();
  await captureScreen(providerPage, "home-provider");
  await tapButton(providerPage, t("home.newJob.action"));
  await captureScreen(providerPage, "home-new-job-project");
  await tapButton(providerPage, t("ui.close"));
  await providerPage.route(`${API_URL}/**`, (route) => route.abort());
  await providerPage.reload();
  await providerPage.getByText(t("ui.serverUnreachable")).waitFor();
  await captureScreen(providerPage, "home-provider-unreachable");
  await providerPage.context().setOffline(true);
  await captureScreen(providerPage, "home-provider-offline");

  const customerPage = await openApp(customer);
  await customerPage.getByText(t("home.totals.done"), { exact: true }).waitFor();
  await captureScreen(customerPage, "home-both-roles");
  await customerPage.getByRole("radio", { name: t("projects.roles.customer") }).tap();
  await customerPage.getByText("Replace the fuse box").waitFor();
  await captureScreen(customerPage, "home-customer");
});

test("Home of a customer with nothing to answer", async ({ openApp, customer, project }) => {
  const page = await openApp(customer);
  await page.getByText(project.name).waitFor();
  await captureScreen(page, "home-customer-up-to-date");
});

test("Home of a customer with 12 requests", async ({
  openApp,
  provider,
  customer,
  language,
  t,
}) => {
  const gardener = await createAccount("Sara Villa", language);
  const belvedere = await createProject(provider, { name: "Belvedere building" });
  const aurora = await createProject(gardener, { name: "Aurora building" });
  await inviteMember(provider, belvedere, customer.user.email);
  await inviteMember(gardener, aurora, customer.user.email);
  for (let index = 0; index < 6; index += 1) {
    await createBillingRequest(provider, belvedere, await createDoneJobs(provider, belvedere));
    const job = await createJob(gardener, aurora, {
      title: "Hedge trimming",
      amount: "410.00",
      status: "done",
    });
    await createBillingRequest(gardener, aurora, [job]);
  }
  await uploadPhoto(provider, await createJob(provider, belvedere), "breaker-panel.jpg");
  await createJob(gardener, aurora, { title: "Site survey", amount: "50.00", status: "done" });

  const page = await openApp(customer);
  await page.getByText(t("home.waiting.jobCount", { count: 2 })).waitFor();
  await captureScreen(page, "home-customer-many-requests");
  await scrollDown(page, 1000);
  await captureScreen(page, "home-customer-many-requests-projects");
});

test("Home with the longest texts and amounts", async ({ openApp, customer, language, t }) => {
  const provider = await createAccount(LONGEST_DISPLAY_NAME, language);
  const project = await createProject(provider, {
    name: LONGEST_PROJECT_NAME,
    customerCompany: LONGEST_COMPANY,
  });
  await inviteMember(provider, project, customer.user.email);
  const job = await createJob(provider, project, {
    title: LONGEST_PROJECT_NAME,
    amount: "99999999.99",
    status: "done",
  });
  await createBillingRequest(provider, project, [job]);

  const providerPage = await openApp(provider);
  await providerPage.getByText(t("home.totals.done"), { exact: true }).waitFor();
  await captureScreen(providerPage, "home-longest-provider");
  await scrollDown(providerPage, 1000);
  await captureScreen(providerPage, "home-longest-projects");

  const customerPage = await openApp(customer);
  await customerPage.getByText(t("projects.row.waiting", { count: 1 })).waitFor();
  await captureScreen(customerPage, "home-longest-customer");
});

test("Home with 30 projects", async ({ openApp, provider, project, t }) => {
  await archiveProject(provider, project);
  for (const street of STREET_NAMES) {
    for (const site of SITE_NAMES) {
      await createProject(provider, {
        name: `${site} ${street}`,
        customerCompany: `${street} S.r.l.`,
      });
    }
  }

  const page = await openApp(provider);
  await page.getByText(t("home.totals.done"), { exact: true }).waitFor();
  await scrollDown(page, 340);
  await captureScreen(page, "home-many-projects");

  await tapButton(page, t("home.newJob.action"));
  await captureScreen(page, "home-new-job-many-projects");
  await page.getByRole("searchbox").fill("school");
  await captureScreen(page, "home-new-job-no-match");
  await tapButton(page, t("ui.close"));

  await scrollDown(page, 10_000);
  await page.getByRole("button", { name: t("home.projects.archived") }).tap();
  await scrollDown(page, 1000);
  await captureScreen(page, "home-archived");

  await page.getByRole("button", { name: t("projects.search.label") }).tap();
  await page.getByRole("searchbox").fill("verdi");
  await page.getByText(t("projects.search.showAll", { count: SITE_NAMES.length })).waitFor();
  await captureScreen(page, "home-search-projects");
});

test("Home while loading and after a failure", async ({ openApp, provider, t }) => {
  const page = await openApp(provider);
  await page.getByText(t("home.projects.emptyTitle")).waitFor();
  await page.addInitScript((key) => localStorage.removeItem(key), QUERY_CACHE_STORAGE_KEY);

  await page.route(`${API_URL}/projects`, () => undefined);
  await page.reload();
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "home-loading");

  await page.route(`${API_URL}/projects`, (route) => route.abort());
  await page.reload();
  await page.getByText(t("ui.errorTitle")).waitFor();
  await captureScreen(page, "home-error");
  await page.context().setOffline(true);
  await captureScreen(page, "home-offline-without-cache");
});
