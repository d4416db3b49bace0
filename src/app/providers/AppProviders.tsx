import { focusManager, onlineManager } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { i18n } from "@/shared/i18n/i18n";
import type { AppServices } from "@/shared/services/AppServices";
import { ServicesContext } from "@/shared/services/useServices";
import { paperTheme } from "@/shared/theme";
import { Toast } from "@/shared/ui";

import { CrashScreen } from "../CrashScreen";

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const { connectivityMonitor, crashReporter } = services;

  useEffect(
    () => connectivityMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivityMonitor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      focusManager.setFocused(status !== "background");
    });
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <PaperProvider theme={paperTheme}>
                <StatusBar style="dark" />
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => crashReporter.reportError(error)}
                >
                  {children}
                </ErrorBoundary>
                <Toast />
              </PaperProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
