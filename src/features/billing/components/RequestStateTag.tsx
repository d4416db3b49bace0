import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { Tag } from "@/shared/ui";

import { isUnanswerable } from "../requestRules";
import { STATE_APPEARANCE, UNANSWERABLE_APPEARANCE } from "../stateAppearance";

interface RequestStateTagProps {
  request: BillingRequestRead;
}

export function RequestStateTag({ request }: RequestStateTagProps): ReactElement {
  const { t } = useTranslation();
  const { state, approverStatus } = request;

  if (isUnanswerable(request))
    return <Tag {...UNANSWERABLE_APPEARANCE} label={t("billing.noApprover.title")} />;
  if (state === "pending" && approverStatus === "invited") {
    return <Tag icon="mail-outline" tone="warning" label={t("billing.list.notJoined")} />;
  }
  return <Tag {...STATE_APPEARANCE[state]} label={t(`billing.states.${state}`)} />;
}
