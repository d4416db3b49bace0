// Compares the app's arithmetic with the real server's. It needs no browser.
import fc from "fast-check";

import type { PriceItem } from "@/shared/api/schema.generated";
import { sumJobs, toAmount, toCents } from "@/shared/utils/amounts";
import { sumPriceItemCents } from "@/shared/utils/priceItems";
import { addVat } from "@/shared/utils/vat";

import { createBillingRequest, createJob } from "./support/api";
import { expect, test } from "./support/fixtures";

const MAX_AMOUNT_CENTS = 9_999_999_999;

function getJobAmount(priceItems: PriceItem[]) {
  return toAmount(sumPriceItemCents(priceItems));
}

function hasValidSum(priceItems: PriceItem[]) {
  const cents = sumPriceItemCents(priceItems);
  return cents >= 0 && cents <= MAX_AMOUNT_CENTS;
}

// Halves and round rates often give exactly half a cent, where rounding rules differ.
const quantityArbitrary = fc.oneof(
  fc.constantFrom(50, 150, 650),
  fc.integer({ min: 1, max: 100_000 }),
);
const unitPriceArbitrary = fc.oneof(
  fc.integer({ min: -10_000, max: 10_000 }),
  fc.integer({ min: 0, max: 2_000_000_000 }),
);
const vatRateArbitrary = fc
  .oneof(fc.constantFrom(0, 400, 1000, 2200, 5000), fc.integer({ min: 0, max: 10_000 }))
  .map(toAmount);
const priceItemArbitrary = fc.record({
  description: fc.constant("Labour"),
  quantity: quantityArbitrary.map(toAmount),
  unitPrice: unitPriceArbitrary.map(toAmount),
});
const priceListArbitrary = fc
  .array(priceItemArbitrary, { minLength: 1, maxLength: 8 })
  .filter(hasValidSum);

test("the app and the server agree on amounts, totals and VAT", async ({ provider, project }) => {
  async function compareSums(priceLists: PriceItem[][], vatRate: string) {
    await provider.api.PATCH("/projects/{project_id}", {
      params: { path: { project_id: project.id } },
      body: { vatRate },
    });
    const jobs = await Promise.all(
      priceLists.map((priceItems) =>
        createJob(provider, project, { amount: undefined, priceItems, status: "done" }),
      ),
    );
    const request = await createBillingRequest(provider, project, jobs);

    const total = sumJobs(jobs);
    expect(jobs.map((job) => job.amount)).toEqual(priceLists.map(getJobAmount));
    expect(request.total).toEqual(total);
    expect(request.requestedGrossAmount).toBe(toAmount(addVat(toCents(total.amount), vatRate)));
  }

  const priceListsArbitrary = fc.array(priceListArbitrary, { minLength: 1, maxLength: 3 });
  await fc.assert(fc.asyncProperty(priceListsArbitrary, vatRateArbitrary, compareSums), {
    numRuns: 80,
    seed: 1,
  });
});
