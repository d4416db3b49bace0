import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import type { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import type { AppButton } from "@/shared/ui";
import { toCents } from "@/shared/utils/amounts";
import { joinCaptionParts } from "@/shared/utils/text";

import { useEligibleProjectsQuery } from "./api/billingQueries";

interface ChooseJobsControls {
  chooseJobsAction: ComponentProps<typeof AppButton>;
  /** Null unless several projects have jobs that can be requested. */
  bulkRequestAction: ComponentProps<typeof AppButton> | null;
  pickerProps: ComponentProps<typeof ProjectPickerSheet>;
}

function hasUninvoicedWork(project: ProjectRead): boolean {
  return project.role === "provider" && !project.archived && project.uninvoicedCount > 0;
}

/** Opens the checklist. Without `projectId`, it asks only when several projects have work. */
export function useChooseJobs(projectId?: string): ChooseJobsControls {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useRootNavigation();
  const { data: allProjects = [] } = useProjectsQuery();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const projects = allProjects.filter(hasUninvoicedWork);
  const onlyProject = projects.length === 1 ? projects[0] : undefined;
  const targetProjectId = projectId ?? onlyProject?.id;
  const hasSeveralProjects = projectId === undefined && projects.length > 1;
  // Until the eligible projects have loaded, every project with uninvoiced work counts as one.
  const { data: eligibleProjects = projects } = useEligibleProjectsQuery({
    enabled: hasSeveralProjects,
  });

  function chooseJobs(): void {
    if (targetProjectId === undefined) {
      setIsPickerVisible(true);
    } else {
      navigation.navigate("InvoicingChecklist", { projectId: targetProjectId });
    }
  }

  const bulkRequestAction = {
    label: t("billing.bulk.action"),
    onPress: () => navigation.navigate("BulkRequest"),
  };

  return {
    bulkRequestAction: hasSeveralProjects && eligibleProjects.length > 1 ? bulkRequestAction : null,
    chooseJobsAction: {
      label: t("invoices.chooseJobs"),
      disabled: projectId === undefined && projects.length === 0,
      onPress: chooseJobs,
    },
    pickerProps: {
      visible: isPickerVisible,
      title: t("billing.chooseProject"),
      projects,
      getDescription: (project) =>
        joinCaptionParts([
          t("common.jobCount", { count: project.uninvoicedCount }),
          toCents(project.uninvoicedAmount) > 0 ? formatAmount(project.uninvoicedAmount) : null,
          project.pendingRequestCount > 0 ? t("billing.alreadyAsked") : null,
        ]),
      onSelect: (project) => navigation.navigate("InvoicingChecklist", { projectId: project.id }),
      onClose: () => setIsPickerVisible(false),
    },
  };
}
