import type { ProjectRead } from "@/shared/api/schema.generated";
import { useOpenUrl } from "@/shared/services/useOpenUrl";

/** Returns a function that dials the provider, or null unless a customer has a number to dial. */
export function useStartCall({
  role,
  ownerPhoneNumber,
}: Pick<ProjectRead, "role" | "ownerPhoneNumber">): (() => void) | null {
  const openUrl = useOpenUrl();
  if (role !== "customer" || ownerPhoneNumber === null) return null;
  return () => openUrl(`tel:${ownerPhoneNumber.replace(/[^+\d]/g, "")}`);
}
