export type ActorKey = "byCurrentUser" | "byOther";

/** Selects between the texts for an action of the current user and for another person's. */
export function getActorKey(
  actor: { id: string } | null | undefined,
  currentUserId: string,
): ActorKey {
  return actor?.id === currentUserId ? "byCurrentUser" : "byOther";
}
