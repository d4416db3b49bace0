import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/shared/theme";
import { AppText, QueryFallback } from "@/shared/ui";

import type { JobsQuery } from "../api/jobQueries";

interface JobListFallbackProps {
  query: JobsQuery;
  /** Whether the list shows prefetched to-do jobs instead of its own. */
  hasFallbackJobs: boolean;
  skeleton: ReactElement;
}

/** The footer of a job list whose query has no data. */
export function JobListFallback({
  query,
  hasFallbackJobs,
  skeleton,
}: JobListFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!hasFallbackJobs || !query.isPaused)
    return <QueryFallback query={query} skeleton={skeleton} />;

  return (
    <AppText variant="caption" align="center" style={styles.note}>
      {t("jobs.list.onlyTodoJobs")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.gap },
});
