import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ExportInvoicesButton } from "@/features/invoices/components/list/ExportInvoicesButton";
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
  const [isFilterVisible, setIsFilterVisible] = useState(false);

  const section = route.params?.section ?? "requests";
  const projects = allProjects.filter((project) => project.role === role);
  // The filter stops applying when the role changes or the user loses the project.
  const project = projects.find(({ id }) => id === route.params?.projectId);
  const scope = { role, projectId: project?.id };

  function clearFilter(): void {
    navigation.setParams({ projectId: undefined });
  }

  const header = (
    <HeaderCard
      leading="logo"
      title={t("tabs.invoicing")}
      titleLineCount={1}
      subtitle={project?.name ?? t("projects.allProjects")}
      actions={
        <>
          {section === "invoices" && <ExportInvoicesButton scope={scope} />}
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
        scope={scope}
        onClearProject={clearFilter}
      />
      <ProjectPickerSheet
        visible={isFilterVisible}
        title={t("billing.list.filter")}
        projects={projects}
        filter={{ selectedProjectId: project?.id, onClear: clearFilter }}
        onSelect={({ id }) => navigation.setParams({ projectId: id })}
        onClose={() => setIsFilterVisible(false)}
      />
    </Screen>
  );
}
