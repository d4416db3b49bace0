import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { spacing } from "@/shared/theme";
import { FilterChips } from "@/shared/ui";

import { FEED_FILTER_NAMES, type FeedFilterName } from "../../jobFilters";
import { ArchivedNotice } from "../ArchivedNotice";
import { ShortcutButton } from "./ShortcutButton";
import { WaitingRequests } from "./WaitingRequests";

interface FeedHeaderProps {
  project: ProjectRead;
  filterName: FeedFilterName;
  onFilterChange: (filterName: FeedFilterName) => void;
}

export function FeedHeader({ project, filterName, onFilterChange }: FeedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isProvider = project.role === "provider";
  const params = { projectId: project.id };

  return (
    <View style={styles.header}>
      <ArchivedNotice project={project} />
      {!isProvider && <WaitingRequests projectId={project.id} />}
      <View style={styles.shortcuts}>
        {isProvider && (
          <ShortcutButton
            icon="checklist"
            label={t("jobs.feed.toInvoice")}
            onPress={() => navigation.navigate("InvoicingChecklist", params)}
          />
        )}
        <ShortcutButton
          icon="receipt-long"
          label={t("jobs.feed.invoices")}
          onPress={() => navigation.navigate("ProjectInvoices", params)}
        />
        {isProvider && (
          <ShortcutButton
            icon="group"
            label={t("jobs.feed.members")}
            onPress={() => navigation.navigate("Members", params)}
          />
        )}
      </View>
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
  shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
