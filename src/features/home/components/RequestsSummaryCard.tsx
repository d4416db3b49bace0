import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sumCounts } from "@/features/projects/projectCounts";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { CardList, CountBadge, ListRow, TonalIcon, useIsCompactLayout } from "@/shared/ui";

interface RequestsSummaryCardProps {
  projects: ProjectRead[];
}

export function RequestsSummaryCard({ projects }: RequestsSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const separator = useIsCompactLayout() ? "\n" : " · ";
  const approvedCount = sumCounts(projects, "approvedRequestCount");
  const pendingCount = sumCounts(projects, "pendingRequestCount");

  const summaries: string[] = [];
  if (approvedCount > 0) summaries.push(t("home.requests.approved", { count: approvedCount }));
  if (pendingCount > 0) summaries.push(t("home.requests.pending", { count: pendingCount }));

  return (
    <CardList>
      <ListRow
        leading={<TonalIcon icon="fact-check" tone="warning" />}
        title={t("home.requests.title")}
        subtitle={summaries.join(separator) || t("home.requests.none")}
        trailing={<CountBadge count={approvedCount + pendingCount} />}
        chevron
        onPress={() =>
          navigation.navigate("Tabs", {
            screen: "Invoicing",
            params: { section: "requests", projectId: undefined },
          })
        }
      />
    </CardList>
  );
}
