import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppText } from "@/shared/ui";

interface JobAmountProps {
  amount: string | null;
}

export function JobAmount({ amount }: JobAmountProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  if (amount === null) return <AppText variant="caption">{t("common.noAmount")}</AppText>;
  return <AppText variant="bodyBold">{formatAmount(amount)}</AppText>;
}
