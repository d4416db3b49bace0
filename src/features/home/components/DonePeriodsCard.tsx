import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TotalsRead } from "@/shared/api/schema.generated";
import type { JobListKind } from "@/shared/navigation/routes";
import { colors, radii, spacing } from "@/shared/theme";
import { AppText, ContentCard, Touchable, useIsCompactLayout } from "@/shared/ui";

interface DonePeriodsCardProps {
  totals: TotalsRead;
  onOpenList: (kind: JobListKind) => void;
}

export function DonePeriodsCard({ totals, onOpenList }: DonePeriodsCardProps): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const periods = [
    { kind: "doneToday", jobCount: totals.doneTodayCount },
    { kind: "doneWeek", jobCount: totals.doneWeekCount },
    { kind: "doneMonth", jobCount: totals.doneMonthCount },
    { kind: "doneYear", jobCount: totals.doneYearCount },
  ] as const;

  return (
    <ContentCard style={styles.card}>
      <AppText role="heading" variant="label" style={styles.title}>
        {t("home.totals.done")}
      </AppText>
      <View style={styles.row}>
        {periods.map(({ kind, jobCount }) => (
          <Touchable
            key={kind}
            aria-label={`${t(`home.totals.${kind}`)}: ${jobCount}`}
            onPress={() => onOpenList(kind)}
            style={[styles.tile, !isCompactLayout && styles.equalWidth]}
          >
            <AppText variant="title">{jobCount}</AppText>
            <AppText variant="caption">{t(`home.periods.${kind}`)}</AppText>
          </Touchable>
        ))}
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.gap },
  title: { paddingHorizontal: spacing.tiny },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.tiny,
    paddingVertical: 9,
    borderRadius: radii.box,
    backgroundColor: colors.background,
  },
  equalWidth: { flexBasis: 0, paddingHorizontal: 0 },
});
