import { i18n } from "@/shared/i18n/i18n";
import type { PickedMedia } from "@/shared/services/media";
import { buildPickedMedia, MEGABYTE } from "@test/attachments";

import { checkSelection } from "./mediaRules";

function checkFiles(files: PickedMedia[], maxCount = 10) {
  return checkSelection({ files, unreadableCount: 0 }, maxCount, i18n.t);
}

it("accepts a video of exactly 25 MB", () => {
  const video = buildPickedMedia({ mime: "video/mp4", sizeBytes: 26_214_400 });

  expect(checkFiles([video])).toEqual({ acceptedFiles: [video], refusalMessage: null });
});

it.each([
  ["video/mp4", 30 * MEGABYTE, "This video is 30 MB. The limit is 25 MB."],
  ["video/mp4", 26_214_401, "This video is 26 MB. The limit is 25 MB."],
  ["image/png", 40 * MEGABYTE, "This photo is 40 MB. The limit is 25 MB."],
  ["image/svg+xml", MEGABYTE, "This format isn’t supported. Try a JPEG photo or an MP4 video."],
])("refuses %s of %d bytes", (mime, sizeBytes, refusalMessage) => {
  const selection = checkFiles([buildPickedMedia({ mime, sizeBytes })]);

  expect(selection).toEqual({ acceptedFiles: [], refusalMessage });
});

it("accepts only the first maxCount files", () => {
  const files = [buildPickedMedia(), buildPickedMedia(), buildPickedMedia()];

  expect(checkFiles(files, 2)).toEqual({
    acceptedFiles: files.slice(0, 2),
    refusalMessage: "A job can have at most 10 photos and videos.",
  });
});

it("does not count a refused file toward maxCount", () => {
  const photo = buildPickedMedia();

  const { acceptedFiles } = checkFiles([buildPickedMedia({ mime: "application/pdf" }), photo], 1);

  expect(acceptedFiles).toEqual([photo]);
});

it("reports files that the picker could not read", () => {
  const { refusalMessage } = checkSelection({ files: [], unreadableCount: 2 }, 10, i18n.t);

  expect(refusalMessage).toBe(
    "A file that you chose is damaged or can’t be read. Choose another one.",
  );
});
