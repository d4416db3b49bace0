import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { HeaderCard, IconButton } from "@/shared/ui";

import { JobMenu } from "./JobMenu";
import { useStartCall } from "../../useStartCall";

interface JobHeaderProps {
  job: JobRead;
  /** Names the job, once the title in its post has scrolled out of view. */
  showsJobTitle: boolean;
}

export function JobHeader({ job, showsJobTitle }: JobHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const startCall = useStartCall(job);

  function openProject(): void {
    navigation.navigate("ProjectFeed", { projectId: job.projectId }, { pop: true });
  }

  return (
    <HeaderCard
      title={showsJobTitle ? job.title : t("jobs.detail.title")}
      titleLineCount={1}
      subtitle={job.projectName}
      actions={
        <>
          <IconButton
            icon="folder-open"
            label={t("jobs.detail.openProject")}
            onPress={openProject}
          />
          {startCall && (
            <IconButton
              icon="call"
              label={t("jobs.callProvider", { name: job.owner.displayName })}
              onPress={startCall}
            />
          )}
          {job.role === "provider" && <JobMenu job={job} />}
        </>
      }
    />
  );
}
