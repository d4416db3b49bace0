import { screen } from "@testing-library/react-native";

import { buildJob, buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockJob, mockJobWrites } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { renderApp } from "@test/renderApp";

const project = buildProject();
const newJobPath = `/projects/${project.id}/job-editor`;
const labour = { description: "Labour", quantity: "6.50", unitPrice: "45.00" };
const discount = { description: "Discount", quantity: "1.00", unitPrice: "-22.50" };
const job = buildJob({ projectId: project.id, amount: "270.00", priceItems: [labour, discount] });

async function addDiscount(amountText: string) {
  await pressButton("Discount");
  await fillField("Amount to subtract", amountText);
  await pressButton("Add");
}

async function openEditor(priceItems = job.priceItems) {
  mockJob({ ...job, priceItems });
  await renderApp({ path: `${newJobPath}/${job.id}` });
}

beforeEach(() => mockProjects(project));

it("publishes price items with their sum", async () => {
  const requests = mockJobWrites(job);
  await renderApp({ path: newJobPath });
  await fillField("Title", job.title);
  await pressButton("Add a line");
  await fillField("Item", "Labour");
  await fillField("Quantity", "6,5");
  await fillField("Unit price", "45");
  await pressButton("Add");
  await addDiscount("22.50");

  await pressButton("Publish job");

  await screen.findByText("Job published");
  expect(requests[0]?.body).toMatchObject({ amount: "270.00", priceItems: [labour, discount] });
});

it("subtracts a discount from the entered amount, offline too", async () => {
  await renderApp({ path: newJobPath, isOnline: false });
  await fillField("Amount, before VAT", "700");

  await addDiscount("20");

  expect(await screen.findByText("€680.00")).toBeOnTheScreen();
});

it("proposes the entered amount as the first item's unit price", async () => {
  await renderApp({ path: newJobPath });
  await fillField("Amount, before VAT", "410");

  await pressButton("Add a line");

  expect(await screen.findByLabelText("Unit price")).toHaveDisplayValue("410");
});

it("keeps a new item's input while its sheet is closed", async () => {
  await renderApp({ path: newJobPath });
  await pressButton("Add a line");
  await fillField("Item", "Labour");
  await pressButton("Close");

  await pressButton("Add a line");

  expect(await screen.findByLabelText("Item")).toHaveDisplayValue("Labour");
});

it("updates the sum when an item is edited", async () => {
  await openEditor();
  await pressButton(/Labour/);
  await fillField("Quantity", "2");

  await pressButton("Save");

  expect(await screen.findByText("€67.50")).toBeOnTheScreen();
});

it("reports a negative sum after an item is removed", async () => {
  await openEditor();
  await pressButton(/Labour/);

  await pressButton("Remove line");

  expect(await screen.findByText(/^The total can’t be negative/)).toBeOnTheScreen();
});

it("offers no item beyond the limit", async () => {
  await openEditor(Array.from({ length: 50 }, () => labour));

  expect(await screen.findByText("A job has at most 50 lines.")).toBeOnTheScreen();
  expect(screen.queryByText("Add a line")).toBeNull();
});
