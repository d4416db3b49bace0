import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createDeferred } from "@test/createDeferred";

import { captureScreen } from "./captureScreen";
import { getVisibleText } from "./fixtures";
import { API_URL } from "./ports";
import { recordSocketFrames } from "./sockets";

/**
 * Opens `path`, and captures `<name>-loading` and `<name>-error` for the calls to `apiPath`.
 * The page must not have cached their data. Afterwards the calls succeed again.
 */
export async function captureQueryStates(
  page: Page,
  t: TFunction,
  { name, path, apiPath }: Record<"name" | "path" | "apiPath", string>,
) {
  const loadingCapture = createDeferred();
  await page.route(API_URL + apiPath, async (route) => {
    await loadingCapture.promise;
    await route.fulfill({ status: 500 });
  });
  await page.goto(path);
  // The `ready` frame causes a refetch, which would replace the error state with the skeleton.
  await recordSocketFrames(page);
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, `${name}-loading`);

  loadingCapture.resolve();
  await getVisibleText(page, t("ui.errorTitle")).waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(API_URL + apiPath);
}
