// Characters outside Latin-1 that have no Unicode decomposition into it.
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[‘’‚‛′ʼ]/g, "'"],
  [/[“”„‟]/g, '"'],
  [/[‐‑‒–—―−•]/g, "-"],
  [/(\w)€/g, "$1 €"],
  [/€(\w)/g, "€ $1"],
  [/€/g, "EUR"],
  [/≤/g, "<="],
  [/≥/g, ">="],
  [/→/g, "->"],
  [/Ω/g, "ohm"],
  [/⌀/g, "Ø"],
  // The Greek letter mu becomes the micro sign, and the fraction slash a solidus.
  [/\u03bc/g, "\u00b5"],
  [/\u2044/g, "/"],
  [/œ/g, "oe"],
  [/Œ/g, "OE"],
];

const NON_LATIN1_CHARACTER = /[^\u0020-\u007e\u00a0-\u00ff]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/**
 * Converts `text` to one line of printable Latin-1, the only characters of an Italian e-invoice.
 * A letter with no equivalent becomes "?". Other characters, such as emoji, are removed.
 */
export function convertToLatin1(text: string): string {
  let convertedText = text
    .normalize("NFC")
    .replace(/\s/g, " ")
    .replace(NON_LATIN1_CHARACTER, (character) => character.normalize("NFKD"));
  for (const [pattern, replacement] of REPLACEMENTS) {
    convertedText = convertedText.replace(pattern, replacement);
  }
  return convertedText
    .replace(NON_LATIN1_CHARACTER, (character) => (LETTER_OR_DIGIT.test(character) ? "?" : ""))
    .replace(/ +/g, " ")
    .trim();
}
