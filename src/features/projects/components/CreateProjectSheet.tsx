import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { showToast } from "@/shared/ui";

import { useCreateProjectMutation } from "../api/projectMutations";
import { useProjectsQuery } from "../api/projectQueries";
import { selectRole } from "../useActiveRole";
import { ProjectFormSheet } from "./ProjectFormSheet";

interface CreateProjectSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function CreateProjectSheet({ visible, onClose }: CreateProjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: projects = [] } = useProjectsQuery();
  const createMutation = useCreateProjectMutation();
  const [projectId, setProjectId] = useState(randomUUID);

  // After a lost response `projectId` can exist. Reusing it later would rename that project.
  const isProjectStored = projects.some(({ id }) => id === projectId);
  if (isProjectStored && !visible) setProjectId(randomUUID());

  function handleCreated(project: ProjectRead): void {
    onClose();
    setProjectId(randomUUID());
    selectRole("provider");
    showToast({ message: t("projects.editor.created") });
    navigation.navigate("ProjectFeed", { projectId: project.id });
  }

  return (
    <ProjectFormSheet
      key={projectId}
      visible={visible}
      title={t("projects.editor.createTitle")}
      subtitle={t("projects.editor.createSubtitle")}
      submitLabel={t("projects.editor.create")}
      initialValues={{ name: "", customerCompany: "" }}
      isSubmitting={createMutation.isPending}
      onSubmit={(fields) =>
        createMutation.mutate({ id: projectId, ...fields }, { onSuccess: handleCreated })
      }
      onClose={onClose}
    />
  );
}
