import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeMissingAmounts } from "@/features/invoices/captions";
import { formatTotal, type VatDisplay } from "@/features/invoices/totalText";
import type { JobTotal } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { AppText, SplitRow, useIsCompactLayout } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

interface SumRowProps {
  title: string;
  total: JobTotal;
  vatDisplay: VatDisplay;
  /** Appended to the caption. */
  note?: string | null;
}

// A long figure moves to its own line before the caption would break inside a word.
const MIN_CAPTION_WIDTH = 170;

export function SumRow({ title, total, vatDisplay, note = null }: SumRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { figureText, vatCaption } = formatTotal(total.amount, vatDisplay, useLanguage());
  const caption = (
    <AppText variant="caption">
      {joinCaptionParts([vatCaption, describeMissingAmounts(t, total), note])}
    </AppText>
  );

  return (
    <View aria-live="polite">
      <SplitRow
        minStartWidth={isCompact ? undefined : MIN_CAPTION_WIDTH}
        end={<AppText variant={isCompact ? "title" : "figure"}>{figureText}</AppText>}
      >
        <AppText variant="bodyStrong">{title}</AppText>
        {!isCompact && caption}
      </SplitRow>
      {isCompact && caption}
    </View>
  );
}
