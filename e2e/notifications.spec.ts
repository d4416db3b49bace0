import { createAccount, createComment, createJob, inviteMember } from "./support/api";
import { expect, getVisibleText, test } from "./support/fixtures";
import { getBanner, recordSocketFrames } from "./support/sockets";

test("a new job notifies enabled members only", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const disabledCustomer = await createAccount("Paolo Conti");
  await inviteMember(provider, project, disabledCustomer.user.email);
  const feedPath = `/projects/${project.id}`;
  const providerPage = await openApp(provider, feedPath);
  await providerPage.getByRole("button", { name: "Members" }).click();
  await providerPage.getByRole("switch", { name: "Notifications for Paolo Conti" }).click();
  await expect(getVisibleText(providerPage, "Disabled")).toBeVisible();
  await providerPage.getByRole("button", { name: "Back" }).click();
  const enabledPage = await openApp(customer, feedPath);
  await recordSocketFrames(enabledPage);
  const disabledPage = await openApp(disabledCustomer, feedPath);
  const disabledFrames = await recordSocketFrames(disabledPage);

  await providerPage.getByRole("button", { name: "New job" }).click();
  await providerPage.getByRole("textbox", { name: "Title" }).fill("Hallway dimmer");
  await providerPage.getByRole("button", { name: "Publish job" }).click();

  await expect(getBanner(enabledPage, "New job: Hallway dimmer")).toBeVisible();
  await expect(getVisibleText(enabledPage, "Hallway dimmer")).toBeVisible();
  await expect(getVisibleText(disabledPage, "Hallway dimmer")).toBeVisible();
  expect(disabledFrames.map((frame) => frame.type)).toEqual(["ready", "change"]);
});

test("a rejection notifies the provider with its reason", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, { title: "Outdoor heater" });
  const providerPage = await openApp(provider);
  await recordSocketFrames(providerPage);
  const customerPage = await openApp(customer, `/jobs/${job.id}`);

  await customerPage.getByRole("button", { name: "Reject" }).click();
  await customerPage.getByRole("textbox", { name: "Reason (optional)" }).fill("Not needed");
  await customerPage.getByRole("button", { name: "Reject job" }).click();

  await expect(getBanner(providerPage, "Giulia Conti rejected Outdoor heater")).toContainText(
    "Not needed",
  );
});

test("a completed job notifies the customer", async ({ openApp, provider, customer, project }) => {
  const job = await createJob(provider, project, { title: "Outdoor heater" });
  const customerPage = await openApp(customer);
  await recordSocketFrames(customerPage);
  const providerPage = await openApp(provider, `/jobs/${job.id}`);

  await providerPage.getByRole("button", { name: "Mark as done" }).click();

  await expect(getBanner(customerPage, "Job completed: Outdoor heater")).toBeVisible();
});

test("a banner opens its job, which marks the notification read", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const page = await openApp(customer, "/activity");
  await recordSocketFrames(page);
  await createJob(provider, project, { title: "Hallway dimmer", description: "For the LED strip" });
  await expect(page.getByRole("tab", { name: "Activity, 1" })).toBeVisible();

  await getBanner(page, "New job: Hallway dimmer").click();

  await expect(getVisibleText(page, "For the LED strip")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(getVisibleText(page, "You’re up to date")).toBeVisible();
});

test("a live update keeps the comment that is being typed", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project);
  const page = await openApp(customer, `/jobs/${job.id}`);
  await recordSocketFrames(page);
  const composer = page.getByRole("textbox", { name: "Write a comment" });
  await composer.fill("Could you come on");

  await createComment(provider, job, "The parts have arrived");

  await expect(getVisibleText(page, "The parts have arrived")).toBeVisible();
  await expect(composer).toHaveValue("Could you come on");
  await expect(composer).toBeFocused();
});

test("a live update keeps the scroll position of Activity", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  for (let number = 1; number <= 18; number += 1) {
    await createJob(provider, project, { title: `Socket ${number}` });
  }
  const page = await openApp(customer, "/activity");
  await getVisibleText(page, "New job: Socket 18").hover();
  await page.mouse.wheel(0, 500);
  const row = getVisibleText(page, "New job: Socket 5");
  await expect(row).toBeInViewport();
  // FlashList records its anchor row 100 ms after the last scroll event.
  await page.waitForTimeout(1000);
  const initialBox = await row.boundingBox();

  await createJob(provider, project, { title: "Hallway dimmer" });

  await expect(getVisibleText(page, "19 unread")).toBeVisible();
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test("pushes resume after the connection returns", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const page = await openApp(customer);
  const frames = await recordSocketFrames(page);
  await page.context().setOffline(true);
  await expect(page.getByText("Offline").first()).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => frames).toEqual([{ type: "ready" }, { type: "ready" }]);

  await createJob(provider, project, { title: "Hallway dimmer" });

  await expect(getBanner(page, "New job: Hallway dimmer")).toBeVisible();
});
