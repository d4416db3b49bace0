import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/shared/theme";
import { AppText, ProgressBar } from "@/shared/ui";

interface BatchProgressProps {
  settledCount: number;
  totalCount: number;
}

export function BatchProgress({ settledCount, totalCount }: BatchProgressProps): ReactElement {
  const { t } = useTranslation();
  const label = t("billing.bulk.progress", {
    position: Math.min(settledCount + 1, totalCount),
    totalCount,
  });

  return (
    <View style={styles.progress}>
      <ProgressBar progress={settledCount / totalCount} label={label} />
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.small },
});
