import { randomUUID } from "node:crypto";

import { getIncludedLines } from "@/features/billing/requestRules";
import type {
  BillingRequestLineRead,
  BillingRequestRead,
  BillingRequestState,
  EligibleProjectRead,
  UninvoicedJobRead,
} from "@/shared/api/schema.generated";
import { sumJobs } from "@/shared/utils/amounts";

import { buildBillingRequest, CUSTOMER } from "./factories";

const TIMESTAMP = "2027-01-04T09:00:00Z";

export function buildRequestLine(
  overrides: Partial<BillingRequestLineRead> = {},
): BillingRequestLineRead {
  return {
    jobId: randomUUID(),
    jobVersion: 1,
    title: "Kitchen pendant lights",
    description: "",
    amount: "320.00",
    priceItems: [],
    doneAt: TIMESTAMP,
    acceptance: "pending",
    lastAnswer: null,
    lastAnsweredBy: null,
    acceptedAmount: null,
    invoiceNumber: null,
    thumbnailAttachmentId: null,
    ...overrides,
  };
}

const LINES = [
  { title: "Kitchen pendant lights", amount: "320.00" },
  { title: "Three worktop sockets", amount: "180.00" },
  { title: "Video intercom", amount: "540.00" },
].map((fields) => buildRequestLine(fields));

export const JOB_IDS = LINES.map((line) => line.jobId);

const ANSWER = { answeredAt: TIMESTAMP, answeredBy: CUSTOMER };
const FULL_APPROVAL = { ...ANSWER, approvedJobIds: JOB_IDS, approvedAmount: "1040.00" };

const FIELDS_BY_STATE: Record<BillingRequestState, Partial<BillingRequestRead>> = {
  pending: {},
  accepted: FULL_APPROVAL,
  modified: {
    ...ANSWER,
    approvedJobIds: JOB_IDS.slice(0, 2),
    heldJobIds: JOB_IDS.slice(0, 2),
    approvedAmount: "500.00",
  },
  rejected: { ...ANSWER, heldJobIds: [] },
  cancelled: { cancelledAt: TIMESTAMP, heldJobIds: [] },
  invoiced: { ...FULL_APPROVAL, invoiceId: randomUUID(), invoiceNumber: "2025/041" },
};

/** Builds a request for 1,040.00. A modified one leaves "Video intercom" for later. */
export function buildThreeJobRequest(
  state: BillingRequestState,
  overrides: Partial<BillingRequestRead> = {},
) {
  const request = buildBillingRequest({
    state,
    canApprove: overrides.role === "customer",
    lines: LINES,
    requestedAmount: "1040.00",
    ...FIELDS_BY_STATE[state],
    ...overrides,
  });
  return {
    ...request,
    requestedJobCount: request.lines.length,
    approvedJobCount: request.approvedJobIds?.length ?? null,
    total: sumJobs(getIncludedLines(request)),
  };
}

export function buildUninvoicedJob(overrides: Partial<UninvoicedJobRead> = {}): UninvoicedJobRead {
  return {
    id: randomUUID(),
    title: "Replace the fuse box",
    amount: "680.00",
    doneAt: TIMESTAMP,
    acceptance: "pending",
    billingStatus: "eligible",
    billingRequestId: null,
    lastBillingAnswer: null,
    priceItems: [],
    version: 1,
    ...overrides,
  };
}

export function buildEligibleProject(
  overrides: Partial<EligibleProjectRead> = {},
): EligibleProjectRead {
  return {
    id: randomUUID(),
    name: "Via Roma flat",
    vatRate: null,
    approverStatus: "active",
    approverNames: [CUSTOMER.displayName],
    jobs: [buildUninvoicedJob()],
    ...overrides,
  };
}
