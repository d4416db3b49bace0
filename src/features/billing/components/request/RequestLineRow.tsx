import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AmountText, CheckableRow, ListRow, Tag } from "@/shared/ui";

import { LineThumbnail } from "./LineThumbnail";
import type { LineOutcome } from "../../requestRules";

interface RequestLineRowProps {
  line: BillingRequestLineRead;
  outcome: LineOutcome;
  /** Makes the row a checkbox. Without it, the row opens the job. */
  onChange?: (checked: boolean) => void;
}

export function RequestLineRow({ line, outcome, onChange }: RequestLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase } = useFormatters();
  const navigation = useRootNavigation();
  const isIncluded = outcome === "included";

  const rowProps = {
    leading: <LineThumbnail line={line} />,
    title: line.title,
    titleColor: isIncluded ? "onSurface" : "onSurfaceVariant",
    subtitle: isIncluded ? t("invoices.jobDone", { day: formatDayPhrase(line.doneAt) }) : null,
    value: <AmountText amount={line.amount} variant={isIncluded ? "normal" : "struck"} />,
    children: !isIncluded && (
      <Tag icon="schedule" label={t(`billing.request.outcomes.${outcome}`)} />
    ),
  } as const;

  if (onChange) return <CheckableRow {...rowProps} checked={isIncluded} onChange={onChange} />;
  return (
    <ListRow {...rowProps} onPress={() => navigation.push("JobDetail", { jobId: line.jobId })} />
  );
}
