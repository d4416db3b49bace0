import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/shared/theme";

import type { IconName } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { AppButton, type AppButtonProps } from "../buttons/AppButton";
import { ContentCard } from "../content/ContentCard";
import { TonalIcon } from "../content/TonalIcon";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: AppButtonProps;
  secondaryAction?: AppButtonProps;
  /** "card" sits among other content. "page" is centred in a screen that shows nothing else. */
  variant?: "card" | "page";
}

export function EmptyState({
  icon,
  tone = "primary",
  title,
  message,
  action,
  secondaryAction,
  variant = "card",
}: EmptyStateProps): ReactElement {
  const Container = variant === "card" ? ContentCard : View;
  const iconTone = variant === "page" && tone === "neutral" ? "neutralStrong" : tone;

  return (
    <Container style={styles[variant]}>
      <View style={styles.icon}>
        <TonalIcon icon={icon} tone={iconTone} size={64} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {/* The keys keep a press on its action when loaded data reorders the two. */}
      {action && <AppButton key={action.label} {...action} />}
      {secondaryAction && (
        <AppButton key={secondaryAction.label} variant="tonal" {...secondaryAction} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingTop: 26 },
  page: { flexGrow: 1, justifyContent: "center", gap: spacing.gap, padding: 28, paddingBottom: 96 },
  icon: { alignItems: "center" },
  text: { gap: spacing.tiny },
});
