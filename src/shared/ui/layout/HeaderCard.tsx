import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, COMPACT_MAX_FONT_SCALE, radii, shadows, spacing } from "@/shared/theme";

import { AppText } from "../base/AppText";
import { useIsCompactLayout } from "../base/useIsCompactLayout";
import { IconButton } from "../buttons/IconButton";
import { Logo } from "../content/Logo";

interface HeaderCardProps {
  title: string;
  titleLineCount?: number;
  subtitle?: string | null;
  /** Tabs show the logo, pushed screens a back button, and editors a close button. */
  leading?: "back" | "close" | "logo";
  /** `IconButton`s at the end of the card. */
  actions?: ReactNode;
}

const LEADING_ICONS = { back: "arrow-back", close: "close" } as const;

export function HeaderCard({
  title,
  titleLineCount = 2,
  subtitle,
  leading = "back",
  actions,
}: HeaderCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();

  return (
    <View style={styles.card}>
      {leading === "logo" ? (
        <Logo />
      ) : (
        <IconButton
          icon={LEADING_ICONS[leading]}
          tone="neutral"
          label={t(`ui.${leading}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isCompactLayout ? "titleCompact" : "title"}
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: spacing.small,
    paddingVertical: 10,
    borderRadius: radii.bar,
    backgroundColor: colors.surface,
    boxShadow: shadows.header,
  },
  titles: { flex: 1, gap: 1, marginLeft: spacing.gap, marginRight: spacing.tiny },
  actions: { flexDirection: "row" },
});
