import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { AppText, ContentCard, InitialsAvatar } from "@/shared/ui";

interface AnswerIntroCardProps {
  request: BillingRequestRead;
}

export function AnswerIntroCard({ request }: AnswerIntroCardProps): ReactElement {
  const { t } = useTranslation();
  const name = request.owner.displayName;
  const count = request.lines.length;

  return (
    <ContentCard style={styles.card}>
      <InitialsAvatar name={name} tone="solid" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t("billing.answer.title", { name, count })}</AppText>
        <AppText variant="caption">{t("billing.answer.hint", { count })}</AppText>
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  text: { flex: 1 },
});
