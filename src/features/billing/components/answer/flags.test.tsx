import { screen } from "@testing-library/react-native";

import type { BillingRequestLineRead } from "@/shared/api/schema.generated";
import { renderRequest, toggleRow } from "@test/billing";
import { buildRequestLine, buildThreeJobRequest } from "@test/billingFactories";
import { CUSTOMER } from "@test/factories";
import { pressButton } from "@test/interactions";

const OTHER_CUSTOMER = { id: "other-customer", displayName: "Paolo Conti" };

const rejectedLine = buildRequestLine({
  title: "Video intercom",
  acceptance: "rejected",
  lastAnswer: "rejected",
  lastAnsweredBy: CUSTOMER,
});
const repricedLine = buildRequestLine({
  title: "Outlets",
  amount: "650.00",
  acceptedAmount: "200.00",
  lastAnswer: "accepted",
  lastAnsweredBy: CUSTOMER,
});

function renderLines(lines: BillingRequestLineRead[]) {
  return renderRequest(buildThreeJobRequest("pending", { role: "customer", lines }));
}

it.each([
  ["You rejected this job", rejectedLine],
  ["Paolo Conti rejected this job", { ...rejectedLine, lastAnsweredBy: OTHER_CUSTOMER }],
  ["You accepted €200.00", repricedLine],
  ["Changed since you accepted it", { ...repricedLine, amount: "200.00" }],
])("flags a row with %j", async (expectedText, line) => {
  await renderLines([line]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("counts the flagged jobs, which still start checked", async () => {
  await renderLines([rejectedLine, repricedLine]);

  expect(screen.getByText("2 jobs differ from what you agreed.")).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

it("repeats the flags in the confirmation", async () => {
  await renderLines([rejectedLine, repricedLine]);

  await pressButton("Accept all");

  await screen.findByText("By approving, you accept these jobs as they are now.");
  expect(screen.getByText("You rejected this job")).toBeOnTheScreen();
  expect(screen.getByText("You accepted €200.00")).toBeOnTheScreen();
});

it("leaves an unchecked job's flag out of the confirmation", async () => {
  await renderLines([rejectedLine, repricedLine]);
  await toggleRow("Video intercom");

  await pressButton("Send reduced list");

  expect(await screen.findByText("1 job differs from what you agreed.")).toBeOnTheScreen();
  expect(screen.queryByText("You rejected this job")).not.toBeOnTheScreen();
});
