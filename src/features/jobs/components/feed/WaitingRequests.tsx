import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useBillingRequestsQuery } from "@/features/billing/api/billingQueries";
import { PendingRequestCard } from "@/features/billing/components/PendingRequestCard";
import { selectRole } from "@/features/projects/useActiveRole";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppIcon, AppText, ContentCard, TonalIcon } from "@/shared/ui";

interface WaitingRequestsProps {
  project: ProjectRead;
}

/** One waiting request is a large card. Several are one row that opens their list. */
export function WaitingRequests({ project }: WaitingRequestsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: projectId, pendingRequestCount } = project;
  const { data: requests } = useBillingRequestsQuery({ projectId, state: ["pending"] });

  function openRequests(): void {
    selectRole("customer");
    navigation.popTo("Tabs", { screen: "Invoicing", params: { section: "requests", projectId } });
  }

  if (pendingRequestCount <= 1)
    return requests?.map((request) => <PendingRequestCard key={request.id} request={request} />);

  return (
    <ContentCard emphasized onPress={openRequests} style={styles.card}>
      <TonalIcon icon="fact-check" tone="warning" />
      <AppText variant="bodyStrong" style={styles.title}>
        {t("billing.waiting.title", { count: pendingRequestCount })}
      </AppText>
      <AppIcon name="chevron-right" />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
