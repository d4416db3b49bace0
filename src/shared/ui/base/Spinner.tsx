import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { colors } from "@/shared/theme";

interface SpinnerProps {
  color?: string;
}

export function Spinner({ color = colors.primary }: SpinnerProps): ReactElement {
  const { t } = useTranslation();

  return <ActivityIndicator aria-label={t("ui.loading")} color={color} />;
}
