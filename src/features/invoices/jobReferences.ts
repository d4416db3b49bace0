interface JobReferences {
  jobIds: string[];
  jobVersions: Record<string, number>;
}

/** Builds the body fields with which the server refuses a job that changed after it was shown. */
export function buildJobReferences(
  jobs: readonly { id: string; version: number | null }[],
): JobReferences {
  const versionEntries = jobs.flatMap(({ id, version }) =>
    version === null ? [] : [[id, version]],
  );
  return { jobIds: jobs.map((job) => job.id), jobVersions: Object.fromEntries(versionEntries) };
}
