import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/shared/theme";
import { CardListItem, PullToRefresh, useListContentStyle, VirtualList } from "@/shared/ui";

import { EligibleProjectRow } from "./EligibleProjectRow";
import { SentRequestsRow } from "./SentRequestsRow";
import { canBeRequested, type ProjectSelection, updateProjectChoice } from "../../bulkSelection";
import { SelectionHeader } from "../SelectionHeader";

interface EligibleProjectListProps {
  selections: ProjectSelection[];
  onRefresh: () => Promise<unknown>;
}

export function EligibleProjectList({
  selections,
  onRefresh,
}: EligibleProjectListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const hasSelection = selections.some((selection) => selection.isChecked);

  function setAllChecked(isChecked: boolean): void {
    selections.forEach(({ project }) => updateProjectChoice(project.id, { isChecked }));
  }

  return (
    <>
      <SelectionHeader
        title={t("billing.bulk.projectCount", { count: selections.length })}
        hasSelection={hasSelection}
        canSelectMore={!hasSelection && selections.some(canBeRequested)}
        onSelectAll={() => setAllChecked(true)}
        onClear={() => setAllChecked(false)}
      />
      <VirtualList
        data={selections}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item: selection, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === selections.length - 1}>
            <EligibleProjectRow selection={selection} />
          </CardListItem>
        )}
        ListFooterComponent={<SentRequestsRow />}
        ListFooterComponentStyle={styles.footer}
        // Sent projects leave the list, and the viewport must not follow the remaining rows.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.gap },
});
