import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { colors, radii, spacing } from "@/shared/theme";
import { AppIcon, AppText, type IconName } from "@/shared/ui";

import { countDeletedData } from "../deletionCounts";

interface DeletionSummaryProps {
  projects: ProjectRead[];
}

export function DeletionSummary({ projects }: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { projectCount, jobCount, membershipCount } = countDeletedData(projects);

  return (
    <View style={styles.summary}>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {t("settings.deletion.summaryTitle")}
      </AppText>
      {projectCount > 0 && (
        <SummaryItem
          icon="work-outline"
          title={t("settings.deletion.ownProjects", {
            projects: t("settings.deletion.projectCount", { count: projectCount }),
            jobs: t("common.jobCount", { count: jobCount }),
          })}
          detail={t("settings.deletion.ownProjectsDetail")}
        />
      )}
      {membershipCount > 0 && (
        <SummaryItem
          icon="people-outline"
          title={t("settings.deletion.memberships", { count: membershipCount })}
          detail={t("settings.deletion.membershipsDetail")}
        />
      )}
      <SummaryItem
        icon="person-outline"
        title={t("settings.deletion.profile")}
        detail={t("settings.deletion.profileDetail")}
      />
    </View>
  );
}

interface SummaryItemProps {
  icon: IconName;
  title: string;
  detail: string;
}

function SummaryItem({ icon, title, detail }: SummaryItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <AppIcon name={icon} size={20} color={colors.error} />
      <View style={styles.itemText}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.box,
    backgroundColor: colors.inputFill,
  },
  item: { flexDirection: "row", gap: 10 },
  itemText: { flex: 1 },
});
