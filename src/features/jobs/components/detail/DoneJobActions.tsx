import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppButton, ButtonRow, ConnectionHint, showToast } from "@/shared/ui";

import { useReopenJobMutation } from "../../api/jobMutations";
import { getLockReason } from "../../jobRules";

interface DoneJobActionsProps {
  job: JobRead;
}

export function DoneJobActions({ job }: DoneJobActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const reopenMutation = useReopenJobMutation();
  const isLocked = getLockReason(job) !== null;

  function reopenJob(): void {
    reopenMutation.mutate(job, {
      onSuccess: () => showToast({ message: t("jobs.detail.reopened") }),
    });
  }

  return (
    <>
      <ButtonRow>
        <AppButton
          compact
          requiresConnection
          variant="neutral"
          icon="undo"
          label={t("jobs.detail.reopen")}
          disabled={isLocked}
          loading={reopenMutation.isPending}
          onPress={reopenJob}
        />
        {job.billingStatus === "eligible" && (
          <AppButton
            compact
            variant="tonal"
            label={t("jobs.detail.invoice")}
            onPress={() =>
              navigation.navigate("InvoicingChecklist", { projectId: job.projectId, jobId: job.id })
            }
          />
        )}
      </ButtonRow>
      {!isLocked && <ConnectionHint />}
    </>
  );
}
