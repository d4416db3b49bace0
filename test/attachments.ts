import { randomUUID } from "node:crypto";

import type { JobRead } from "@/shared/api/schema.generated";
import type { PickedMedia, UploadRequest } from "@/shared/services/media";

import { buildAttachment, buildPage, buildProject } from "./factories";
import type { FakeServices } from "./fakes/createFakeServices";
import { pressButton } from "./interactions";
import { http, server } from "./server";

export const MEGABYTE = 1024 * 1024;

export function buildPickedMedia(overrides: Partial<PickedMedia> = {}): PickedMedia {
  return { fileName: `${randomUUID()}.jpg`, mime: "image/jpeg", sizeBytes: MEGABYTE, ...overrides };
}

export function buildAttachments(count: number) {
  return Array.from({ length: count }, () => buildAttachment());
}

/** An `uploadFile` implementation that gets no response. */
export function waitForAbort({ signal }: UploadRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("Upload was aborted")));
  });
}

/** Serves `job`, whose attachments follow the app's calls, and records the ids in those calls. */
export function serveJobAttachments(job: JobRead) {
  const calls = { createdIds: [] as string[], deletedIds: [] as string[] };
  let { attachments } = job;

  server.use(
    http.get("/jobs", ({ response }) => response(200).json(buildPage([{ ...job, attachments }]))),
    http.get("/jobs/{job_id}", ({ response }) => response(200).json({ ...job, attachments })),
    http.get("/projects/{project_id}", ({ response }) =>
      response(200).json(buildProject({ id: job.projectId })),
    ),
    http.post("/jobs/{job_id}/attachments", async ({ request, response }) => {
      const attachment = buildAttachment({ ...(await request.json()), state: "uploading" });
      calls.createdIds.push(attachment.id);
      return response(201).json({ attachment, uploadUrl: `/attachments/${attachment.id}/content` });
    }),
    http.post("/attachments/{attachment_id}/confirm", ({ params, response }) => {
      const attachment = buildAttachment({ id: params.attachment_id, jobId: job.id });
      attachments = [...attachments, attachment];
      return response(200).json(attachment);
    }),
    http.delete("/attachments/{attachment_id}", ({ params, response }) => {
      calls.deletedIds.push(params.attachment_id);
      attachments = attachments.filter(({ id }) => id !== params.attachment_id);
      return response(204).empty();
    }),
  );
  return calls;
}

/** Chooses `files` through the job detail's attach button. */
export async function attachFromLibrary(services: FakeServices, files: PickedMedia[]) {
  services.mediaPicker.pickMedia.mockResolvedValueOnce({ files, unreadableCount: 0 });
  await pressButton("Add a photo or video");
  await pressButton("Choose from library");
}
