import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineNotice } from "@/shared/ui";

import { useBillingRequestQuery } from "../api/billingQueries";
import { isUnanswerable } from "../requestRules";
import { UNANSWERABLE_APPEARANCE } from "../stateAppearance";
import { PendingRequestButtons } from "./request/PendingRequestButtons";

interface NoApproverNoticeProps {
  billingRequestId: string;
}

/** For the provider's job in a request that nobody can answer. It offers Invite and Cancel. */
export function NoApproverNotice({ billingRequestId }: NoApproverNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { data: request } = useBillingRequestQuery(billingRequestId);

  return (
    <>
      <InlineNotice {...UNANSWERABLE_APPEARANCE} message={t("billing.noApprover.jobMessage")} />
      {request && isUnanswerable(request) && <PendingRequestButtons compact request={request} />}
    </>
  );
}
