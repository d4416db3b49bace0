import { useState } from "react";

/**
 * Returns a local copy of `value`, which follows every change of `value`, and its setter.
 *
 * Paper's Portal delivers props one commit late. A native input that is controlled from outside a
 * portal would restore its previous text after each keystroke and move the caret.
 */
export function useLocalText(value: string): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return [text, setText];
}
