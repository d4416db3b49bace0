import { colors } from "@/shared/theme";

// A multiline input grows with its text, and a focused input has no outline of its own.
const TEXT_INPUT_RULES = `
  textarea { field-sizing: content; }
  input, textarea { outline: none; }
`;

// react-native-web draws a switch as a track, a thumb and a checkbox. This is an iPhone's look.
const SWITCH_RULES = `
  div:has(> input[role="switch"]) {
    width: 51px !important;
    height: 31px !important;
    > :nth-child(1) { height: 100%; border-radius: 16px !important; }
    &:has(> :checked) > :nth-child(1) { background-color: ${colors.primary} !important; }
    > :nth-child(2) {
      width: 27px !important;
      height: 27px !important;
      margin: 2px !important;
      left: 0;
      background-color: white !important;
    }
    &:has(> :checked) > :nth-child(2) { left: 20px; }
    > input { display: none; }
  }
`;

/** Makes text inputs and switches look and behave as they do on a phone. */
export function emulatePhoneInputs(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(TEXT_INPUT_RULES + SWITCH_RULES);
  document.adoptedStyleSheets.push(styleSheet);
}
