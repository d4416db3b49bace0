import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/shared/theme";
import { TextButton } from "@/shared/ui";

import { useSupportLinks } from "../useSupportLinks";

export function SupportLinkRow(): ReactElement {
  const { t } = useTranslation();
  const { openPrivacyPolicy, contactSupport } = useSupportLinks();

  return (
    <View style={styles.row}>
      <TextButton
        color="onSurfaceVariant"
        label={t("common.privacyPolicy")}
        onPress={openPrivacyPolicy}
      />
      <TextButton color="onSurfaceVariant" label={t("common.support")} onPress={contactSupport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.large,
  },
});
