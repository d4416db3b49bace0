import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTotalsQuery } from "@/features/jobs/api/useTotalsQuery";
import { useRootNavigation, type JobListKind } from "@/shared/navigation/routes";
import { spacing } from "@/shared/theme";
import { ErrorState } from "@/shared/ui";

import { CountTile } from "./CountTile";
import { DonePeriodsCard } from "./DonePeriodsCard";
import { TotalsSkeleton } from "./TotalsSkeleton";
import { UninvoicedTile } from "./UninvoicedTile";

export function TotalsTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: totals, isPending, isPaused, refetch } = useTotalsQuery();

  function openJobList(kind: JobListKind): void {
    navigation.navigate("JobList", { kind });
  }

  if (isPending && !isPaused) return <TotalsSkeleton />;
  if (!totals) return <ErrorState variant="card" onRetry={() => void refetch()} />;

  return (
    <>
      <UninvoicedTile
        jobCount={totals.uninvoicedCount}
        amount={totals.uninvoicedAmount}
        onPress={() => openJobList("uninvoiced")}
      />
      <View style={styles.row}>
        <CountTile
          label={t("home.totals.highPriority")}
          jobCount={totals.highPriorityCount}
          icon="flag"
          tone="error"
          onPress={() => openJobList("highPriority")}
        />
        <CountTile
          label={t("home.totals.todo")}
          jobCount={totals.todoCount}
          icon="handyman"
          tone="info"
          onPress={() => openJobList("todo")}
        />
      </View>
      <DonePeriodsCard totals={totals} onOpenList={openJobList} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
