import { HttpResponse } from "msw";

import { API_URL, buildErrorResponse, http, server } from "@test/server";

import { createApiClient } from "./client";
import { sendDeletion } from "./sendDeletion";

/** Deletes a job from a server that answers successive calls with `responses`. */
function deleteJob(...responses: Response[]) {
  server.use(
    ...responses.map((mockedResponse) =>
      http.delete("/jobs/{job_id}", ({ response }) => response.untyped(mockedResponse), {
        once: true,
      }),
    ),
  );
  const api = createApiClient({ apiUrl: API_URL });
  const params = { path: { job_id: "job-1" } };
  return sendDeletion(() => api.DELETE("/jobs/{job_id}", { params }));
}

it.each([
  [404, "not_found"],
  [403, "membership_removed"],
] as const)("succeeds when a lost response is followed by %i %s", async (status, code) => {
  const deletion = deleteJob(HttpResponse.error(), buildErrorResponse(status, code));

  await expect(deletion).resolves.toBeUndefined();
});

it("fails when the second response is lost too", async () => {
  const deletion = deleteJob(HttpResponse.error(), HttpResponse.error());

  await expect(deletion).rejects.toMatchObject({ code: "network_error" });
});

it("fails when the server refuses the deletion", async () => {
  const deletion = deleteJob(buildErrorResponse(409, "job_locked"));

  await expect(deletion).rejects.toMatchObject({ code: "job_locked" });
});
