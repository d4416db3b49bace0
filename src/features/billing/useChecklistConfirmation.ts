import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";

type ChecklistAction = "createRequest" | "linkInvoice";

interface Confirmation {
  /** Null while no confirmation is open. */
  action: ChecklistAction | null;
  /** The id of the request or invoice to create. Every retry sends the same one. */
  resourceId: string;
  /** The jobs as they were when the confirmation opened. Live updates do not change them. */
  jobs: UninvoicedJobRead[];
}

interface ChecklistConfirmation {
  confirmation: Confirmation;
  openConfirmation: (action: ChecklistAction) => void;
  closeConfirmation: () => void;
}

const INITIAL_CONFIRMATION: Confirmation = { action: null, resourceId: "", jobs: [] };

/** With `initialRequestId`, the link form opens once that request's approved jobs have loaded. */
export function useChecklistConfirmation(
  selectedJobs: UninvoicedJobRead[],
  initialRequestId?: string,
): ChecklistConfirmation {
  const [confirmation, setConfirmation] = useState(INITIAL_CONFIRMATION);

  function openConfirmation(action: ChecklistAction): void {
    setConfirmation({ action, resourceId: randomUUID(), jobs: selectedJobs });
  }

  function closeConfirmation(): void {
    setConfirmation((current) => ({ ...current, action: null }));
  }

  const hasRequestJobs = selectedJobs.some((job) => job.billingRequestId === initialRequestId);
  if (confirmation === INITIAL_CONFIRMATION && hasRequestJobs) openConfirmation("linkInvoice");

  return { confirmation, openConfirmation, closeConfirmation };
}
