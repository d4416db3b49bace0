import { useEffect, useState } from "react";

const SEARCH_DEBOUNCE_MS = 250;
// The server refuses a longer `query`.
const MAX_SEARCH_LENGTH = 200;

/** Returns the text to search for, once `inputText` has stopped changing. */
export function useSearchText(inputText: string): string {
  const [debouncedText, setDebouncedText] = useState(inputText);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(inputText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);

  return Array.from(debouncedText.trim()).slice(0, MAX_SEARCH_LENGTH).join("");
}
