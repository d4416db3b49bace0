/** `SignedInProviders` starts the queue now. Remove this from the navigator. */
export function OfflineQueueProcessor(): null {
  return null;
}
