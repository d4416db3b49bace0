import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";

import { RequestStatusCard } from "./RequestStatusCard";
import { SharingRow } from "./SharingRow";
import {
  useShareApprovalRecordMutation,
  useShareRequestMutation,
} from "../../api/sharingMutations";
import { isUnanswerable } from "../../requestRules";
import { UnsentAnswerCard } from "../answer/UnsentAnswerCard";

interface RequestSummaryProps {
  request: BillingRequestRead;
}

/** Everything above the lines of a request that the user cannot answer. */
export function RequestSummary({ request }: RequestSummaryProps): ReactElement {
  const { t } = useTranslation();
  const shareRequestMutation = useShareRequestMutation(request);
  const shareRecordMutation = useShareApprovalRecordMutation(request);
  const isShareable =
    request.role === "provider" && request.state === "pending" && !isUnanswerable(request);

  return (
    <View style={styles.summary}>
      {request.state !== "pending" && <UnsentAnswerCard request={request} />}
      <RequestStatusCard request={request} />
      {isShareable && (
        <SharingRow
          icon="chat"
          title={t("billing.share.action")}
          subtitle={t("billing.share.hint")}
          mutation={shareRequestMutation}
        />
      )}
      {request.answeredAt !== null && (
        <SharingRow
          icon="picture-as-pdf"
          title={t("billing.record.title")}
          subtitle={t(
            request.state === "rejected" ? "billing.record.rejectionHint" : "billing.record.hint",
          )}
          mutation={shareRecordMutation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, paddingBottom: spacing.gap },
});
