import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMissingAmounts } from "@/features/invoices/captions";
import { formatTotal } from "@/features/invoices/totalText";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { colors, spacing } from "@/shared/theme";
import { AppButton, AppIcon, AppText, HighlightCard, useIsCompactLayout } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { getVatDisplay } from "../requestRules";

interface PendingRequestCardProps {
  request: BillingRequestRead;
}

/** A request that waits for the signed-in customer's answer. */
export function PendingRequestCard({ request }: PendingRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactLayout();
  const { total } = request;
  const { figureText, vatCaption } = formatTotal(
    total.amount,
    getVatDisplay(request),
    useLanguage(),
  );

  return (
    <HighlightCard>
      <View>
        <View style={styles.header}>
          <AppText variant="captionStrong" color="onPrimaryVariant" style={styles.caption}>
            {joinCaptionParts([
              t("billing.request.title"),
              t("common.jobCount", { count: total.jobCount }),
              describeMissingAmounts(t, total),
            ])}
          </AppText>
          <AppIcon name="fact-check" color={colors.accent} />
        </View>
        <AppText variant={isCompact ? "display" : "figureLarge"} color="onPrimary">
          {figureText}
        </AppText>
        {request.vatRate !== null && (
          <AppText variant="caption" color="onPrimaryVariant">
            {vatCaption}
          </AppText>
        )}
        <AppText variant="caption" color="onPrimaryVariant" numberOfLines={2}>
          {joinCaptionParts([request.owner.displayName, request.projectName])}
        </AppText>
      </View>
      <AppButton
        compact
        variant="tonal"
        label={t("billing.request.review")}
        onPress={() => navigation.navigate("BillingRequest", { billingRequestId: request.id })}
      />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  caption: { flex: 1 },
});
