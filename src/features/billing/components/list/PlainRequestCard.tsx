import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeMissingAmounts } from "@/features/invoices/captions";
import { formatTotal } from "@/features/invoices/totalText";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppText, ContentCard, QuotedText, SplitRow } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { getVatDisplay } from "../../requestRules";
import { RequestStateTag } from "../RequestStateTag";

interface PlainRequestCardProps {
  request: BillingRequestRead;
}

/** A request that needs nothing from the signed-in user. */
export function PlainRequestCard({ request }: PlainRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useRootNavigation();
  const { total } = request;
  const { figureText, vatCaption } = formatTotal(
    total.amount,
    getVatDisplay(request),
    useLanguage(),
  );
  const rejectionReason = request.state === "rejected" ? request.reason : null;

  return (
    <ContentCard
      onPress={() => navigation.navigate("BillingRequest", { billingRequestId: request.id })}
    >
      <View>
        <SplitRow end={<AppText variant="bodyBold">{figureText}</AppText>}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {request.projectName}
          </AppText>
        </SplitRow>
        <AppText variant="caption">
          {joinCaptionParts([
            request.role === "customer" ? request.owner.displayName : null,
            t("common.jobCount", { count: total.jobCount }),
            describeMissingAmounts(t, total),
            formatDay(request.createdAt),
          ])}
        </AppText>
      </View>
      <SplitRow
        end={request.vatRate !== null && <AppText variant="caption">{vatCaption}</AppText>}
        minStartWidth={100}
      >
        <RequestStateTag request={request} />
      </SplitRow>
      {rejectionReason ? <QuotedText text={rejectionReason} numberOfLines={2} /> : null}
    </ContentCard>
  );
}
