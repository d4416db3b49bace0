import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { InlineNotice } from "@/shared/ui";
import { toCents } from "@/shared/utils/amounts";

interface UninvoicedWorkWarningProps {
  project: ProjectRead;
}

export function UninvoicedWorkWarning({
  project: { uninvoicedAmount, uninvoicedCount },
}: UninvoicedWorkWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  if (uninvoicedCount === 0) return null;

  const message =
    toCents(uninvoicedAmount) > 0
      ? t("projects.archive.uninvoicedAmountWarning", { amount: formatAmount(uninvoicedAmount) })
      : t("projects.archive.uninvoicedWarning", { count: uninvoicedCount });

  return <InlineNotice tone="warning" icon="warning-amber" message={message} />;
}
