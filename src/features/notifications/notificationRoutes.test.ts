import { buildNotification } from "@test/factories";

import { getTargetRoute } from "./notificationRoutes";

it.each([
  ["comment_added", true],
  ["attachment_added", true],
  ["job_created", false],
] as const)("opens the job of %s with opensAtEnd=%s", (kind, opensAtEnd) => {
  const route = getTargetRoute(buildNotification({ kind, jobId: "job-id" }));

  expect(route).toEqual({ name: "JobDetail", params: { jobId: "job-id", opensAtEnd } });
});

it("opens the project's invoices for one that was unlinked", () => {
  const route = getTargetRoute(
    buildNotification({ kind: "invoice_unlinked", projectId: "project-id" }),
  );

  expect(route).toEqual({ name: "ProjectInvoices", params: { projectId: "project-id" } });
});
