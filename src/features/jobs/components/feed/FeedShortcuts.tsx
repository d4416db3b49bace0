import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { colors, spacing } from "@/shared/theme";
import { ContentCard } from "@/shared/ui";

import { ShortcutButton } from "./ShortcutButton";
import { useStartCall } from "../../useStartCall";

interface FeedShortcutsProps {
  project: ProjectRead;
}

export function FeedShortcuts({ project }: FeedShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useRootNavigation();
  const startCall = useStartCall(project);
  const params = { projectId: project.id };
  const divider = <View style={styles.divider} />;
  const invoicesButton = (
    <ShortcutButton
      label={t("jobs.feed.invoices")}
      figure={String(project.invoiceCount)}
      caption={t("jobs.feed.invoiceUnit", { count: project.invoiceCount })}
      onPress={() => navigation.navigate("ProjectInvoices", params)}
    />
  );

  if (project.role === "customer") {
    return (
      <ContentCard style={styles.card}>
        {invoicesButton}
        {startCall && divider}
        {startCall && (
          <ShortcutButton label={t("jobs.feed.call")} icon="call" onPress={startCall} />
        )}
      </ContentCard>
    );
  }

  return (
    <ContentCard style={styles.card}>
      <ShortcutButton
        label={t("jobs.feed.toInvoice")}
        figure={formatAmount(project.uninvoicedAmount)}
        onPress={() => navigation.navigate("InvoicingChecklist", params)}
      />
      {divider}
      {invoicesButton}
      {divider}
      <ShortcutButton
        label={t("jobs.feed.members")}
        figure={String(project.memberCount)}
        caption={t("jobs.feed.memberUnit", { count: project.memberCount })}
        onPress={() => navigation.navigate("Members", params)}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: 0 },
  divider: { width: 1, marginVertical: spacing.page, backgroundColor: colors.outlineVariant },
});
