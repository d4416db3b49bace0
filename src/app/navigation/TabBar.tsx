import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, tones } from "@/shared/theme";
import {
  AppText,
  CountBadge,
  FooterBar,
  Touchable,
  useIsCompactLayout,
  useIsModalOpen,
} from "@/shared/ui";

const ICON_SIZE = 23;
const MAX_LABEL_FONT_SCALE = 1.15;

/** Draws each tab from its `title`, `tabBarIcon` and numeric `tabBarBadge` options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const isModalOpen = useIsModalOpen();
  const isCompactLayout = useIsCompactLayout();

  function renderTab(route: (typeof state.routes)[number], index: number): ReactElement {
    const { title = route.name, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
    const isSelected = index === state.index;
    const color = isSelected ? tones.primary.text : colors.onSurfaceVariant;

    function selectTab(): void {
      const event = navigation.emit({
        type: "tabPress",
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
        aria-selected={isSelected}
        onPress={selectTab}
        style={[
          styles.tab,
          isCompactLayout ? styles.labelWidth : styles.equalWidth,
          isSelected && styles.selectedTab,
        ]}
      >
        {tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
        <AppText
          variant="tag"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={{ color }}
        >
          {title}
        </AppText>
        <View style={styles.badge}>
          <CountBadge count={Number(tabBarBadge ?? 0)} variant="alert" />
        </View>
      </Touchable>
    );
  }

  return (
    <FooterBar style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.gap) }]}>
      <View role="tablist" aria-hidden={isModalOpen} style={styles.tabs}>
        {state.routes.map(renderTab)}
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 10, paddingTop: 10 },
  tabs: { flexDirection: "row" },
  tab: {
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  equalWidth: { flex: 1 },
  // A tab with a long label takes width from the others instead of truncating it.
  labelWidth: { flexGrow: 1, flexShrink: 1, minWidth: "19%" },
  selectedTab: { backgroundColor: tones.primary.fill },
  badge: { position: "absolute", top: 1, alignSelf: "center", transform: [{ translateX: 12 }] },
});
