import { expect, type Page } from "@playwright/test";

import type { ServerFrame } from "@/shared/api/frames";

/** Reloads `page`, waits for its socket to be ready, and returns the list of its frames. */
export async function recordSocketFrames(page: Page) {
  const frames: ServerFrame[] = [];
  await page.reload({ waitUntil: "commit" });
  page.on("websocket", (socket) => {
    if (!socket.url().endsWith("/ws")) return;
    socket.on("framereceived", ({ payload }) => frames.push(JSON.parse(String(payload))));
  });
  await page.waitForLoadState();
  await expect.poll(() => frames).toContainEqual({ type: "ready" });
  return frames;
}

export function getBanner(page: Page, text: string) {
  return page.getByRole("alert").getByRole("link", { name: text });
}
