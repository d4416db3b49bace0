import type { RootStackParamList } from "@/shared/navigation/routes";
import type { NotificationTarget } from "@/shared/services/notifications";

type TargetRoute =
  | { name: "JobDetail"; params: RootStackParamList["JobDetail"] }
  | { name: "BillingRequest"; params: RootStackParamList["BillingRequest"] }
  | { name: "InvoiceDetail"; params: RootStackParamList["InvoiceDetail"] }
  | { name: "ProjectInvoices"; params: RootStackParamList["ProjectInvoices"] };

interface CurrentRoute {
  name: string;
  params?: Omit<NotificationTarget, "id">;
}

export function getTargetRoute(target: NotificationTarget): TargetRoute | null {
  const { kind, projectId, jobId, billingRequestId, invoiceId } = target;
  const opensAtEnd = kind === "comment_added" || kind === "attachment_added";
  if (jobId) return { name: "JobDetail", params: { jobId, opensAtEnd } };
  if (billingRequestId) return { name: "BillingRequest", params: { billingRequestId } };
  if (invoiceId) return { name: "InvoiceDetail", params: { invoiceId } };
  if (kind === "invoice_unlinked" && projectId) {
    return { name: "ProjectInvoices", params: { projectId } };
  }
  return null;
}

export function isTargetOpen(target: NotificationTarget, route: CurrentRoute | undefined): boolean {
  switch (route?.name) {
    case "JobDetail":
      return route.params?.jobId === target.jobId;
    case "BillingRequest":
      return route.params?.billingRequestId === target.billingRequestId;
    case "InvoiceDetail":
      return route.params?.invoiceId === target.invoiceId;
    default:
      return false;
  }
}
