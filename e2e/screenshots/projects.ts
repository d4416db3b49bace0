import { createDoneJobs, createProject } from "../support/api";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";
import { API_URL } from "../support/ports";

test("project editor", async ({ openApp, provider, t }) => {
  const page = await openApp(provider);
  await page.getByRole("button", { name: t("home.projects.create") }).tap();
  await captureScreen(page, "projects-editor");

  await page
    .getByLabel(t("projects.editor.company"))
    .fill("Amministrazione Condominiale ".repeat(3));
  await page.getByRole("button", { name: t("projects.editor.create") }).tap();
  await page.getByText(t("projects.editor.nameRequired")).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "projects-editor-invalid-offline");
});

test("the provider's project menu", async ({ openApp, provider, project, t }) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider, `/projects/${project.id}`);
  await page.getByRole("button", { name: t("projects.menu") }).tap();
  await captureScreen(page, "projects-menu");

  await page.getByRole("button", { name: t("projects.archive.action") }).tap();
  await captureScreen(page, "projects-archive-confirmation");

  await page.getByRole("button", { name: t("projects.archive.confirm"), exact: true }).tap();
  await page.getByRole("button", { name: t("projects.menu") }).tap();
  await page.context().setOffline(true);
  await captureScreen(page, "projects-menu-archived-offline");
});

test("leaving a project", async ({ openApp, customer, project, t }) => {
  const page = await openApp(customer, `/projects/${project.id}`);
  await page.getByRole("button", { name: t("projects.menu") }).tap();
  await page.getByRole("button", { name: t("projects.leave.action") }).tap();
  await captureScreen(page, "projects-leave-confirmation");
});

test("a project's VAT rate", async ({ openApp, provider, t }) => {
  const project = await createProject(provider, { vatRate: "22.00" });
  const page = await openApp(provider, `/projects/${project.id}`);
  await tapButton(page, t("projects.menu"));
  await tapButton(page, t("projects.editor.editTitle"));
  await captureScreen(page, "projects-editor-vat");

  await page.getByRole("radio", { name: t("projects.vat.other") }).tap();
  await page.getByLabel(t("projects.vat.otherRate")).fill("220");
  await tapButton(page, t("common.save"));
  await page.getByText(t("projects.vat.invalidRate")).scrollIntoViewIfNeeded();
  await captureScreen(page, "projects-editor-vat-invalid");

  await page.route(`${API_URL}/projects/*`, () => undefined);
  await page.getByLabel(t("projects.vat.otherRate")).fill("5");
  await tapButton(page, t("common.save"));
  await captureScreen(page, "projects-editor-saving");
});
