import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMissingAmounts } from "@/features/invoices/captions";
import { formatTotal, type VatDisplay } from "@/features/invoices/totalText";
import type { JobTotal } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { radii, spacing, tones } from "@/shared/theme";
import { AppText } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

interface SumPanelProps {
  total: JobTotal;
  vatDisplay: VatDisplay;
}

/** The amount that a confirmation is about. */
export function SumPanel({ total, vatDisplay }: SumPanelProps): ReactElement {
  const { t } = useTranslation();
  const { figureText, vatCaption } = formatTotal(total.amount, vatDisplay, useLanguage());

  return (
    <View style={styles.panel}>
      <AppText variant="figure" align="center">
        {figureText}
      </AppText>
      <AppText variant="caption" align="center">
        {joinCaptionParts([
          t("common.jobCount", { count: total.jobCount }),
          vatCaption,
          describeMissingAmounts(t, total),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.gap, borderRadius: radii.input, backgroundColor: tones.neutral.fill },
});
