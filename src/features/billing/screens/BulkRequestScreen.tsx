import { randomUUID } from "expo-crypto";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/shared/navigation/routes";
import { EmptyState, HeaderCard, ListSkeleton, QueryFallback, Screen } from "@/shared/ui";

import { useEligibleProjectsQuery } from "../api/billingQueries";
import type { BatchItem } from "../api/useBulkRequest";
import {
  buildProjectSelection,
  type ProjectSelection,
  resetProjectChoices,
  useProjectChoices,
} from "../bulkSelection";
import { BulkRequestDialog } from "../components/bulk/BulkRequestDialog";
import { BulkRequestFooter } from "../components/bulk/BulkRequestFooter";
import { EligibleProjectList } from "../components/bulk/EligibleProjectList";
import { SentRequestsRow } from "../components/bulk/SentRequestsRow";

function buildBatchItem({ project, jobs }: ProjectSelection): BatchItem {
  return {
    id: randomUUID(),
    projectId: project.id,
    projectName: project.name,
    vatRate: project.vatRate,
    jobs,
  };
}

/** Sends one billing request for each checked project. */
export function BulkRequestScreen({ navigation }: RootScreenProps<"BulkRequest">): ReactElement {
  const { t } = useTranslation();
  const query = useEligibleProjectsQuery();
  const choices = useProjectChoices();
  // The items are the selection as it was when the confirmation opened. Live updates leave them.
  const [batchItems, setBatchItems] = useState<BatchItem[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  useEffect(() => resetProjectChoices, []);

  const header = (
    <HeaderCard title={t("billing.ask.action")} subtitle={t("projects.allProjects")} />
  );

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={6} />} />
      </Screen>
    );
  }

  const selections = query.data.map((project) =>
    buildProjectSelection(project, choices[project.id]),
  );
  const checkedSelections = selections.filter((selection) => selection.isChecked);

  function openConfirmation(): void {
    setBatchItems(checkedSelections.map(buildBatchItem));
    setIsConfirming(true);
  }

  return (
    <>
      {selections.length > 0 ? (
        <Screen
          body="plain"
          header={header}
          footer={
            <BulkRequestFooter checkedSelections={checkedSelections} onSend={openConfirmation} />
          }
          lastUpdatedAt={query.dataUpdatedAt}
        >
          <EligibleProjectList selections={selections} onRefresh={query.refetch} />
        </Screen>
      ) : (
        <Screen header={header} lastUpdatedAt={query.dataUpdatedAt} onRefresh={query.refetch}>
          <EmptyState
            icon="done-all"
            title={t("billing.bulk.emptyTitle")}
            message={t("billing.bulk.emptyMessage")}
            action={{
              label: t("common.backToHome"),
              variant: "tonal",
              onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
            }}
          />
          <SentRequestsRow />
        </Screen>
      )}
      <BulkRequestDialog
        key={batchItems[0]?.id}
        visible={isConfirming}
        items={batchItems}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
