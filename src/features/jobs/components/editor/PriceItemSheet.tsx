import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { PriceItem } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { AppButton, FieldRow, FormikField, FormSheet, useSheetForm } from "@/shared/ui";

import {
  buildPriceItemSchema,
  type PriceItemFormValues,
  type PriceItemKind,
} from "../../priceItemForm";

export interface PriceItemSheetProps {
  visible: boolean;
  kind: PriceItemKind;
  initialValues: PriceItemFormValues;
  onSave: (item: PriceItem) => void;
  /** Absent for a new item. */
  onRemove?: () => void;
  onClose: (unsavedValues: PriceItemFormValues) => void;
}

export function PriceItemSheet({
  visible,
  kind,
  initialValues,
  onSave,
  onRemove,
  onClose,
}: PriceItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const quantityRef = useRef<TextInput>(null);
  const unitPriceRef = useRef<TextInput>(null);
  const form = useSheetForm(visible, {
    initialValues,
    schema: buildPriceItemSchema(t, language, kind),
    onSubmit: onSave,
  });
  const isNewItem = onRemove === undefined;

  const unitPriceField = (
    <FormikField
      ref={unitPriceRef}
      name="unitPrice"
      label={t(`jobs.priceItems.${kind}.unitPrice`)}
      autoFocus={isNewItem && kind === "discount"}
      prefix={kind === "discount" ? "− €" : "€"}
      inputMode="decimal"
    />
  );

  return (
    <FormSheet
      visible={visible}
      title={t(`jobs.priceItems.${kind}.title`)}
      form={form}
      requiresConnection={false}
      submitLabel={t(isNewItem ? "jobs.priceItems.add" : "common.save")}
      onClose={() => onClose(form.values)}
    >
      <FormikField
        name="description"
        label={t("jobs.priceItems.description")}
        placeholder={t(`jobs.priceItems.${kind}.placeholder`)}
        maxLength={MAX_LENGTHS.PriceItemInput.description}
        autoFocus={isNewItem && kind === "charge"}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => (quantityRef.current ?? unitPriceRef.current)?.focus()}
      />
      {kind === "discount" ? (
        unitPriceField
      ) : (
        <FieldRow>
          <FormikField
            ref={quantityRef}
            selectTextOnFocus
            name="quantity"
            label={t("jobs.priceItems.quantity")}
            inputMode="decimal"
          />
          {unitPriceField}
        </FieldRow>
      )}
      {onRemove && (
        <AppButton
          compact
          variant="danger"
          icon="delete-outline"
          label={t("jobs.priceItems.remove")}
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
