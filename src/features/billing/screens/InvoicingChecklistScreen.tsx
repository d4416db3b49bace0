import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkInvoiceSheet } from "@/features/invoices/components/LinkInvoiceSheet";
import { useProjectQuery } from "@/features/projects/api/projectQueries";
import { useUninvoicedJobsQuery } from "@/features/projects/api/useUninvoicedJobsQuery";
import { QueryFallback } from "@/shared/api/QueryFallback";
import type { InvoiceRead } from "@/shared/api/schema.generated";
import type { RootScreenProps } from "@/shared/navigation/routes";
import { EmptyState, HeaderCard, ListSkeleton, Screen } from "@/shared/ui";

import { countOmittedApprovedJobs } from "../checklistRules";
import { AskPermissionDialog } from "../components/checklist/AskPermissionDialog";
import { ChecklistFooter } from "../components/checklist/ChecklistFooter";
import { JobChecklist } from "../components/checklist/JobChecklist";
import { useJobSelection } from "../useJobSelection";

type Overlay = "askPermission" | "linkInvoice" | null;

export function InvoicingChecklistScreen({
  route,
  navigation,
}: RootScreenProps<"InvoicingChecklist">): ReactElement {
  const { projectId, billingRequestId } = route.params;
  const { t } = useTranslation();
  const { data: project } = useProjectQuery(projectId);
  const jobsQuery = useUninvoicedJobsQuery(projectId);
  const selection = useJobSelection(jobsQuery.data ?? [], billingRequestId);
  const [overlay, setOverlay] = useState<Overlay>(billingRequestId ? "linkInvoice" : null);

  const jobs = jobsQuery.data;
  const header = <HeaderCard title={t("billing.checklist.title")} subtitle={project?.name} />;

  if (!jobs) {
    return (
      <Screen header={header}>
        <QueryFallback query={jobsQuery} skeleton={<ListSkeleton rowCount={6} />} />
      </Screen>
    );
  }

  function closeOverlay(): void {
    setOverlay(null);
  }

  function handleRequestSent(): void {
    closeOverlay();
    selection.clearSelection();
  }

  function handleInvoiceLinked(invoice: InvoiceRead): void {
    closeOverlay();
    navigation.replace("InvoiceDetail", { invoiceId: invoice.id });
  }

  const { selectedJobs } = selection;
  const omittedCount = countOmittedApprovedJobs(jobs, selectedJobs);
  const hasJobs = jobs.length > 0;
  const footer = hasJobs && (
    <ChecklistFooter
      selectedJobs={selectedJobs}
      onLinkInvoice={() => setOverlay("linkInvoice")}
      onAskPermission={() => setOverlay("askPermission")}
    />
  );

  // The overlays sit outside Screen, whose body remounts when the last job is invoiced.
  return (
    <>
      <Screen
        body={hasJobs ? "plain" : "scroll"}
        header={header}
        footer={footer}
        lastUpdatedAt={jobsQuery.dataUpdatedAt}
      >
        {hasJobs ? (
          <JobChecklist jobs={jobs} selection={selection} onRefresh={jobsQuery.refetch} />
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
      <AskPermissionDialog
        visible={overlay === "askPermission"}
        projectId={projectId}
        selectedJobs={selectedJobs}
        onSent={handleRequestSent}
        onClose={closeOverlay}
      />
      <LinkInvoiceSheet
        visible={overlay === "linkInvoice"}
        projectId={projectId}
        jobs={selectedJobs}
        notice={
          omittedCount > 0 ? t("billing.checklist.omittedJobs", { count: omittedCount }) : undefined
        }
        onLinked={handleInvoiceLinked}
        onClose={closeOverlay}
      />
    </>
  );
}
