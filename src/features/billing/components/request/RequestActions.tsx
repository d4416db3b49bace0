import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppButton } from "@/shared/ui";

import { PendingRequestButtons } from "./PendingRequestButtons";
import { isReadyToInvoice } from "../../requestRules";
import { ChooseJobsButton } from "../ChooseJobsButton";
import { ReadyRequestButtons } from "../ReadyRequestButtons";

interface RequestActionsProps {
  request: BillingRequestRead;
}

export function RequestActions({ request }: RequestActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { invoiceId } = request;

  if (invoiceId !== null) {
    return (
      <AppButton
        variant="tonal"
        icon="receipt-long"
        label={t("billing.request.viewInvoice")}
        onPress={() => navigation.navigate("InvoiceDetail", { invoiceId })}
      />
    );
  }
  if (request.role === "customer") return null;
  if (request.state === "pending") return <PendingRequestButtons request={request} />;
  if (isReadyToInvoice(request)) return <ReadyRequestButtons request={request} />;
  return <ChooseJobsButton projectId={request.projectId} />;
}
