import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import { ConfirmDialog, ListRow, TonalIcon } from "@/shared/ui";

import { DeletionSummary } from "./DeletionSummary";
import { DeletionSummaryFallback } from "./DeletionSummaryFallback";
import { useDeleteAccountMutation } from "../api/useDeleteAccountMutation";

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const projectsQuery = useProjectsQuery();
  const deleteMutation = useDeleteAccountMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t("settings.deletion.action")}
        titleColor="error"
        subtitle={t("settings.deletion.description")}
        leading={<TonalIcon icon="delete-outline" tone="error" />}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        visible={isDialogOpen}
        destructive
        requiresConnection
        icon="delete-outline"
        title={t("settings.deletion.title")}
        message={t("settings.deletion.message")}
        confirmLabel={t("settings.deletion.confirm")}
        confirmDisabled={!projectsQuery.data}
        loading={deleteMutation.isPending}
        onConfirm={deleteMutation.mutate}
        onCancel={() => setIsDialogOpen(false)}
      >
        {projectsQuery.data ? (
          <DeletionSummary projects={projectsQuery.data} />
        ) : (
          <DeletionSummaryFallback query={projectsQuery} />
        )}
      </ConfirmDialog>
    </>
  );
}
