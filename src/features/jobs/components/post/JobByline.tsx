import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { spacing } from "@/shared/theme";
import { AppText, InitialsAvatar } from "@/shared/ui";

import { HighPriorityTag } from "./HighPriorityTag";

interface JobBylineProps {
  job: JobRead;
}

export function JobByline({ job }: JobBylineProps): ReactElement {
  const { formatTimeAgo } = useFormatters();

  return (
    <View style={styles.row}>
      <InitialsAvatar name={job.owner.displayName} tone="solid" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {job.owner.displayName}
        </AppText>
        <AppText variant="caption">{formatTimeAgo(job.createdAt)}</AppText>
      </View>
      {job.priority === "high" && (
        <View>
          <HighPriorityTag />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  text: { flex: 1 },
});
