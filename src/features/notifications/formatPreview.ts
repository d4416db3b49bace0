import type { NotificationRead } from "@/shared/api/schema.generated";

const MAX_QUOTE_LENGTH = 56;

/** Returns the start of the comment or reason on one line, or else the project's name. */
export function formatPreview({ quote, projectName }: NotificationRead): string {
  if (!quote) return projectName;
  const codePoints = [...quote.replace(/\s+/g, " ")];
  const ellipsis = codePoints.length > MAX_QUOTE_LENGTH ? "…" : "";
  return `“${codePoints.slice(0, MAX_QUOTE_LENGTH).join("").trimEnd()}${ellipsis}”`;
}
