import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useDeletedAccountCleanup } from "@/features/auth/accountDeletion";
import { hasUnexpiredCode } from "@/features/auth/pendingCodeStore";
import { SignInScreen } from "@/features/auth/screens/SignInScreen";
import { VerifyCodeScreen } from "@/features/auth/screens/VerifyCodeScreen";
import type { AuthStackParamList } from "@/shared/navigation/routes";
import { navigationTheme } from "@/shared/theme";

const Stack = createNativeStackNavigator<AuthStackParamList>();

const CODE_SCREEN_STATE = { routes: [{ name: "SignIn" }, { name: "VerifyCode" }] };

export function SignedOutNavigator(): ReactElement | null {
  const isRemovingAccountData = useDeletedAccountCleanup();
  if (isRemovingAccountData) return null;

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={hasUnexpiredCode() ? CODE_SCREEN_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
