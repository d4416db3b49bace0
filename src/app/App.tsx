import type { ReactElement } from "react";

import { DisplayNameScreen } from "@/features/auth/screens/DisplayNameScreen";
import type { AppServices } from "@/shared/services/AppServices";
import { useProfileStore, useSessionStore } from "@/shared/session/sessionStore";

import { SignedInNavigator } from "./navigation/SignedInNavigator";
import { SignedOutNavigator } from "./navigation/SignedOutNavigator";
import { AppProviders } from "./providers/AppProviders";
import { SignedInProviders } from "./providers/SignedInProviders";
import { SignedOutProviders } from "./providers/SignedOutProviders";
import { useAppStartup } from "./useAppStartup";

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement | null {
  const isReady = useAppStartup(services);
  if (!isReady) return null;

  return (
    <AppProviders services={services}>
      <SessionSwitch />
    </AppProviders>
  );
}

function SessionSwitch(): ReactElement {
  const session = useSessionStore((state) => state.session);
  const user = useProfileStore((state) => state.user);

  if (!session || !user) {
    return (
      <SignedOutProviders>
        <SignedOutNavigator />
      </SignedOutProviders>
    );
  }

  return (
    <SignedInProviders key={session.token} session={session} user={user}>
      {user.isProfileComplete ? <SignedInNavigator /> : <DisplayNameScreen />}
    </SignedInProviders>
  );
}
