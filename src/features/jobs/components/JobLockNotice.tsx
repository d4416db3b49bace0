import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoApproverNotice } from "@/features/billing/components/NoApproverNotice";
import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppButton, InlineNotice } from "@/shared/ui";

import type { LockReason } from "../jobRules";

interface JobLockNoticeProps {
  job: JobRead;
  lockReason: LockReason;
}

/** Names the request or invoice that holds `job`, and opens it. */
export function JobLockNotice({ job, lockReason }: JobLockNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { role, invoiceId, invoiceNumber, billingRequestId } = job;

  function getMessage(): string {
    if (job.isRequestUnanswerable) return t("jobs.lock.requested.unanswerable");
    if (lockReason === "requested" && job.canApprove) return t("jobs.lock.requested.approver");
    return t(`jobs.lock.${lockReason}.${role}`, { invoiceNumber });
  }

  // `pop` returns to the request or invoice from which the job was opened.
  function openInvoiceOrRequest(): void {
    if (invoiceId) navigation.navigate("InvoiceDetail", { invoiceId }, { pop: true });
    else if (billingRequestId)
      navigation.navigate("BillingRequest", { billingRequestId }, { pop: true });
  }

  return (
    <>
      {role === "provider" && job.isRequestUnanswerable && billingRequestId ? (
        <NoApproverNotice billingRequestId={billingRequestId} />
      ) : (
        <InlineNotice icon={role === "provider" ? "lock" : "info-outline"} message={getMessage()} />
      )}
      <AppButton
        compact
        variant="tonal"
        label={t(`jobs.lock.${lockReason}.action`)}
        onPress={openInvoiceOrRequest}
      />
    </>
  );
}
