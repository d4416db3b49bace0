import type { ReactElement } from "react";

import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { AppButton, ButtonRow } from "@/shared/ui";

import { useChooseJobs } from "../useChooseJobs";

interface ChooseJobsButtonProps {
  projectId?: string;
  /** For a place in a list, where the button is not the screen's main action. */
  compact?: boolean;
}

/** Leads to a project's checklist. With work in several projects, it also offers to ask them all. */
export function ChooseJobsButton({
  projectId,
  compact = false,
}: ChooseJobsButtonProps): ReactElement {
  const { chooseJobsAction, bulkRequestAction, pickerProps } = useChooseJobs(projectId);

  return (
    <>
      {bulkRequestAction ? (
        <ButtonRow>
          <AppButton {...chooseJobsAction} compact={compact} variant="tonal" />
          <AppButton {...bulkRequestAction} compact={compact} />
        </ButtonRow>
      ) : (
        <AppButton
          {...chooseJobsAction}
          icon="checklist"
          compact={compact}
          variant={compact ? "tonal" : "primary"}
        />
      )}
      <ProjectPickerSheet {...pickerProps} />
    </>
  );
}
