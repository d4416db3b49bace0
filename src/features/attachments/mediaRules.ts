import type { TFunction } from "i18next";

import { MAX_ATTACHMENT_BYTES, SUPPORTED_MIMES } from "@/shared/api/limits.generated";
import type { PickedMedia, PickResult } from "@/shared/services/media";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ATTACHMENT_MEGABYTES = MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE;

export interface CheckedSelection {
  acceptedFiles: PickedMedia[];
  /** Each distinct reason for refusing a file, or null when all files are accepted. */
  refusalMessage: string | null;
}

export function getMediaKind({ mime }: { mime: string }): "photo" | "video" {
  return mime.startsWith("video/") ? "video" : "photo";
}

/** Rounds up, so that a file just over the limit never reads as equal to it. */
export function toMegabytes(sizeBytes: number): number {
  return Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
}

function getFileRefusal(file: PickedMedia, t: TFunction): string | null {
  if (!SUPPORTED_MIMES.includes(file.mime)) return t("errors.codes.unsupported_media_type");
  const megabytes = toMegabytes(file.sizeBytes);
  if (megabytes <= MAX_ATTACHMENT_MEGABYTES) return null;
  return t(`attachments.${getMediaKind(file)}.tooLarge`, {
    megabytes,
    maxMegabytes: MAX_ATTACHMENT_MEGABYTES,
  });
}

/** Applies the type, size and count limits. A refused file does not affect the others. */
export function checkSelection(
  { files, unreadableCount }: PickResult,
  maxCount: number,
  t: TFunction,
): CheckedSelection {
  const validFiles: PickedMedia[] = [];
  const refusals = new Set<string>();
  for (const file of files) {
    const refusal = getFileRefusal(file, t);
    if (refusal) refusals.add(refusal);
    else validFiles.push(file);
  }
  if (unreadableCount > 0) refusals.add(t("attachments.refusals.unreadable"));
  if (validFiles.length > maxCount) refusals.add(t("errors.codes.attachment_limit_reached"));

  return {
    acceptedFiles: validFiles.slice(0, maxCount),
    refusalMessage: refusals.size > 0 ? [...refusals].join(" ") : null,
  };
}
