import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { loadNextPage } from "@/shared/api/pagination";
import type { NotificationRead } from "@/shared/api/schema.generated";
import {
  CardListItem,
  NextPageRow,
  PullToRefresh,
  SectionHeader,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";
import { useRerenderEveryMinute } from "@/shared/utils/useRerenderEveryMinute";

import { type ActivityItem, buildActivityItems } from "../activityItems";
import { useNotificationPermission } from "../useNotificationPermission";
import { useOpenNotification } from "../useOpenNotification";
import { NotificationPermissionNotice } from "./NotificationPermissionNotice";
import { NotificationRow } from "./NotificationRow";

// Near the top, new rows scroll into view. Further down, the visible rows stay where they are.
const SCROLL_POSITION_OPTIONS = { autoscrollToTopThreshold: 40 };

interface ActivityListProps {
  notifications: NotificationRead[];
  query: UseInfiniteQueryResult;
}

export function ActivityList({ notifications, query }: ActivityListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { permission } = useNotificationPermission();
  const openNotification = useOpenNotification();
  useRerenderEveryMinute();

  function renderItem({ item }: ListRenderItemInfo<ActivityItem>): ReactElement {
    if (item.type === "header") {
      return <SectionHeader inList title={t(`notifications.${item.key}`)} />;
    }
    return (
      <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
        <NotificationRow
          notification={item.notification}
          onPress={() => openNotification(item.notification)}
        />
      </CardListItem>
    );
  }

  return (
    <VirtualList
      data={buildActivityItems(notifications)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={permission === "undetermined" ? NotificationPermissionNotice : null}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={() => void loadNextPage(query)}
      ListFooterComponent={<NextPageRow query={query} />}
    />
  );
}
