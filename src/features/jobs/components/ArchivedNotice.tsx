import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateProjectMutation } from "@/features/projects/api/projectMutations";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { InlineNotice, showToast, TextButton } from "@/shared/ui";

interface ArchivedNoticeProps {
  project: ProjectRead;
}

export function ArchivedNotice({ project }: ArchivedNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const updateMutation = useUpdateProjectMutation(project.id);

  if (!project.archived) return null;
  if (project.role === "customer")
    return <InlineNotice icon="archive" tone="warning" message={t("jobs.feed.archived")} />;

  function restoreProject(): void {
    updateMutation.mutate(
      { archived: false },
      { onSuccess: () => showToast({ message: t("jobs.feed.restored") }) },
    );
  }

  return (
    <InlineNotice
      icon="archive"
      tone="warning"
      message={t("errors.codes.project_archived")}
      action={
        <TextButton
          inline
          label={t("jobs.feed.restore")}
          loading={updateMutation.isPending}
          onPress={restoreProject}
        />
      }
    />
  );
}
