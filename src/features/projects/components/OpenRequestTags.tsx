import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { Tag, TagRow } from "@/shared/ui";

interface OpenRequestTagsProps {
  project: ProjectRead;
}

/** Shows the provider which projects were already asked, and which have answered. */
export function OpenRequestTags({ project }: OpenRequestTagsProps): ReactElement | null {
  const { t } = useTranslation();
  const { approvedRequestCount, pendingRequestCount } = project;

  if (approvedRequestCount + pendingRequestCount === 0) return null;

  return (
    <View style={styles.tags}>
      <TagRow>
        {approvedRequestCount > 0 && (
          <Tag tone="primary" label={t("projects.row.approvedRequest")} />
        )}
        {pendingRequestCount > 0 && <Tag tone="warning" label={t("projects.row.pendingRequest")} />}
      </TagRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.small },
});
