import type { ReactNode } from "react";

import { useBillingRequestsQuery } from "@/features/billing/api/billingQueries";
import { PendingRequestCard } from "@/features/billing/components/PendingRequestCard";

interface WaitingRequestsProps {
  projectId: string;
}

export function WaitingRequests({ projectId }: WaitingRequestsProps): ReactNode {
  const { data: requests } = useBillingRequestsQuery({ projectId, state: ["pending"] });
  return requests?.map((request) => <PendingRequestCard key={request.id} request={request} />);
}
