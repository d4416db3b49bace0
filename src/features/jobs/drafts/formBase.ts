import { randomUUID } from "expo-crypto";

import type { JobRead } from "@/shared/api/schema.generated";
import type { Language } from "@/shared/i18n/language";

import { isDeepEqual, isSameContent } from "../jobContent";
import { type JobFormValues, toFormValues } from "../jobForm";
import { type JobDraft, type JobFormBase, UNPUBLISHED_VERSION } from "./jobDraft";

/** The id is kept in the draft, so a retry after a restart cannot publish the job twice. */
export function createUnpublishedBase(values: JobFormValues): JobFormBase {
  return { jobId: randomUUID(), version: UNPUBLISHED_VERSION, acceptance: "pending", values };
}

export function buildFormBase(job: JobRead, language: Language): JobFormBase {
  const { id: jobId, version, acceptance } = job;
  return { jobId, version, acceptance, values: toFormValues(job, language) };
}

/**
 * Returns the version that an edit of `base` applies to. A newer version of `job` is not a conflict
 * if it results from the provider's own completion, reopening or `unconfirmedWrite`.
 */
export function getEditedVersion(
  job: JobRead,
  { base, unconfirmedWrite }: Pick<JobDraft, "base" | "unconfirmedWrite">,
  language: Language,
): number {
  const isAcceptanceChanged = base.acceptance !== undefined && base.acceptance !== job.acceptance;
  const matchesBase = !isAcceptanceChanged && isDeepEqual(toFormValues(job, language), base.values);
  const matchesWrite = unconfirmedWrite !== null && isSameContent(job, unconfirmedWrite.content);
  return matchesBase || matchesWrite ? job.version : base.version;
}
