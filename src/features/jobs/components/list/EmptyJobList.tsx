import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type JobListKind, useRootNavigation } from "@/shared/navigation/routes";
import { EmptyState } from "@/shared/ui";

interface EmptyJobListProps {
  kind: JobListKind;
  searchText: string;
  onClearSearch: () => void;
}

const EMPTY_STATES = {
  highPriority: { icon: "flag", textKey: "highPriority" },
  todo: { icon: "handyman", textKey: "todo" },
  uninvoiced: { icon: "receipt-long", textKey: "uninvoiced" },
  doneToday: { icon: "event-available", textKey: "done" },
  doneWeek: { icon: "event-available", textKey: "done" },
  doneMonth: { icon: "event-available", textKey: "done" },
  doneYear: { icon: "event-available", textKey: "done" },
  awaitingAnswer: { icon: "thumb-up", textKey: "awaitingAnswer" },
  search: { icon: "search", textKey: "search" },
} as const;

export function EmptyJobList({ kind, searchText, onClearSearch }: EmptyJobListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (searchText !== "") {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t("jobs.list.noResultsTitle")}
        message={t("jobs.list.noResultsMessage", { searchText })}
        action={{ variant: "tonal", label: t("jobs.list.clearSearch"), onPress: onClearSearch }}
      />
    );
  }

  const { icon, textKey } = EMPTY_STATES[kind];
  return (
    <EmptyState
      icon={icon}
      title={t(`jobs.list.empty.${textKey}.title`)}
      message={t(`jobs.list.empty.${textKey}.message`)}
      action={{
        variant: "tonal",
        label: t("jobs.list.goBack"),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
