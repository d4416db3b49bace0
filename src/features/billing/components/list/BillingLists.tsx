import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectScope } from "@/features/invoices/api/invoiceQueries";
import { InvoiceList } from "@/features/invoices/components/list/InvoiceList";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { useRootNavigation } from "@/shared/navigation/routes";
import { EmptyState } from "@/shared/ui";

import { RequestList } from "./RequestList";
import { useChooseJobs } from "../../useChooseJobs";
import { ChooseJobsButton } from "../ChooseJobsButton";

interface BillingListsProps {
  section: "requests" | "invoices";
  scope: ProjectScope;
  onClearProject: () => void;
}

/** The list of the selected section, with the provider's way to the checklist. */
export function BillingLists({ section, scope, onClearProject }: BillingListsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { chooseJobsAction, bulkRequestAction, pickerProps } = useChooseJobs(scope.projectId);

  const canChooseJobs = scope.role === "provider" && !chooseJobsAction.disabled;
  const homeAction = {
    label: t("billing.list.openProjects"),
    onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
  };
  const emptyAction = canChooseJobs ? chooseJobsAction : homeAction;
  const emptyActions =
    canChooseJobs && bulkRequestAction
      ? { action: bulkRequestAction, secondaryAction: chooseJobsAction }
      : { action: emptyAction };

  const emptyState =
    scope.projectId === undefined ? (
      <EmptyState
        icon="fact-check"
        title={t("billing.list.emptyTitle")}
        message={t(`billing.list.emptyMessage.${scope.role}`)}
        {...emptyActions}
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
          scope={scope}
          header={canChooseJobs ? <ChooseJobsButton compact projectId={scope.projectId} /> : null}
          emptyState={emptyState}
        />
      ) : (
        <InvoiceList scope={scope} emptyAction={emptyAction} />
      )}
      <ProjectPickerSheet {...pickerProps} />
    </>
  );
}
