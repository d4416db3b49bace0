import { writeFile } from "node:fs/promises";

import { type FileChooser, type Locator, type Page, test } from "@playwright/test";
import type { TFunction } from "i18next";

import type { JobRead } from "@/shared/api/schema.generated";

import { type Account, PHOTO_DIRECTORY, uploadPhoto } from "./api";

const PHOTO_NAMES = [
  "breaker-panel.jpg",
  "wall-sockets.jpg",
  "kitchen-lights.jpg",
  "video-intercom.jpg",
  "car-charger.jpg",
  "solar-panels.jpg",
];

export const VIDEO_PATH = "e2e/files/solar-panels.webm";
export const CONTENT_URL_PATTERN = "**/attachments/*/content";

type Files = Parameters<FileChooser["setFiles"]>[0];

function listPhotoNames(count: number) {
  return [...PHOTO_NAMES, ...PHOTO_NAMES].slice(0, count);
}

export function listPhotoPaths(count: number) {
  return listPhotoNames(count).map((name) => `${PHOTO_DIRECTORY}/${name}`);
}

/** Returns the path of a 30 MB file. Playwright takes many seconds to pass a buffer of that size. */
export async function writeOversizedVideo() {
  const path = test.info().outputPath("large.mp4");
  await writeFile(path, Buffer.alloc(30 * 1024 * 1024));
  return path;
}

export async function uploadPhotos(uploader: Account, job: JobRead, count: number) {
  for (const name of listPhotoNames(count)) await uploadPhoto(uploader, job, name);
}

export async function chooseFromLibrary(page: Page, t: TFunction, files: Files) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("attachments.sources.library") }).click();
  await (await fileChooser).setFiles(files);
}

/** Chooses `files` through the job detail's attach button. */
export async function attachFiles(page: Page, t: TFunction, files: Files) {
  await page.getByRole("button", { name: t("attachments.add") }).click();
  await chooseFromLibrary(page, t, files);
}

export function getDecodedWidth(image: Locator) {
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth);
}

/** Moves two fingers apart, from 40 to 200 points, in the middle of the viewer. */
export async function pinchOut(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 100; offset += 10) {
    await devTools.send("Input.dispatchTouchEvent", {
      type: offset === 20 ? "touchStart" : "touchMove",
      touchPoints: [
        { id: 0, x: 160 - offset, y: 380 },
        { id: 1, x: 160 + offset, y: 380 },
      ],
    });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
