import { i18n } from "@/shared/i18n/i18n";
import { buildThreeJobRequest, JOB_IDS } from "@test/billingFactories";
import { CUSTOMER, PROVIDER } from "@test/factories";

import { describeAnswer } from "./requestHistory";
import { getRequestStatus } from "./requestTexts";

const t = i18n.getFixedT("en");

it.each([
  ["provider", "active", /^Its jobs are locked/],
  ["provider", "invited", /sees the request on joining/],
  ["provider", "none", /Invite a customer, or cancel the request/],
  ["customer", "active", /^Another member answers this request/],
  ["customer", "none", /^No member of this project can approve/],
] as const)(
  "describes a pending request to a %s with approverStatus=%s",
  (role, approverStatus, expectedPattern) => {
    const request = buildThreeJobRequest("pending", { role, approverStatus, canApprove: false });

    expect(getRequestStatus(t, request).description).toMatch(expectedPattern);
  },
);

it("does not say that everything can be invoiced after a job lost its approval", () => {
  const request = buildThreeJobRequest("accepted", { heldJobIds: JOB_IDS.slice(0, 2) });

  expect(getRequestStatus(t, request).description).toMatch(/^1 job lost its approval/);
});

it.each([
  ["app", PROVIDER, "Giulia Conti approved 2 of 3"],
  ["email_link", PROVIDER, "Giulia Conti approved 2 of 3, from their email"],
  ["email_link", CUSTOMER, "You approved 2 of 3, from your email"],
] as const)(
  "describes an answer with answerChannel=%s to %j",
  (answerChannel, reader, expectedText) => {
    expect(describeAnswer(t, buildThreeJobRequest("modified", { answerChannel }), reader.id)).toBe(
      expectedText,
    );
  },
);

it("names a deleted account as Deleted user", () => {
  const request = buildThreeJobRequest("rejected", { answeredBy: null });

  expect(describeAnswer(t, request, PROVIDER.id)).toBe("Deleted user rejected the request");
});
