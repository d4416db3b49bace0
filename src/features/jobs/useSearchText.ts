import { MAX_SEARCH_LENGTH } from "@/shared/api/limits.generated";
import { useDebouncedValue } from "@/shared/utils/useDebouncedValue";

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the text to search for, once `inputText` has stopped changing. */
export function useSearchText(inputText: string): string {
  const debouncedText = useDebouncedValue(inputText, SEARCH_DEBOUNCE_MS);
  return Array.from(debouncedText.trim()).slice(0, MAX_SEARCH_LENGTH).join("");
}
