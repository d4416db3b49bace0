import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/shared/navigation/routes";
import { EmptyState, ListSkeleton, QueryFallback, Screen } from "@/shared/ui";

import { useActivityQuery } from "../api/notificationQueries";
import { ActivityHeader } from "../components/ActivityHeader";
import { ActivityList } from "../components/ActivityList";

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useActivityQuery();
  const header = <ActivityHeader unreadCount={query.data?.unreadCount} />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={6} />} />
      </Screen>
    );
  }

  if (query.data.notifications.length === 0) {
    return (
      <Screen header={header} lastUpdatedAt={query.dataUpdatedAt} onRefresh={query.refetch}>
        <EmptyState
          variant="page"
          icon="notifications-none"
          title={t("notifications.emptyTitle")}
          message={t("notifications.emptyMessage")}
          action={{
            label: t("notifications.emptyAction"),
            variant: "tonal",
            onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen body="plain" header={header} lastUpdatedAt={query.dataUpdatedAt}>
      <ActivityList notifications={query.data.notifications} query={query} />
    </Screen>
  );
}
