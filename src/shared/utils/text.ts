/** Counts Unicode code points after trimming, which is how the server measures a length. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}

/** Joins the parts that are present, as in "Via Roma flat · 2 jobs". */
export function joinCaptionParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
