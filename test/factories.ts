import { randomUUID } from "node:crypto";

import type {
  AttachmentRead,
  BillingRequestRead,
  CommentRead,
  InvoiceRead,
  JobRead,
  MemberRead,
  NotificationRead,
  ProjectRead,
  TotalsRead,
  UserRead,
} from "@/shared/api/schema.generated";
import { sumJobs } from "@/shared/utils/amounts";

const TIMESTAMP = "2027-01-04T09:00:00Z";

export const PROVIDER = { id: "00000000-0000-4000-8000-000000000001", displayName: "Marco Ferri" };
export const CUSTOMER = { id: "00000000-0000-4000-8000-000000000002", displayName: "Giulia Conti" };

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** Builds the provider. `buildUser(CUSTOMER)` builds the customer. */
export function buildUser(overrides: Partial<UserRead> = {}): UserRead {
  return {
    ...PROVIDER,
    email: "user@example.com",
    phoneNumber: null,
    language: "en",
    notificationsEnabled: true,
    isProfileComplete: true,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildTotals(overrides: Partial<TotalsRead> = {}): TotalsRead {
  return {
    highPriorityCount: 0,
    todoCount: 0,
    uninvoicedCount: 0,
    uninvoicedAmount: "0.00",
    missingAmountCount: 0,
    doneTodayCount: 0,
    doneWeekCount: 0,
    doneMonthCount: 0,
    doneYearCount: 0,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<ProjectRead> = {}): ProjectRead {
  return {
    id: randomUUID(),
    name: "Via Roma flat",
    customerCompany: "Studio Conti",
    vatRate: null,
    ownerPhoneNumber: null,
    canApprove: overrides.role === "customer",
    hasApprover: true,
    invoiceCount: 0,
    memberCount: 1,
    archived: false,
    createdAt: TIMESTAMP,
    owner: PROVIDER,
    role: "provider",
    jobCount: 0,
    doneCount: 0,
    uninvoicedCount: 0,
    uninvoicedAmount: "0.00",
    pendingJobCount: 0,
    pendingRequestCount: 0,
    approvedRequestCount: 0,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<MemberRead> = {}): MemberRead {
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    email: "customer@example.com",
    user: CUSTOMER,
    status: "active",
    notificationsEnabled: true,
    invitedAt: TIMESTAMP,
    inviteFailed: false,
    inviteFailure: null,
    canApprove: true,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<JobRead> = {}): JobRead {
  const { acceptance = "pending", billingRequestId, invoiceId, projectArchived } = overrides;
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    projectName: "Via Roma flat",
    owner: PROVIDER,
    role: "provider",
    ownerPhoneNumber: null,
    projectArchived: false,
    title: "Replace the fuse box",
    description: "",
    priority: "normal",
    amount: "680.00",
    priceItems: [],
    isBillable: true,
    vatRate: null,
    plannedDate: null,
    status: "todo",
    acceptance,
    lastAnswer: acceptance === "pending" ? null : acceptance,
    isAwaitingAnswer:
      acceptance === "pending" && !billingRequestId && !invoiceId && !projectArchived,
    canApprove: overrides.role === "customer",
    rejectReason: null,
    doneAt: null,
    billingStatus: "not_done",
    isRequestUnanswerable: false,
    billingRequestId: null,
    invoiceId: null,
    invoiceNumber: null,
    version: 1,
    likeCount: 0,
    likedByMe: false,
    commentCount: 0,
    attachments: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<CommentRead> = {}): CommentRead {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    author: CUSTOMER,
    body: "Could you come on Monday?",
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<AttachmentRead> = {}): AttachmentRead {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    uploaderId: PROVIDER.id,
    uploader: PROVIDER,
    mime: "image/jpeg",
    sizeBytes: 120_000,
    state: "ready",
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildBillingRequest(
  overrides: Partial<BillingRequestRead> = {},
): BillingRequestRead {
  const lines = overrides.lines ?? [
    {
      jobId: randomUUID(),
      title: "Kitchen pendant lights",
      amount: "320.00",
      doneAt: TIMESTAMP,
      thumbnailAttachmentId: null,
      jobVersion: 1,
      description: "",
      priceItems: [],
      acceptance: "pending",
      lastAnswer: null,
      lastAnsweredBy: null,
      acceptedAmount: null,
      invoiceNumber: null,
    },
  ];
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    projectName: "Via Roma flat",
    role: "provider",
    owner: PROVIDER,
    state: "pending",
    cancelledAt: null,
    invoiceId: null,
    invoiceNumber: null,
    requestedJobIds: lines.map((line) => line.jobId),
    approvedJobIds: null,
    heldJobIds: lines.map((line) => line.jobId),
    lines,
    requestedAmount: "320.00",
    approvedAmount: null,
    vatRate: null,
    requestedGrossAmount: null,
    approvedGrossAmount: null,
    requestedJobCount: lines.length,
    approvedJobCount: null,
    total: sumJobs(lines),
    canApprove: overrides.role === "customer",
    approverStatus: "active",
    answerChannel: null,
    reason: null,
    createdAt: TIMESTAMP,
    remindedAt: null,
    answeredAt: null,
    answeredBy: null,
    ...overrides,
  };
}

export function buildInvoice(overrides: Partial<InvoiceRead> = {}): InvoiceRead {
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    projectName: "Via Roma flat",
    role: "provider",
    owner: PROVIDER,
    vatRate: null,
    externalNumber: "2027/001",
    invoiceDate: "2027-01-04",
    note: null,
    billingRequestId: null,
    jobs: [
      {
        id: randomUUID(),
        title: "Balcony lighting",
        amount: "210.00",
        acceptance: "accepted",
        priceItems: [],
        doneAt: TIMESTAMP,
      },
    ],
    totalAmount: "210.00",
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<NotificationRead> = {}): NotificationRead {
  return {
    id: randomUUID(),
    kind: "job_created",
    title: "New job: Hallway dimmer",
    body: "Via Roma flat",
    quote: null,
    owner: PROVIDER,
    role: "provider",
    amount: null,
    grossAmount: null,
    commentId: null,
    projectId: randomUUID(),
    projectName: "Via Roma flat",
    jobId: null,
    billingRequestId: null,
    invoiceId: null,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}
