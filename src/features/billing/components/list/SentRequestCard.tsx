import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMissingAmounts } from "@/features/invoices/captions";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { spacing } from "@/shared/theme";
import { AmountText, ConnectionHint, ContentCard, TextButton } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { RequestCardHeader } from "./RequestCardHeader";
import { useFollowUpAction } from "../../useFollowUpAction";
import { CancelRequestDialog } from "../CancelRequestDialog";
import { RequestStateTag } from "../RequestStateTag";

interface SentRequestCardProps {
  request: BillingRequestRead;
}

/** A pending request of the signed-in provider. */
export function SentRequestCard({ request }: SentRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase } = useFormatters();
  const followUpAction = useFollowUpAction(request);
  const [isCancelling, setIsCancelling] = useState(false);

  const caption = joinCaptionParts([
    t("common.jobCount", { count: request.total.jobCount }),
    describeMissingAmounts(t, request.total),
    t("billing.list.sent", { day: formatDayPhrase(request.createdAt) }),
    request.remindedAt && t("billing.list.reminded", { day: formatDayPhrase(request.remindedAt) }),
  ]);

  return (
    <ContentCard>
      <RequestCardHeader
        request={request}
        caption={caption}
        end={<AmountText amount={request.requestedAmount} />}
      />
      <View style={styles.footer}>
        <RequestStateTag request={request} />
        <View style={styles.buttons}>
          <TextButton
            requiresConnection
            color="onSurfaceVariant"
            label={t("billing.cancel.action")}
            onPress={() => setIsCancelling(true)}
          />
          <TextButton {...followUpAction} />
        </View>
      </View>
      <ConnectionHint />
      <CancelRequestDialog
        visible={isCancelling}
        request={request}
        onClose={() => setIsCancelling(false)}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.gap },
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.large,
    marginVertical: -spacing.gap,
  },
});
