import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMissingAmounts, joinCaptionParts } from "@/features/invoices/captions";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { radii, spacing, tones } from "@/shared/theme";
import { AppText } from "@/shared/ui";
import { sumAmounts } from "@/shared/utils/amounts";

interface SumPanelProps {
  jobs: readonly { amount: string | null }[];
}

/** The amount that a confirmation is about. */
export function SumPanel({ jobs }: SumPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();

  return (
    <View style={styles.panel}>
      <AppText variant="figure" align="center">
        {formatCents(sumAmounts(jobs).totalCents)}
      </AppText>
      <AppText variant="caption" align="center">
        {joinCaptionParts(
          t("common.jobCount", { count: jobs.length }),
          t("common.beforeVat"),
          describeMissingAmounts(t, jobs),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.gap, borderRadius: radii.input, backgroundColor: tones.neutral.fill },
});
