import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/shared/navigation/routes";
import { AmountText, AppText, CheckableRow, Tag, useIsCompactLayout } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";
import { joinCaptionParts } from "@/shared/utils/text";

import { type ProjectSelection, updateProjectChoice } from "../../bulkSelection";
import { describeJobCount } from "../../requestTexts";

interface EligibleProjectRowProps {
  selection: ProjectSelection;
}

export function EligibleProjectRow({ selection }: EligibleProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactLayout();
  const { project, jobs, isChecked } = selection;
  const { amount, missingAmountCount } = sumJobs(jobs);
  const rowProps = {
    title: project.name,
    titleLineCount: 2,
    value: jobs.length > 0 && <AmountText amount={amount} />,
    valueBesideTitle: isCompact,
    checked: isChecked,
    onChange: setChecked,
  };

  function describeProject(): string {
    const rejectedCount = project.jobs.filter((job) => job.acceptance === "rejected").length;
    if (rejectedCount > 0) return t("billing.bulk.rejectedJobs", { count: rejectedCount });
    if (project.approverStatus === "invited") return t("billing.bulk.onlyInvited");
    return project.approverNames.join(", ");
  }

  function openJobs(): void {
    navigation.navigate("BulkRequestJobs", { projectId: project.id });
  }

  function setChecked(isNowChecked: boolean): void {
    // A request needs a job, and a rejected one is only ever checked by hand.
    if (jobs.length === 0) openJobs();
    else updateProjectChoice(project.id, { isChecked: isNowChecked });
  }

  if (project.approverStatus === "none") {
    return (
      <CheckableRow
        {...rowProps}
        locked
        onOpen={() => navigation.navigate("Members", { projectId: project.id })}
      >
        <AppText variant="label" color="primary">
          {t("billing.ask.invite")}
        </AppText>
      </CheckableRow>
    );
  }

  return (
    <CheckableRow
      {...rowProps}
      subtitle={joinCaptionParts([
        describeJobCount(t, jobs.length, project.jobs.length),
        describeProject(),
      ])}
      onOpen={openJobs}
    >
      {missingAmountCount > 0 && (
        <Tag
          tone="warning"
          label={t("billing.bulk.missingAmounts", { count: missingAmountCount })}
        />
      )}
    </CheckableRow>
  );
}
