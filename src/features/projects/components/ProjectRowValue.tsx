import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppText, Tag, useIsCompactLayout } from "@/shared/ui";
import { toCents } from "@/shared/utils/amounts";

import { countWaitingItems } from "../projectCounts";

interface ProjectRowValueProps {
  project: ProjectRead;
}

/** Shows what a customer has to answer, or what the provider has to invoice. */
export function ProjectRowValue({ project }: ProjectRowValueProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const style = useIsCompactLayout() ? styles.line : styles.column;

  if (project.role === "customer") {
    const count = countWaitingItems([project]);
    return (
      <View style={style}>
        <Tag tone="warning" label={t("projects.row.waiting", { count })} />
      </View>
    );
  }

  return (
    <View style={style}>
      <AppText variant="bodyBold">
        {toCents(project.uninvoicedAmount) > 0
          ? formatAmount(project.uninvoicedAmount)
          : t("common.jobCount", { count: project.uninvoicedCount })}
      </AppText>
      <AppText variant="caption">{t("projects.row.toInvoice")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "flex-end" },
  line: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
    marginTop: 2,
  },
});
