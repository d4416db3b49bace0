import { useFormikContext } from "formik";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { MAX_ITEM_COUNTS } from "@/shared/api/limits.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppButton, AppText, ButtonRow, ContentCard, FormikField, SplitRow } from "@/shared/ui";
import { sumPriceItemCents } from "@/shared/utils/priceItems";
import { isVatExempt } from "@/shared/utils/vat";

import { PriceItemRow } from "./PriceItemRow";
import { PriceItemSheet } from "./PriceItemSheet";
import type { JobFormValues } from "../../jobForm";
import { usePriceItemEditor } from "../../usePriceItemEditor";

interface PriceFieldsProps {
  amountRef: Ref<TextInput>;
  vatRate: string | null;
}

const MAX_PRICE_ITEM_COUNT = MAX_ITEM_COUNTS.JobCreate.priceItems;

/** The job's amount: one field, or the sum of its price items. */
export function PriceFields({ amountRef, vatRate }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { values, errors } = useFormikContext<JobFormValues>();
  const { sheetProps, addCharge, addDiscount, editItem } = usePriceItemEditor();
  const { priceItems } = values;
  const label = t(isVatExempt(vatRate) ? "jobs.fields.amount" : "jobs.editor.amount");

  return (
    <ContentCard>
      {priceItems.length === 0 ? (
        <FormikField
          ref={amountRef}
          name="amountText"
          label={label}
          placeholder={t("jobs.editor.optional")}
          prefix="€"
          inputMode="decimal"
        />
      ) : (
        <>
          <SplitRow
            end={<AppText variant="heading">{formatCents(sumPriceItemCents(priceItems))}</AppText>}
          >
            <AppText variant="label">{label}</AppText>
          </SplitRow>
          <View>
            {priceItems.map((item, index) => (
              <PriceItemRow key={index} item={item} onPress={() => editItem(item, index)} />
            ))}
          </View>
        </>
      )}
      {typeof errors.priceItems === "string" && (
        <AppText role="alert" variant="captionStrong" color="error">
          {errors.priceItems}
        </AppText>
      )}
      {priceItems.length < MAX_PRICE_ITEM_COUNT ? (
        <ButtonRow>
          <AppButton
            compact
            variant="tonal"
            icon="add"
            label={t("jobs.priceItems.charge.action")}
            onPress={addCharge}
          />
          <AppButton
            compact
            variant="neutral"
            icon="remove"
            label={t("jobs.priceItems.discount.action")}
            onPress={addDiscount}
          />
        </ButtonRow>
      ) : (
        <AppText variant="caption">
          {t("jobs.priceItems.limitReached", { maxCount: MAX_PRICE_ITEM_COUNT })}
        </AppText>
      )}
      <PriceItemSheet {...sheetProps} />
    </ContentCard>
  );
}
