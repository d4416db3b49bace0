import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatters } from "@/shared/i18n/useFormatters";

import { AppText } from "../base/AppText";

interface AmountTextProps {
  amount: string | null;
  variant?: "normal" | "muted" | "struck";
}

export function AmountText({ amount, variant = "normal" }: AmountTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  if (amount === null) return <AppText variant="caption">{t("common.noAmount")}</AppText>;

  return (
    <AppText
      variant="bodyBold"
      color={variant === "normal" ? "onSurface" : "onSurfaceVariant"}
      style={variant === "struck" && styles.struck}
    >
      {formatAmount(amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
});
