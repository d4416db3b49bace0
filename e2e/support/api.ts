// Arranges test data through the real API.
import { randomBytes, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import {
  type ApiClient,
  buildAuthorizationHeaders,
  createApiClient,
  unwrapResponse,
} from "@/shared/api/client";
import type {
  BillingRequestRead,
  InvoiceCreate,
  JobCreate,
  JobRead,
  ProjectCreate,
  ProjectRead,
  UserRead,
} from "@/shared/api/schema.generated";
import type { Language } from "@/shared/i18n/language";

import { readSignInCode } from "./inbox";
import { API_URL } from "./ports";

export const PHOTO_DIRECTORY = "server/dev/photos";

export interface Account {
  user: UserRead;
  token: string;
  api: ApiClient;
}

export function buildUniqueEmail(displayName: string) {
  const firstName = displayName.toLowerCase().match(/[a-z]{1,12}/)?.[0] ?? "user";
  return `${firstName}.${randomBytes(3).toString("hex")}@example.com`;
}

export async function createAccount(
  displayName: string,
  language: Language = "en",
): Promise<Account> {
  const email = buildUniqueEmail(displayName);
  const anonymousApi = createApiClient({ apiUrl: API_URL });
  await unwrapResponse(anonymousApi.POST("/auth/code", { body: { email, language } }));
  const code = await readSignInCode(email);
  const { token } = await unwrapResponse(
    anonymousApi.POST("/auth/verify", { body: { email, code } }),
  );
  const api = createApiClient({ apiUrl: API_URL, token });
  const user = await unwrapResponse(api.PATCH("/me", { body: { displayName } }));
  return { user, token, api };
}

export function createProject(provider: Account, fields: Partial<ProjectCreate> = {}) {
  const body = {
    id: randomUUID(),
    name: "Via Roma flat",
    customerCompany: "Studio Conti",
    ...fields,
  };
  return unwrapResponse(provider.api.POST("/projects", { body }));
}

export function inviteMember(provider: Account, project: ProjectRead, email: string) {
  return unwrapResponse(
    provider.api.POST("/projects/{project_id}/members", {
      params: { path: { project_id: project.id } },
      body: { email },
    }),
  );
}

export function createJob(
  provider: Account,
  project: ProjectRead,
  fields: Partial<JobCreate> = {},
) {
  return unwrapResponse(
    provider.api.POST("/projects/{project_id}/jobs", {
      params: { path: { project_id: project.id } },
      body: { id: randomUUID(), title: "Replace the fuse box", amount: "680.00", ...fields },
    }),
  );
}

/** Creates three done jobs that total 1,040.00. */
export async function createDoneJobs(provider: Account, project: ProjectRead) {
  const createDoneJob = (title: string, amount: string) =>
    createJob(provider, project, { title, amount, status: "done" });
  return [
    await createDoneJob("Video intercom", "540.00"),
    await createDoneJob("Three worktop sockets", "180.00"),
    await createDoneJob("Kitchen pendant lights", "320.00"),
  ] as const;
}

export function createComment(author: Account, job: JobRead, body: string) {
  return unwrapResponse(
    author.api.POST("/jobs/{job_id}/comments", {
      params: { path: { job_id: job.id } },
      body: { id: randomUUID(), body },
    }),
  );
}

/** Attaches a JPEG file from `PHOTO_DIRECTORY`. */
export async function uploadPhoto(uploader: Account, job: JobRead, fileName: string) {
  const content = await readFile(`${PHOTO_DIRECTORY}/${fileName}`);
  const { attachment, uploadUrl } = await unwrapResponse(
    uploader.api.POST("/jobs/{job_id}/attachments", {
      params: { path: { job_id: job.id } },
      body: { id: randomUUID(), mime: "image/jpeg", sizeBytes: content.length },
    }),
  );
  const form = new FormData();
  form.set("file", new Blob([content]), fileName);
  await fetch(API_URL + uploadUrl, {
    method: "PUT",
    headers: buildAuthorizationHeaders(uploader.token),
    body: form,
  });
  return unwrapResponse(
    uploader.api.POST("/attachments/{attachment_id}/confirm", {
      params: { path: { attachment_id: attachment.id } },
    }),
  );
}

export function createBillingRequest(
  provider: Account,
  project: ProjectRead,
  jobs: readonly JobRead[],
) {
  return unwrapResponse(
    provider.api.POST("/projects/{project_id}/billing-requests", {
      params: { path: { project_id: project.id } },
      body: { id: randomUUID(), jobIds: jobs.map((job) => job.id) },
    }),
  );
}

export function approveBillingRequest(
  customer: Account,
  request: BillingRequestRead,
  jobs: readonly JobRead[],
  reason?: string,
) {
  return unwrapResponse(
    customer.api.POST("/billing-requests/{request_id}/approve", {
      params: { path: { request_id: request.id } },
      body: { jobIds: jobs.map((job) => job.id), reason },
    }),
  );
}

export function createInvoice(
  provider: Account,
  project: ProjectRead,
  jobs: readonly JobRead[],
  fields: Partial<InvoiceCreate> = {},
) {
  return unwrapResponse(
    provider.api.POST("/projects/{project_id}/invoices", {
      params: { path: { project_id: project.id } },
      body: {
        id: randomUUID(),
        jobIds: jobs.map((job) => job.id),
        externalNumber: "2027/001",
        invoiceDate: "2027-01-04",
        ...fields,
      },
    }),
  );
}
