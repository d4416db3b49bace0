import { CODE_LENGTH } from "@/shared/api/limits.generated";

const WHOLE_CODE_PATTERN = /\d{3}\s?\d{3}/;

/**
 * Returns the code after the input's text changed from `previousCode` to `text`.
 * A pasted code, or a digit typed after a complete code, replaces what was there.
 */
export function extractCode(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : "";
  const pastedCode = appendedText.match(WHOLE_CODE_PATTERN)?.[0];
  const startsNewCode = previousCode.length === CODE_LENGTH && /\d/.test(appendedText);
  const codeText = pastedCode ?? (startsNewCode ? appendedText : text);
  return codeText.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
