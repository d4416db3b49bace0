type Replacement = [pattern: RegExp, replacement: string];

// These characters decompose into plain digits, which would merge with a neighbouring number.
const NUMBER_DELIMITERS: Replacement[] = [
  // A fraction of superscripts and subscripts, then a precomposed one: 1⁵⁄₁₆, 1⅜.
  [/[⁰¹²³⁴-⁹]+[\u2044/][₀-₉]+/g, " $& "],
  [/(\p{N})([\u2150-\u215f\u2189])/gu, "$1 $2"],
  [/([\u2150-\u215e\u2189])(?=\p{N})/gu, "$1 "],
  // An exponent that Latin-1 lacks (10⁶, 10⁻³), and a subscript after a digit.
  [/[¹²³]*[⁰⁴-⁹⁺⁻][⁰¹²³⁴-⁹⁺⁻]*(?![⁰¹²³⁴-⁹]*[\u2044/][₀-₉])/g, "^$&"],
  [/(\d)([₀-₉])/g, "$1_$2"],
  // A circled number, and a keycap emoji.
  [/[\u2460-\u2473\u24ea]/g, "($&)"],
  [/(\d)\ufe0f?\u20e3/g, "($1)"],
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
const ZERO_WIDTH_CHARACTER = /[\p{M}\p{Cf}]/u;

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function getPlaceholder(character: string): string {
  if (MEANINGFUL_CHARACTER.test(character)) return "?";
  return ZERO_WIDTH_CHARACTER.test(character) ? "" : " ";
}

/**
 * Converts `text` to one line of printable Latin-1, the only characters of an Italian e-invoice.
 * No two numbers merge. A letter or operator with no equivalent becomes "?", and an emoji a space.
 */
export function convertToLatin1(text: string): string {
  const delimitedText = applyReplacements(
    text.normalize("NFC").replace(/\s/g, " "),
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
