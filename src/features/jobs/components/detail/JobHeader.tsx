import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { HeaderCard, IconButton } from "@/shared/ui";

import { JobMenu } from "./JobMenu";

interface JobHeaderProps {
  job: JobRead;
}

export function JobHeader({ job }: JobHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function openProject(): void {
    navigation.navigate("ProjectFeed", { projectId: job.projectId }, { pop: true });
  }

  return (
    <HeaderCard
      title={t("jobs.detail.title")}
      subtitle={job.projectName}
      actions={
        <>
          <IconButton
            icon="folder-open"
            label={t("jobs.detail.openProject")}
            onPress={openProject}
          />
          {job.role === "provider" && <JobMenu job={job} />}
        </>
      }
    />
  );
}
