import type { ReactElement } from "react";

import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { AppButton } from "@/shared/ui";

import { useChooseJobs } from "../useChooseJobs";

interface ChooseJobsButtonProps {
  projectId?: string;
}

export function ChooseJobsButton({ projectId }: ChooseJobsButtonProps): ReactElement {
  const { buttonProps, pickerProps } = useChooseJobs(projectId);

  return (
    <>
      <AppButton {...buttonProps} />
      <ProjectPickerSheet {...pickerProps} />
    </>
  );
}
