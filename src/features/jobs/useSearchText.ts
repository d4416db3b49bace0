import { useEffect, useState } from "react";

const SEARCH_DEBOUNCE_MS = 250;
// The server refuses a longer `query`.
const MAX_SEARCH_LENGTH = 200;

/** Returns the text to search for, once `typedText` has stopped changing. */
export function useSearchText(typedText: string): string {
  const [debouncedText, setDebouncedText] = useState(typedText);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(typedText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [typedText]);

  return Array.from(debouncedText.trim()).slice(0, MAX_SEARCH_LENGTH).join("");
}
