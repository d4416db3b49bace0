import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import type { AppServices } from "@/shared/services/AppServices";

import { App } from "./App";

/** Starts the app with the services of an entry point. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(function Root(): ReactElement {
    return <App services={services} />;
  });
}
