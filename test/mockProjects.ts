import type { ProjectRead } from "@/shared/api/schema.generated";

import { buildErrorResponse, http, server } from "./server";

/** Serves `projects` from `GET /projects` and from `GET /projects/{project_id}`. */
export function mockProjects(...projects: ProjectRead[]) {
  server.use(
    http.get("/projects", ({ response }) => response(200).json(projects)),
    http.get("/projects/{project_id}", ({ params, response }) => {
      const project = projects.find(({ id }) => id === params.project_id);
      return project
        ? response(200).json(project)
        : response.untyped(buildErrorResponse(404, "not_found"));
    }),
  );
}
