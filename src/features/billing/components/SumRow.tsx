import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppText, SplitRow, useIsCompactLayout } from "@/shared/ui";
import { sumAmounts } from "@/shared/utils/amounts";

import { describeMissingAmounts, joinCaptionParts } from "../captions";

interface SumRowProps {
  title: string;
  jobs: readonly { amount: string | null }[];
  /** Appended to the caption. */
  note?: string | null;
}

export function SumRow({ title, jobs, note = null }: SumRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const isCompact = useIsCompactLayout();

  return (
    <SplitRow
      end={
        <AppText aria-live="polite" variant={isCompact ? "title" : "figure"}>
          {formatCents(sumAmounts(jobs).totalCents)}
        </AppText>
      }
    >
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption">
        {joinCaptionParts(t("common.beforeVat"), describeMissingAmounts(t, jobs), note)}
      </AppText>
    </SplitRow>
  );
}
