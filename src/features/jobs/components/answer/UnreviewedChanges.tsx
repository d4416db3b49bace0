import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppButton, AppText } from "@/shared/ui";

import type { JobChange } from "../../jobChanges";
import { JobChangeList } from "../JobChangeList";

interface UnreviewedChangesProps {
  changes: JobChange[];
  onReviewed: () => void;
}

/** The changes that arrived while the job was open. */
export function UnreviewedChanges({ changes, onReviewed }: UnreviewedChangesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View>
        <AppText role="alert" variant="bodyStrong" tone="warning">
          {t("jobs.changes.unreviewedTitle")}
        </AppText>
        <AppText variant="caption">{t("jobs.changes.unreviewedMessage")}</AppText>
      </View>
      <JobChangeList changes={changes} />
      <AppButton
        compact
        variant="tonal"
        label={t("jobs.changes.confirmReview")}
        onPress={onReviewed}
      />
    </>
  );
}
