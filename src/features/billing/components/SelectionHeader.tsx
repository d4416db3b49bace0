import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DoubleTapGuard, PageSection, SectionHeader, TextButton } from "@/shared/ui";

interface SelectionHeaderProps {
  title: string;
  hasSelection: boolean;
  canSelectMore: boolean;
  onSelectAll: () => void;
  onClear: () => void;
}

/** The heading above a list with checkboxes. It offers "Select all" until the selection is full. */
export function SelectionHeader({
  title,
  hasSelection,
  canSelectMore,
  onSelectAll,
  onClear,
}: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isSelectionFull = hasSelection && !canSelectMore;

  return (
    <PageSection>
      <SectionHeader
        title={title}
        action={
          <DoubleTapGuard stateKey={isSelectionFull}>
            {isSelectionFull ? (
              <TextButton label={t("billing.checklist.clearSelection")} onPress={onClear} />
            ) : (
              <TextButton
                label={t("billing.checklist.selectAll")}
                disabled={!canSelectMore}
                onPress={onSelectAll}
              />
            )}
          </DoubleTapGuard>
        }
      />
    </PageSection>
  );
}
