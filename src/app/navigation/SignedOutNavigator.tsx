import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useDeletedAccountCleanup } from "@/features/auth/accountDeletion";
import { SignInScreen } from "@/features/auth/screens/SignInScreen";
import { VerifyCodeScreen } from "@/features/auth/screens/VerifyCodeScreen";
import type { AuthStackParamList } from "@/shared/navigation/routes";
import { navigationTheme } from "@/shared/theme";

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function SignedOutNavigator(): ReactElement {
  useDeletedAccountCleanup();

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
