import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeMissingAmounts, joinCaptionParts } from "@/features/invoices/captions";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppText, SplitRow, useIsCompactLayout } from "@/shared/ui";
import { sumAmounts } from "@/shared/utils/amounts";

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
  const caption = (
    <AppText variant="caption">
      {joinCaptionParts(t("common.beforeVat"), describeMissingAmounts(t, jobs), note)}
    </AppText>
  );
  const total = (
    <AppText variant={isCompact ? "title" : "figure"}>
      {formatCents(sumAmounts(jobs).totalCents)}
    </AppText>
  );

  return (
    <View aria-live="polite">
      <SplitRow end={total}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!isCompact && caption}
      </SplitRow>
      {isCompact && caption}
    </View>
  );
}
