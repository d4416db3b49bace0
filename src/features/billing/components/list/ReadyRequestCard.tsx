import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMissingAmounts, joinCaptionParts } from "@/features/invoices/captions";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { spacing } from "@/shared/theme";
import { AppText, ContentCard, QuotedText } from "@/shared/ui";
import { sumAmounts } from "@/shared/utils/amounts";

import { RequestCardHeader } from "./RequestCardHeader";
import { describeAnswer } from "../../requestHistory";
import { getIncludedLines } from "../../requestRules";
import { ReadyRequestButtons } from "../ReadyRequestButtons";
import { RequestStateTag } from "../RequestStateTag";

interface ReadyRequestCardProps {
  request: BillingRequestRead;
}

/** An accepted or modified request of the signed-in provider. */
export function ReadyRequestCard({ request }: ReadyRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatCents, formatDay } = useFormatters();
  const currentUser = useCurrentUser();
  const lines = getIncludedLines(request);
  const amountCaption =
    lines.length < request.lines.length
      ? t("billing.list.ofRequested", { amount: formatAmount(request.requestedAmount) })
      : t("common.beforeVat");

  return (
    <ContentCard emphasized>
      <RequestCardHeader
        request={request}
        caption={joinCaptionParts(
          describeAnswer(t, request, currentUser.id),
          request.answeredAt && formatDay(request.answeredAt),
        )}
        end={<RequestStateTag state={request.state} />}
      >
        <View style={styles.details}>
          {request.reason ? <QuotedText text={request.reason} numberOfLines={3} /> : null}
          <View style={styles.amount}>
            <AppText variant="figure">{formatCents(sumAmounts(lines).totalCents)}</AppText>
            <AppText variant="caption" style={styles.amountCaption}>
              {joinCaptionParts(amountCaption, describeMissingAmounts(t, lines))}
            </AppText>
          </View>
        </View>
      </RequestCardHeader>
      <ReadyRequestButtons compact request={request} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.small, marginTop: spacing.gap },
  amount: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.gap },
  amountCaption: { flexShrink: 1 },
});
