import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMissingAmounts } from "@/features/invoices/captions";
import { formatTotal } from "@/features/invoices/totalText";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useCurrentUser } from "@/shared/session/useSession";
import { spacing } from "@/shared/theme";
import { AppText, ContentCard, QuotedText } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { RequestCardHeader } from "./RequestCardHeader";
import { describeAnswer } from "../../requestHistory";
import { getVatDisplay } from "../../requestRules";
import { ReadyRequestButtons } from "../ReadyRequestButtons";
import { RequestStateTag } from "../RequestStateTag";

interface ReadyRequestCardProps {
  request: BillingRequestRead;
}

/** An accepted or modified request of the signed-in provider. */
export function ReadyRequestCard({ request }: ReadyRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormatters();
  const currentUser = useCurrentUser();
  const { total } = request;
  const { figureText, vatCaption } = formatTotal(
    total.amount,
    getVatDisplay(request),
    useLanguage(),
  );
  const amountCaption =
    total.jobCount < request.requestedJobCount
      ? t("billing.list.ofRequested", { amount: formatAmount(request.requestedAmount) })
      : vatCaption;

  return (
    <ContentCard emphasized>
      <RequestCardHeader
        request={request}
        caption={joinCaptionParts([
          describeAnswer(t, request, currentUser.id),
          request.answeredAt && formatDay(request.answeredAt),
        ])}
        end={<RequestStateTag request={request} />}
      >
        <View style={styles.details}>
          {request.reason ? <QuotedText text={request.reason} numberOfLines={3} /> : null}
          <View style={styles.amount}>
            <AppText variant="figure">{figureText}</AppText>
            <AppText variant="caption" style={styles.amountCaption}>
              {joinCaptionParts([amountCaption, describeMissingAmounts(t, total)])}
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
