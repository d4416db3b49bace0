import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

// Reanimated transitions run in JavaScript, where Playwright cannot finish them early.
const TRANSITION_DURATION_MS = 500;

// These rules concern a web page or a hardware keyboard, not a phone app.
const BROWSER_ONLY_RULES = ["document-title", "scrollable-region-focusable"];

// Chromium logs refused and failed requests, and libraries log what a browser cannot do.
const EXPECTED_CONSOLE_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket (connection|is closed)/,
  /^\[expo-notifications\]/,
  /^Animated: `useNativeDriver` is not supported/,
];

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function listConsoleWarnings(page: Page) {
  const messages = await page.consoleMessages();
  return messages
    .filter((message) => ["warning", "error"].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(text)));
}

/** Saves screenshots/<language>-<width>/<name>.png, and checks accessibility and the console. */
export async function captureScreen(page: Page, name: string) {
  const variant = test.info().project.name.replace("screenshots-", "");
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });

  expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
  expect.soft(await listConsoleWarnings(page), `console warnings in ${name}`).toEqual([]);
}
