import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InvoiceList } from "@/features/invoices/components/InvoiceList";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import type { Role } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppButton, EmptyState } from "@/shared/ui";

import { RequestList } from "./RequestList";
import { useChooseJobs } from "../../useChooseJobs";

interface BillingListsProps {
  section: "requests" | "invoices";
  filters: { role: Role; projectId?: string };
  onClearProject: () => void;
}

/** The list of the selected section, with the provider's way to the checklist. */
export function BillingLists({
  section,
  filters,
  onClearProject,
}: BillingListsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { buttonProps: chooseJobsAction, pickerProps } = useChooseJobs(filters.projectId);

  const isProvider = filters.role === "provider";
  const canChooseJobs = isProvider && !chooseJobsAction.disabled;
  const homeAction = {
    label: t("billing.list.openProjects"),
    onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
  };
  const emptyAction = canChooseJobs ? chooseJobsAction : homeAction;

  const emptyState =
    filters.projectId === undefined ? (
      <EmptyState
        icon="fact-check"
        title={t("billing.list.emptyTitle")}
        message={t(`billing.list.emptyMessage.${filters.role}`)}
        action={emptyAction}
      />
    ) : (
      <EmptyState
        icon="filter-list"
        tone="neutral"
        title={t("billing.list.noResultsTitle")}
        message={t("billing.list.noResultsMessage")}
        action={canChooseJobs ? chooseJobsAction : undefined}
        secondaryAction={{ label: t("billing.list.clearFilter"), onPress: onClearProject }}
      />
    );

  return (
    <>
      {section === "requests" ? (
        <RequestList
          filters={filters}
          header={
            canChooseJobs ? <AppButton {...chooseJobsAction} compact variant="tonal" /> : null
          }
          emptyState={emptyState}
        />
      ) : (
        <InvoiceList filters={filters} emptyAction={emptyAction} />
      )}
      <ProjectPickerSheet {...pickerProps} />
    </>
  );
}
