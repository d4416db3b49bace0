import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, shadows, spacing } from "@/shared/theme";

import { AppText } from "../base/AppText";
import { Touchable } from "../base/Touchable";

interface ContentCardProps {
  title?: string;
  /** Draws the primary border of a card that waits for the user's action. */
  emphasized?: boolean;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?: () => void;
  /** The accessible name of a card with `onPress`. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ContentCard({
  title,
  emphasized = false,
  onPress,
  "aria-label": ariaLabel,
  style,
  children,
}: ContentCardProps): ReactElement {
  const cardStyle = [styles.card, emphasized && styles.emphasized, style];
  const content = (
    <>
      {title ? (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </>
  );

  if (!onPress) {
    return <View style={cardStyle}>{content}</View>;
  }

  return (
    <Touchable aria-label={ariaLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.page,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  emphasized: { borderWidth: 2, borderColor: colors.primary },
});
