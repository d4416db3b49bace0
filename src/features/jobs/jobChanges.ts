import type { JobEventKind, JobEventRead, PriceItem } from "@/shared/api/schema.generated";
import { FORMATTERS } from "@/shared/i18n/formatters";
import { i18n } from "@/shared/i18n/i18n";
import type { Language } from "@/shared/i18n/language";
import { formatPriceItemFactors } from "@/shared/utils/priceItems";
import { formatVatRate } from "@/shared/utils/vat";

import { formatNetPrice } from "./jobPrice";

const FIELD_NAMES = [
  "amount",
  "vatRate",
  "priceItems",
  "title",
  "description",
  "plannedDate",
  "priority",
] as const;

const ANSWER_KINDS: JobEventKind[] = ["accepted", "rejected", "billing_approved"];
const SNAPSHOT_KINDS: JobEventKind[] = [
  "created",
  "edited",
  "billing_deferred",
  "billing_rejected",
  ...ANSWER_KINDS,
];

type FieldName = (typeof FIELD_NAMES)[number];

/** A job, or the copy of one in a job event. An event from release 1.0 has only `amount`. */
export type JobSnapshot = Pick<JobEventRead, FieldName | "isBillable">;

export interface JobChange {
  fieldName: FieldName;
  /** Either text is empty when the field has no value. */
  oldText: string;
  newText: string;
}

export function isAnswerEvent({ kind }: JobEventRead): boolean {
  return ANSWER_KINDS.includes(kind);
}

export function hasSnapshot({ kind }: JobEventRead): boolean {
  return SNAPSHOT_KINDS.includes(kind);
}

function formatPriceItem(item: PriceItem, language: Language): string {
  const formatters = FORMATTERS[language];
  const factorsText = formatPriceItemFactors(item, formatters);
  return `${item.description} · ${factorsText ?? formatters.formatAmount(item.unitPrice)}`;
}

function formatFields(snapshot: JobSnapshot, language: Language): Record<FieldName, string> {
  const t = i18n.getFixedT(language);
  const { vatRate, title, description, plannedDate, priority } = snapshot;
  const priceItems = snapshot.isBillable ? (snapshot.priceItems ?? []) : [];
  return {
    amount: formatNetPrice(snapshot, language),
    vatRate: vatRate === null ? "" : formatVatRate(vatRate, language),
    priceItems: priceItems.map((item) => formatPriceItem(item, language)).join("\n"),
    title: title ?? "",
    description: description ?? "",
    plannedDate: plannedDate === null ? "" : FORMATTERS[language].formatShortWeekday(plannedDate),
    priority: priority === null ? "" : t(`jobs.priority.${priority}`),
  };
}

/** Compares the fields that both snapshots recorded. */
export function listJobChanges(
  oldSnapshot: JobSnapshot,
  newSnapshot: JobSnapshot,
  language: Language,
): JobChange[] {
  const oldTexts = formatFields(oldSnapshot, language);
  const newTexts = formatFields(newSnapshot, language);
  const hasOnlyAmount = oldSnapshot.title === null || newSnapshot.title === null;
  const fieldNames: readonly FieldName[] = hasOnlyAmount ? ["amount"] : FIELD_NAMES;
  return fieldNames
    .map((fieldName) => ({ fieldName, oldText: oldTexts[fieldName], newText: newTexts[fieldName] }))
    .filter(({ oldText, newText }) => oldText !== newText);
}
