import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeMissingAmounts, joinCaptionParts } from "@/features/invoices/captions";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppText, ContentCard, QuotedText, SplitRow } from "@/shared/ui";
import { sumAmounts } from "@/shared/utils/amounts";

import { getIncludedLines } from "../../requestRules";
import { RequestStateTag } from "../RequestStateTag";

interface EarlierRequestCardProps {
  request: BillingRequestRead;
}

/** A request that needs nothing more from the signed-in user. */
export function EarlierRequestCard({ request }: EarlierRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents, formatDay } = useFormatters();
  const navigation = useRootNavigation();
  const lines = getIncludedLines(request);
  const rejectionReason = request.state === "rejected" ? request.reason : null;

  return (
    <ContentCard
      onPress={() => navigation.navigate("BillingRequest", { billingRequestId: request.id })}
    >
      <View>
        <SplitRow end={<RequestStateTag state={request.state} />}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {request.projectName}
          </AppText>
        </SplitRow>
        <AppText variant="caption">
          {joinCaptionParts(
            t("common.jobCount", { count: lines.length }),
            formatCents(sumAmounts(lines).totalCents),
            describeMissingAmounts(t, lines),
            formatDay(request.createdAt),
          )}
        </AppText>
      </View>
      {rejectionReason ? <QuotedText text={rejectionReason} numberOfLines={2} /> : null}
    </ContentCard>
  );
}
