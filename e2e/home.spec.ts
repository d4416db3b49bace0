import { expect, test } from "./support/fixtures";

const EMPTY_TILE_NAMES = [
  "Done, not invoiced: 0 jobs, €0.00",
  "High priority: 0",
  "To do: 0",
  "Done today: 0",
  "Done this week: 0",
  "Done this month: 0",
  "Done this year: 0",
];

test("a new provider starts empty", async ({ openApp, provider }) => {
  const page = await openApp(provider);

  for (const name of EMPTY_TILE_NAMES) {
    const tile = page.getByRole("button", { name, exact: true });
    await expect(tile.getByText("0", { exact: true })).toBeVisible();
  }
  await expect(page.getByRole("heading", { name: "Create your first project" })).toBeVisible();
});
