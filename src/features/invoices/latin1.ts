type Replacement = [pattern: RegExp, replacement: string];

// These characters decompose into plain digits, which would merge with a neighbouring number.
const NUMBER_DELIMITERS: Replacement[] = [
  // A fraction of superscripts and subscripts: 1⁵⁄₁₆.
  [/[⁰¹²³⁴-⁹]+[\u2044/][₀-₉]+/g, " $& "],
  // An exponent that Latin-1 lacks (10⁶, 10⁻³), and a subscript after a digit.
  [/[¹²³]*[⁰⁴-⁹⁺⁻][⁰¹²³⁴-⁹⁺⁻]*(?![⁰¹²³⁴-⁹]*[\u2044/][₀-₉])/g, "^$&"],
  [/(\d)([₀-₉])/g, "$1_$2"],
  // Any other number form or unit symbol beside a number: 1⅜, 2㉑, ㎡2.
  [/\p{N}(?=[\u2150-\u2189\u2460-\u24ff\u3200-\u3370])/gu, "$& "],
  [/[\u2150-\u215e\u2460-\u24ff\u3200-\u33ff](?=\p{N})/gu, "$& "],
  // A keycap emoji.
  [/(\d)\ufe0f?\u20e3/g, " $1 "],
];

// Characters outside Latin-1 that have no Unicode decomposition into it.
const EQUIVALENTS: Replacement[] = [
  [/[‘’‚‛′ʼ]/g, "'"],
  [/[“”„‟]/g, '"'],
  [/[‐‑‒–—―−•➖]/g, "-"],
  [/(\w)€/g, "$1 €"],
  [/€(\w)/g, "€ $1"],
  [/€/g, "EUR"],
  [/≤/g, "<="],
  [/≥/g, ">="],
  [/[≈∼]/g, "~"],
  [/[✕✖⨯]/g, "×"],
  [/➕/g, "+"],
  [/➗/g, "÷"],
  [/‰/g, " per mille"],
  [/→/g, "->"],
  [/Ω/g, "ohm"],
  [/[⌀∅]/g, "Ø"],
  // The Greek letter mu becomes the micro sign, and the fraction and division slashes a solidus.
  [/\u03bc/g, "\u00b5"],
  [/[\u2044\u2215]/g, "/"],
  [/œ/g, "oe"],
  [/Œ/g, "OE"],
];

const NON_LATIN1_CHARACTER = /[^\u0020-\u007e\u00a0-\u00ff]/gu;
const MEANINGFUL_CHARACTER = /[\p{L}\p{N}\p{Sm}\p{Sc}]/u;
const COMBINING_MARK = /\p{M}/u;
const INVISIBLE_CHARACTER = /\p{Cf}/gu;

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function getPlaceholder(character: string): string {
  if (MEANINGFUL_CHARACTER.test(character)) return "?";
  return COMBINING_MARK.test(character) ? "" : " ";
}

/**
 * Converts `text` to one line of printable Latin-1, the only characters of an Italian e-invoice.
 * No two numbers merge. A letter or operator with no equivalent becomes "?", and an emoji a space.
 */
export function convertToLatin1(text: string): string {
  const delimitedText = applyReplacements(
    text.normalize("NFC").replace(INVISIBLE_CHARACTER, "").replace(/\s/g, " "),
    NUMBER_DELIMITERS,
  );
  const decomposedText = delimitedText
    // This sign would decompose into "=" and a combining stroke.
    .replace(/≠/g, "<>")
    .replace(NON_LATIN1_CHARACTER, (character) => character.normalize("NFKD"));
  return applyReplacements(decomposedText, EQUIVALENTS)
    .replace(NON_LATIN1_CHARACTER, getPlaceholder)
    .replace(/ +/g, " ")
    .trim();
}
