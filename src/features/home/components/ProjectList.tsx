import type { FlashListProps } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProjectRow } from "@/features/projects/components/ProjectRow";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import {
  AppIcon,
  CardListItem,
  ListRow,
  TonalIcon,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";

type ListItem = ProjectRead | "archiveToggle";

interface ProjectListProps extends Pick<
  FlashListProps<ListItem>,
  "ListHeaderComponent" | "ListFooterComponent" | "ListEmptyComponent" | "refreshControl"
> {
  projects: ProjectRead[];
  hasFab?: boolean;
}

/** Draws the active projects as one card, and the archived ones as a second, collapsible card. */
export function ProjectList({ projects, hasFab, ...listProps }: ProjectListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle({ hasFab });
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);

  const archivedProjects = projects.filter((project) => project.archived);
  const items: ListItem[] = projects.filter((project) => !project.archived);
  if (archivedProjects.length > 0) items.push("archiveToggle");
  if (isArchiveExpanded) items.push(...archivedProjects);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    const nextItem = items[index + 1];
    const isLast = nextItem === undefined || nextItem === "archiveToggle";

    if (item !== "archiveToggle") {
      return (
        <CardListItem isFirst={index === 0} isLast={isLast}>
          <ProjectRow project={item} />
        </CardListItem>
      );
    }

    return (
      <View style={index > 0 && styles.archiveCard}>
        <CardListItem isFirst isLast={isLast}>
          <ListRow
            leading={<TonalIcon icon="archive" tone="neutral" />}
            title={t("home.projects.archived")}
            subtitle={t("home.projects.count", { count: archivedProjects.length })}
            trailing={<AppIcon name={isArchiveExpanded ? "expand-less" : "expand-more"} />}
            aria-expanded={isArchiveExpanded}
            onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
          />
        </CardListItem>
      </View>
    );
  }

  return (
    <VirtualList
      {...listProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item === "archiveToggle" ? item : item.id)}
      contentContainerStyle={contentStyle}
      // Anchoring the first row would scroll the header away when the header's height changes.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  archiveCard: { marginTop: spacing.gap },
});
