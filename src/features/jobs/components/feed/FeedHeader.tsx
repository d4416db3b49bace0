import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { FilterChips } from "@/shared/ui";

import { FEED_FILTER_NAMES, type FeedFilterName } from "../../jobFilters";
import { ArchivedNotice } from "../ArchivedNotice";
import { FeedShortcuts } from "./FeedShortcuts";
import { WaitingRequests } from "./WaitingRequests";

interface FeedHeaderProps {
  project: ProjectRead;
  filterName: FeedFilterName;
  onFilterChange: (filterName: FeedFilterName) => void;
}

export function FeedHeader({ project, filterName, onFilterChange }: FeedHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <ArchivedNotice project={project} />
      {project.canApprove && <WaitingRequests project={project} />}
      <FeedShortcuts project={project} />
      <FilterChips
        label={t("jobs.feed.filterLabel")}
        options={FEED_FILTER_NAMES.map((value) => ({
          value,
          label: t(`jobs.feed.filters.${value}`),
        }))}
        value={filterName}
        onChange={onFilterChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
