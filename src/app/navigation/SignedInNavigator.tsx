import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
import { Portal } from "react-native-paper";

import { useCurrentUserSync } from "@/features/auth/api/currentUser";
import { BillingRequestScreen } from "@/features/billing/screens/BillingRequestScreen";
import { BulkRequestJobsScreen } from "@/features/billing/screens/BulkRequestJobsScreen";
import { BulkRequestScreen } from "@/features/billing/screens/BulkRequestScreen";
import { InvoicingChecklistScreen } from "@/features/billing/screens/InvoicingChecklistScreen";
import { InvoiceDetailScreen } from "@/features/invoices/screens/InvoiceDetailScreen";
import { ProjectInvoicesScreen } from "@/features/invoices/screens/ProjectInvoicesScreen";
import { JobDetailScreen } from "@/features/jobs/screens/JobDetailScreen";
import { JobEditorScreen } from "@/features/jobs/screens/JobEditorScreen";
import { JobListScreen } from "@/features/jobs/screens/JobListScreen";
import { ProjectFeedScreen } from "@/features/jobs/screens/ProjectFeedScreen";
import { MembersScreen } from "@/features/members/screens/MembersScreen";
import { NotificationHost } from "@/features/notifications/components/NotificationHost";
import { OutboxScreen } from "@/features/outbox/screens/OutboxScreen";
import type { RootStackParamList } from "@/shared/navigation/routes";
import { navigationTheme } from "@/shared/theme";

import { linking } from "./linking";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedInNavigator(): ReactElement {
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useCurrentUserSync();

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      onReady={() => setIsNavigationReady(true)}
    >
      {/* Sheets and dialogs render here, where they can use the session and the navigation. */}
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ProjectFeed" component={ProjectFeedScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen
            name="JobEditor"
            component={JobEditorScreen}
            options={{ animation: "slide_from_bottom" }}
          />
          <Stack.Screen name="JobDetail" component={JobDetailScreen} />
          <Stack.Screen name="JobList" component={JobListScreen} />
          <Stack.Screen name="InvoicingChecklist" component={InvoicingChecklistScreen} />
          <Stack.Screen name="BulkRequest" component={BulkRequestScreen} />
          <Stack.Screen name="BulkRequestJobs" component={BulkRequestJobsScreen} />
          <Stack.Screen name="BillingRequest" component={BillingRequestScreen} />
          <Stack.Screen name="ProjectInvoices" component={ProjectInvoicesScreen} />
          <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
          <Stack.Screen name="Outbox" component={OutboxScreen} />
        </Stack.Navigator>
      </Portal.Host>
      {isNavigationReady && <NotificationHost />}
    </NavigationContainer>
  );
}
