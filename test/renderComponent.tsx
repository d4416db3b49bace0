import { NavigationContainer } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { renderAsync } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";

import { i18n } from "@/shared/i18n/i18n";
import { paperTheme } from "@/shared/theme";

function ComponentProviders({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </NavigationContainer>
    </I18nextProvider>
  );
}

/** Renders a shared component, which needs no session and no API. */
export async function renderComponent(element: ReactElement, { isOnline = true } = {}) {
  onlineManager.setOnline(isOnline);
  await renderAsync(element, { wrapper: ComponentProviders });
}
