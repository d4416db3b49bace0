import type { Locator } from "@playwright/test";

import { createJob } from "./support/api";
import { expect, tapButton, test } from "./support/fixtures";
import { API_URL } from "./support/ports";
import { getBanner, recordSocketFrames } from "./support/sockets";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

async function measureGap(upperElement: Locator, lowerElement: Locator) {
  return (await getBounds(lowerElement)).top - (await getBounds(upperElement)).bottom;
}

test("a banner stays below Back", async ({ openApp, provider, customer, project }) => {
  const page = await openApp(customer, `/projects/${project.id}`);
  await recordSocketFrames(page);

  await createJob(provider, project, { title: "Hallway dimmer" });

  const backButton = page.getByRole("button", { name: "Back" });
  await expect.poll(() => measureGap(backButton, getBanner(page, "New job"))).toBeGreaterThan(0);
});

test("a toast stays above the Close button of a tall sheet", async ({ openApp, provider }) => {
  const page = await openApp(provider);
  await page.setViewportSize({ width: 320, height: 480 });
  await tapButton(page, "New project");
  await page.getByLabel("Project name").fill("Bakery refit");
  await page.route(`${API_URL}/projects`, (route) => route.abort());

  await tapButton(page, "Create project");

  const closeButton = page.getByRole("button", { name: "Close" });
  await expect.poll(() => measureGap(page.getByRole("status"), closeButton)).toBeGreaterThan(0);
});

test("a double tap opens a sheet without closing it again", async ({ openApp, provider }) => {
  const page = await openApp(provider, "/settings");

  await page.getByRole("button", { name: "Display name" }).dblclick({ delay: 40 });

  await page.getByRole("textbox", { name: "Display name" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
});
