import { useField } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/shared/i18n/useLanguage";
import { ChoiceChips, FieldLayout, FormikField } from "@/shared/ui";
import { formatVatRate, isVatExempt } from "@/shared/utils/vat";

import { VAT_OPTIONS, type VatOption } from "../projectSchema";

export function VatRateField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ value }, { initialValue }, { setValue }] = useField<VatOption>("vatOption");

  function getOptionLabel(option: VatOption): string {
    if (option === "unset" || option === "other") return t(`projects.vat.${option}`);
    return isVatExempt(option) ? t("projects.vat.exempt") : formatVatRate(option, language);
  }

  function getHint(): string {
    if (value === "unset") return t("projects.vat.unsetHint");
    return t(isVatExempt(value) ? "projects.vat.exemptHint" : "projects.vat.rateHint");
  }

  return (
    <>
      <FieldLayout label={t("projects.vat.label")} hint={getHint()}>
        <ChoiceChips
          label={t("projects.vat.label")}
          options={VAT_OPTIONS.map((option) => ({ value: option, label: getOptionLabel(option) }))}
          value={value}
          onChange={(option) => void setValue(option)}
        />
      </FieldLayout>
      {value === "other" && (
        <FormikField
          name="vatRateText"
          label={t("projects.vat.otherRate")}
          placeholder={t("projects.vat.otherRatePlaceholder")}
          inputMode="decimal"
          autoFocus={initialValue !== "other"}
        />
      )}
    </>
  );
}
