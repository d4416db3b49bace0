const PORTAL_PATH_PATTERN = /\bportal\/(jobs|billing-requests)\/[\w-]+(\?.*)?$/;

/** Returns the path and query of a link to a job's or a request's portal page, or else null. */
export function findPortalPath(link: string | null | undefined): string | null {
  const match = link?.match(PORTAL_PATH_PATTERN);
  return match ? `/${match[0]}` : null;
}
