import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { MAX_PAGE_SIZE } from "@/shared/api/limits.generated";

import { createAccount, createComment, createJob, inviteMember } from "../support/api";
import { captureScreen } from "../support/captureScreen";
import { sendComment } from "../support/comments";
import { expect, getVisibleText, test } from "../support/fixtures";

const JOB_FIELDS = { title: "Bathroom extractor fan", amount: "140.00" };

async function captureComments(page: Page, t: TFunction, name: string) {
  await page
    .getByRole("heading", { name: t("jobs.history.title") })
    .evaluate((heading) => heading.parentElement?.scrollIntoView());
  await captureScreen(page, name);
}

test("comments", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project, JOB_FIELDS);
  await createComment(customer, job, "Could you come on Monday?");
  const page = await openApp(provider, `/jobs/${job.id}`);
  const composer = page.getByRole("textbox", { name: t("comments.placeholder") });

  await page.getByRole("button", { name: t("comments.like", { count: 0 }) }).click();
  await composer.fill("Monday at 9 works for me.");
  await captureScreen(page, "comments-typing");

  await composer.fill("A long explanation. ".repeat(101));
  await captureScreen(page, "comments-too-long");

  await page.context().setOffline(true);
  await sendComment(page, t, "Monday at 9 works for me.");
  await captureScreen(page, "comments-pending");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: t("comments.deleteComment"), exact: true }).click();
  await captureScreen(page, "comments-delete");

  await page.getByRole("button", { name: t("ui.cancel") }).click();
  await page.route("**/comments*", (route) =>
    route.request().method() === "POST"
      ? route.fulfill({
          status: 422,
          json: { code: "validation_failed", message: "body is invalid" },
        })
      : route.fallback(),
  );
  await sendComment(page, t, "I’ll bring the fan with me.");
  await expect(getVisibleText(page, t("comments.notSent"))).toBeVisible();
  await expect(page.getByText(t("outbox.refusedToasts.comment"))).toBeHidden();
  await getVisibleText(page, t("outbox.discard")).scrollIntoViewIfNeeded();
  await captureScreen(page, "comments-refused");

  await page.getByRole("button", { name: t("outbox.discard"), exact: true }).click();
  await captureScreen(page, "comments-discard");

  await page.getByRole("button", { name: t("ui.cancel") }).click();
  await page.getByRole("button", { name: t("attachments.report.titles.comment") }).click();
  await captureScreen(page, "comments-report");
});

test("comments that are not loaded", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project, JOB_FIELDS);
  const author = await createAccount(
    "Maria Antonietta Francesca Bevilacqua Castelbarco Visconti D",
  );
  await inviteMember(provider, project, author.user.email);
  for (let index = 0; index <= MAX_PAGE_SIZE; index += 1) {
    await createComment(author, job, `See https://example.com/${"catalogue".repeat(6)}`);
  }
  const page = await openApp(provider, `/projects/${project.id}`);

  await page.route("**/comments*", () => {});
  await page.getByRole("button", { name: job.title }).click();
  await captureComments(page, t, "comments-loading");

  await page.context().setOffline(true);
  await captureComments(page, t, "comments-offline");

  await page.context().setOffline(false);
  await page.route("**/comments*", (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t("comments.loadFailed"))).toBeVisible();
  await captureComments(page, t, "comments-error");

  await page.unroute("**/comments*");
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByRole("button", { name: t("comments.showEarlier") })).toBeVisible();
  await captureComments(page, t, "comments-earlier-longest");
});
