import { useEffect, useState } from "react";

import { MAX_SEARCH_LENGTH } from "@/shared/api/limits.generated";

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the text to search for, once `inputText` has stopped changing. */
export function useSearchText(inputText: string): string {
  const [debouncedText, setDebouncedText] = useState(inputText);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(inputText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);

  return Array.from(debouncedText.trim()).slice(0, MAX_SEARCH_LENGTH).join("");
}
