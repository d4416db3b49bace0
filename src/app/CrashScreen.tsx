import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";
import { EmptyState, Screen } from "@/shared/ui";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  async function restartApp(): Promise<void> {
    // A cached response may have caused the crash, and would cause it again.
    await AsyncStorage.removeItem(QUERY_CACHE_STORAGE_KEY);
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState
        variant="page"
        icon="error-outline"
        tone="error"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
        action={{ label: t("errors.restart"), icon: "refresh", onPress: () => void restartApp() }}
      />
    </Screen>
  );
}
