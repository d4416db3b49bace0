import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestState } from "@/shared/api/schema.generated";
import { Tag } from "@/shared/ui";

import { STATE_APPEARANCE } from "../stateAppearance";

interface RequestStateTagProps {
  state: BillingRequestState;
}

export function RequestStateTag({ state }: RequestStateTagProps): ReactElement {
  const { t } = useTranslation();

  return <Tag {...STATE_APPEARANCE[state]} label={t(`billing.states.${state}`)} />;
}
