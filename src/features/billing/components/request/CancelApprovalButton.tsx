import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { ConnectionHint, TextButton } from "@/shared/ui";

import { CancelRequestDialog } from "../CancelRequestDialog";

interface CancelApprovalButtonProps {
  request: BillingRequestRead;
}

export function CancelApprovalButton({ request }: CancelApprovalButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <View style={styles.container}>
      <TextButton
        requiresConnection
        color="error"
        label={t("billing.cancel.action")}
        onPress={() => setIsCancelling(true)}
      />
      <ConnectionHint />
      <CancelRequestDialog
        visible={isCancelling}
        request={request}
        onClose={() => setIsCancelling(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.tiny },
});
