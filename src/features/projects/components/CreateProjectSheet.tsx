import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/shared/navigation/routes";
import { showToast, useSubmitForm } from "@/shared/ui";

import { useCreateProjectMutation } from "../api/projectMutations";
import { useProjectsQuery } from "../api/projectQueries";
import { buildProjectSchema, type ProjectFormValues } from "../projectSchema";
import { selectRole } from "../useActiveRole";
import { ProjectFormSheet } from "./ProjectFormSheet";

interface CreateProjectSheetProps {
  visible: boolean;
  onClose: () => void;
}

interface NewProjectFormProps extends CreateProjectSheetProps {
  projectId: string;
}

const EMPTY_VALUES: ProjectFormValues = {
  name: "",
  customerCompany: "",
  vatOption: "unset",
  vatRateText: "",
};

/** Keeps the entered values while it is closed, until their project exists. */
export function CreateProjectSheet(props: CreateProjectSheetProps): ReactElement {
  const { data: projects = [] } = useProjectsQuery();
  const [projectId, setProjectId] = useState(randomUUID);

  // `projectId` can also exist after a lost response. Reusing it would rename that project.
  const isProjectStored = projects.some(({ id }) => id === projectId);
  if (isProjectStored && !props.visible) setProjectId(randomUUID());

  return <NewProjectForm {...props} key={projectId} projectId={projectId} />;
}

function NewProjectForm({ projectId, visible, onClose }: NewProjectFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const createMutation = useCreateProjectMutation();
  const form = useSubmitForm({
    initialValues: EMPTY_VALUES,
    schema: buildProjectSchema(t),
    onSubmit: async (fields) => {
      const project = await createMutation.mutateAsync({ id: projectId, ...fields });
      onClose();
      selectRole("provider");
      showToast({ message: t("projects.editor.created") });
      navigation.navigate("ProjectFeed", { projectId: project.id });
    },
  });

  return (
    <ProjectFormSheet
      visible={visible}
      title={t("projects.editor.createTitle")}
      subtitle={t("projects.editor.createSubtitle")}
      submitLabel={t("projects.editor.create")}
      form={form}
      onClose={onClose}
    />
  );
}
