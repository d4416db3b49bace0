/** Counts Unicode code points after trimming, which is how the server measures a length. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}
