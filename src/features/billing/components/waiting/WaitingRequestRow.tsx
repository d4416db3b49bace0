import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeMissingAmounts } from "@/features/invoices/captions";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AmountText, AppText, InitialsAvatar, ListRow } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";
import { formatVatRate, isVatDue } from "@/shared/utils/vat";

interface WaitingRequestRowProps {
  request: BillingRequestRead;
}

/** Shows the net amount, so that the rows add up to the total above them. */
export function WaitingRequestRow({ request }: WaitingRequestRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { id, owner, projectName, total, vatRate, createdAt } = request;

  return (
    <ListRow
      leading={<InitialsAvatar name={owner.displayName} />}
      title={owner.displayName}
      titleLineCount={2}
      subtitle={joinCaptionParts([
        projectName,
        t("common.jobCount", { count: total.jobCount }),
        describeMissingAmounts(t, total),
        formatDay(createdAt),
      ])}
      value={
        <View style={styles.amount}>
          <AmountText amount={total.amount} />
          {isVatDue(vatRate) && (
            <AppText variant="caption">
              {t("invoices.vat.surcharge", { rate: formatVatRate(vatRate, language) })}
            </AppText>
          )}
        </View>
      }
      onPress={() => navigation.navigate("BillingRequest", { billingRequestId: id })}
    />
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: "flex-end" },
});
