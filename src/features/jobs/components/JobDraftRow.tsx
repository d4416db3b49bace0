import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ListRow, Tag, TonalIcon } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import type { JobDraftSummary } from "../drafts/useJobDraftSummaries";

interface JobDraftRowProps {
  draft: JobDraftSummary;
}

/** A row that opens `draft` in the editor. */
export function JobDraftRow({ draft }: JobDraftRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useRootNavigation();
  const { data: projects } = useProjectsQuery();
  const { jobId, projectId, title, amount, fileCount, isEdit, hasUnconfirmedWrite } = draft;
  const subtitleParts = [
    isEdit && t("jobs.drafts.edit"),
    projects?.find(({ id }) => id === projectId)?.name,
    amount !== null && formatAmount(amount),
    fileCount > 0 && t("jobs.drafts.fileCount", { count: fileCount }),
  ];

  return (
    <ListRow
      chevron
      title={title || t("jobs.drafts.untitled")}
      titleLineCount={2}
      subtitle={joinCaptionParts(subtitleParts)}
      leading={<TonalIcon icon="edit" tone="neutral" />}
      onPress={() =>
        navigation.navigate(
          "JobEditor",
          isEdit ? { projectId, jobId } : { projectId, draftId: jobId },
        )
      }
    >
      {hasUnconfirmedWrite && <Tag tone="warning" label={t("jobs.drafts.unconfirmed")} />}
    </ListRow>
  );
}
