import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWaitingRequestCount } from "@/features/billing/api/useWaitingRequestCount";
import { BillingScreen } from "@/features/billing/screens/BillingScreen";
import { HomeScreen } from "@/features/home/screens/HomeScreen";
import { useUnreadCount } from "@/features/notifications/api/useUnreadCount";
import { ActivityScreen } from "@/features/notifications/screens/ActivityScreen";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";
import type { TabParamList } from "@/shared/navigation/routes";
import { AppIcon, type IconName } from "@/shared/ui";

import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = {
  Home: { titleKey: "tabs.home", icon: "home" },
  Invoicing: { titleKey: "tabs.invoicing", icon: "receipt-long" },
  Activity: { titleKey: "tabs.activity", icon: "notifications-none" },
  Settings: { titleKey: "tabs.settings", icon: "person-outline" },
} as const satisfies Record<keyof TabParamList, { titleKey: ParseKeys; icon: IconName }>;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const waitingRequestCount = useWaitingRequestCount();
  const unreadCount = useUnreadCount();

  function buildOptions(name: keyof TabParamList, badgeCount = 0): BottomTabNavigationOptions {
    return {
      title: t(TABS[name].titleKey),
      tabBarBadge: badgeCount,
      tabBarIcon: ({ color, size }) => <AppIcon name={TABS[name].icon} color={color} size={size} />,
    };
  }

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} options={buildOptions("Home")} />
      <Tab.Screen
        name="Invoicing"
        component={BillingScreen}
        options={buildOptions("Invoicing", waitingRequestCount)}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={buildOptions("Activity", unreadCount)}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={buildOptions("Settings")} />
    </Tab.Navigator>
  );
}
