import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ExportInvoicesButton } from "@/features/invoices/components/ExportInvoicesButton";
import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { RoleSwitch } from "@/features/projects/components/RoleSwitch";
import { useActiveRole } from "@/features/projects/useActiveRole";
import type { TabParamList } from "@/shared/navigation/routes";
import { HeaderCard, IconButton, PageSection, Screen, SegmentedControl } from "@/shared/ui";

import { BillingLists } from "../components/list/BillingLists";

export function BillingScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, "Invoicing">): ReactElement {
  const { t } = useTranslation();
  const role = useActiveRole();
  const { data: allProjects = [] } = useProjectsQuery();
  const [filterProjectId, setFilterProjectId] = useState<string>();
  const [isFilterVisible, setIsFilterVisible] = useState(false);

  const section = route.params?.section ?? "requests";
  const projects = allProjects.filter((project) => project.role === role);
  // The filter stops applying when the role changes or the user loses the project.
  const project = projects.find(({ id }) => id === filterProjectId);

  function clearFilter(): void {
    setFilterProjectId(undefined);
  }

  const header = (
    <HeaderCard
      leading="logo"
      title={t("tabs.invoicing")}
      subtitle={project?.name ?? t("projects.allProjects")}
      actions={
        <>
          {section === "invoices" && role === "provider" && (
            <ExportInvoicesButton projectId={project?.id} />
          )}
          {projects.length > 0 && (
            <IconButton
              icon="filter-list"
              tone={project && "primary"}
              label={t("billing.list.filter")}
              onPress={() => setIsFilterVisible(true)}
            />
          )}
        </>
      }
    />
  );

  return (
    <Screen body="plain" header={header}>
      <PageSection>
        <RoleSwitch />
        <SegmentedControl
          label={t("billing.list.section")}
          options={[
            { value: "requests", label: t("billing.list.requests") },
            { value: "invoices", label: t("invoices.title") },
          ]}
          value={section}
          onChange={(nextSection) => navigation.setParams({ section: nextSection })}
        />
      </PageSection>
      <BillingLists
        key={project?.id ?? role}
        section={section}
        filters={{ role, projectId: project?.id }}
        onClearProject={clearFilter}
      />
      <ProjectPickerSheet
        visible={isFilterVisible}
        title={t("billing.list.filter")}
        projects={projects}
        filter={{ selectedProjectId: project?.id, onClear: clearFilter }}
        onSelect={({ id }) => setFilterProjectId(id)}
        onClose={() => setIsFilterVisible(false)}
      />
    </Screen>
  );
}
