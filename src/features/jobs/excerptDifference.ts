const CONTEXT_WORD_COUNT = 10;

function splitWords(text: string): string[] {
  return text.match(/\S+\s*/g) ?? [];
}

function countCommonPrefix(firstWords: string[], secondWords: string[]): number {
  const mismatchIndex = firstWords.findIndex((word, index) => word !== secondWords[index]);
  return mismatchIndex === -1 ? firstWords.length : mismatchIndex;
}

/** Shortens the start and the end that `text` shares with `otherText` to a few words each. */
export function excerptDifference(text: string, otherText: string): string {
  const words = splitWords(text);
  const otherWords = splitWords(otherText);
  const prefixCount = countCommonPrefix(words, otherWords);
  const suffixCount = countCommonPrefix(
    words.slice(prefixCount).reverse(),
    otherWords.slice(prefixCount).reverse(),
  );
  const startIndex = Math.max(prefixCount - CONTEXT_WORD_COUNT, 0);
  const endIndex = words.length - Math.max(suffixCount - CONTEXT_WORD_COUNT, 0);

  const excerpt = words.slice(startIndex, endIndex).join("");
  return `${startIndex > 0 ? "… " : ""}${excerpt}${endIndex < words.length ? "…" : ""}`;
}
