import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LinkInvoiceSheet } from "@/features/invoices/components/form/LinkInvoiceSheet";
import { useProjectQuery } from "@/features/projects/api/projectQueries";
import type { InvoiceRead } from "@/shared/api/schema.generated";
import type { RootScreenProps } from "@/shared/navigation/routes";
import { EmptyState, HeaderCard, ListSkeleton, QueryFallback, Screen } from "@/shared/ui";

import { useUninvoicedJobsQuery } from "../api/billingQueries";
import { hasOutdatedJob } from "../checklistRules";
import { listInvoiceWarnings } from "../checklistWarnings";
import { ChecklistFooter } from "../components/checklist/ChecklistFooter";
import { CreateRequestDialog } from "../components/checklist/CreateRequestDialog";
import { JobChecklist } from "../components/checklist/JobChecklist";
import { useChecklistConfirmation } from "../useChecklistConfirmation";
import { useChecklistSelection } from "../useJobSelection";

export function InvoicingChecklistScreen({
  route,
  navigation,
}: RootScreenProps<"InvoicingChecklist">): ReactElement {
  const { projectId, billingRequestId } = route.params;
  const { t } = useTranslation();
  const { data: project } = useProjectQuery(projectId);
  const jobsQuery = useUninvoicedJobsQuery(projectId);
  const selection = useChecklistSelection(jobsQuery.data ?? [], route.params);
  const { confirmation, openConfirmation, closeConfirmation } = useChecklistConfirmation(
    selection.selectedJobs,
    billingRequestId,
  );
  const jobs = jobsQuery.data;
  const header = <HeaderCard title={t("billing.checklist.title")} subtitle={project?.name} />;

  if (!jobs) {
    return (
      <Screen header={header}>
        <QueryFallback query={jobsQuery} skeleton={<ListSkeleton rowCount={6} />} />
      </Screen>
    );
  }

  function handleRequestSent(): void {
    closeConfirmation();
    selection.clearSelection();
  }

  function handleInvoiceLinked(invoice: InvoiceRead): void {
    closeConfirmation();
    navigation.replace("InvoiceDetail", { invoiceId: invoice.id });
  }

  const isOutdated = hasOutdatedJob(jobs, confirmation.jobs);
  const vatRate = project?.vatRate ?? null;
  const hasJobs = jobs.length > 0;
  const footer = hasJobs && (
    <ChecklistFooter
      selectedJobs={selection.selectedJobs}
      vatRate={vatRate}
      onLinkInvoice={() => openConfirmation("linkInvoice")}
      onCreateRequest={() => openConfirmation("createRequest")}
    />
  );

  // The confirmations sit outside Screen, whose body remounts when the last job is invoiced.
  return (
    <>
      <Screen
        body={hasJobs ? "plain" : "scroll"}
        header={header}
        footer={footer}
        lastUpdatedAt={jobsQuery.dataUpdatedAt}
      >
        {hasJobs ? (
          <JobChecklist
            jobs={jobs}
            selection={selection}
            hasApprover={project?.hasApprover}
            onRefresh={jobsQuery.refetch}
          />
        ) : (
          <EmptyState
            variant="page"
            icon="checklist"
            title={t("billing.checklist.emptyTitle")}
            message={t("billing.checklist.emptyMessage")}
            action={{
              label: t("billing.checklist.openProject"),
              onPress: () => navigation.popTo("ProjectFeed", { projectId }),
            }}
          />
        )}
      </Screen>
      <CreateRequestDialog
        visible={confirmation.action === "createRequest"}
        projectId={projectId}
        requestId={confirmation.resourceId}
        selectedJobs={confirmation.jobs}
        vatRate={vatRate}
        isOutdated={isOutdated}
        onSent={handleRequestSent}
        onClose={closeConfirmation}
      />
      <LinkInvoiceSheet
        visible={confirmation.action === "linkInvoice"}
        projectId={projectId}
        invoiceId={confirmation.resourceId}
        jobs={confirmation.jobs}
        vatRate={vatRate}
        isOutdated={isOutdated}
        warnings={listInvoiceWarnings(t, jobs, confirmation.jobs)}
        onLinked={handleInvoiceLinked}
        onClose={closeConfirmation}
      />
    </>
  );
}
