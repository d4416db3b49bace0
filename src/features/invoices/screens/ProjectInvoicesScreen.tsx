import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProjectQuery } from "@/features/projects/api/projectQueries";
import type { RootScreenProps } from "@/shared/navigation/routes";
import { CardSkeleton, HeaderCard, QueryFallback, Screen } from "@/shared/ui";

import { ExportInvoicesButton } from "../components/list/ExportInvoicesButton";
import { InvoiceList } from "../components/list/InvoiceList";

export function ProjectInvoicesScreen({
  route,
  navigation,
}: RootScreenProps<"ProjectInvoices">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const projectQuery = useProjectQuery(projectId);
  const project = projectQuery.data;

  if (!project) {
    return (
      <Screen header={<HeaderCard title={t("invoices.title")} />}>
        <QueryFallback query={projectQuery} skeleton={<CardSkeleton cardCount={3} />} />
      </Screen>
    );
  }

  const scope = { projectId, role: project.role };
  const chooseJobsAction = {
    label: t("invoices.chooseJobs"),
    onPress: () => navigation.navigate("InvoicingChecklist", { projectId }),
  };

  return (
    <Screen
      header={
        <HeaderCard
          title={t("invoices.title")}
          subtitle={project.name}
          actions={<ExportInvoicesButton scope={scope} />}
        />
      }
      body="plain"
    >
      <InvoiceList
        scope={scope}
        emptyAction={project.role === "provider" ? chooseJobsAction : undefined}
      />
    </Screen>
  );
}
