import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { useCurrentUser } from "@/shared/session/useSession";
import { AmountText, CheckableRow, ListRow, Tag, TagRow } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { LineFlagTag } from "./LineFlagTag";
import { LineThumbnail } from "./LineThumbnail";
import { isFlagged, type LineOutcome } from "../../requestRules";
import { getAnswererKey } from "../../requestTexts";

interface RequestLineRowProps {
  request: BillingRequestRead;
  line: BillingRequestLineRead;
  outcome: LineOutcome;
  /** Adds a checkbox. The rest of the row opens the job either way. */
  onChange?: (checked: boolean) => void;
}

export function RequestLineRow({
  request,
  line,
  outcome,
  onChange,
}: RequestLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase } = useFormatters();
  const navigation = useRootNavigation();
  const currentUser = useCurrentUser();

  const isIncluded = outcome === "included";
  // Approving a line accepts its job, so the flag no longer applies.
  const hasFlag = isFlagged(line) && !request.approvedJobIds?.includes(line.jobId);
  const isInvoicedElsewhere =
    line.invoiceNumber !== null && !request.heldJobIds.includes(line.jobId);
  const hasTag = hasFlag || isInvoicedElsewhere || !isIncluded;

  function describeLine(): string {
    const doneText = t("invoices.jobDone", { day: formatDayPhrase(line.doneAt) });
    if (request.state !== "pending" || line.acceptance !== "accepted") return doneText;
    const answererKey = getAnswererKey(line, currentUser.id);
    const name = line.lastAnsweredBy?.displayName;
    return joinCaptionParts([doneText, t(`billing.lastAnswer.${answererKey}.accepted`, { name })]);
  }

  function openJob(): void {
    navigation.push("JobDetail", { jobId: line.jobId });
  }

  const rowProps = {
    leading: <LineThumbnail line={line} />,
    title: line.title,
    titleColor: isIncluded ? "onSurface" : "onSurfaceVariant",
    subtitle: hasTag ? null : describeLine(),
    value: <AmountText amount={line.amount} variant={isIncluded ? "normal" : "struck"} />,
    valueBesideTitle: true,
    children: hasTag && (
      <TagRow>
        {hasFlag && <LineFlagTag line={line} />}
        {isInvoicedElsewhere && (
          <Tag
            tone="info"
            icon="receipt-long"
            label={t("billing.request.invoicedLater", { number: line.invoiceNumber })}
          />
        )}
        {!isIncluded && !isInvoicedElsewhere && (
          <Tag icon="schedule" label={t(`billing.request.outcomes.${outcome}`)} />
        )}
      </TagRow>
    ),
  } as const;

  if (!onChange) return <ListRow {...rowProps} chevron onPress={openJob} />;
  return <CheckableRow {...rowProps} checked={isIncluded} onChange={onChange} onOpen={openJob} />;
}
