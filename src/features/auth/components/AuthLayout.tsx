import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/shared/theme";
import { AppText, ContentCard, Logo, Screen } from "@/shared/ui";

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  email?: string;
  /** A second card, above the main one. */
  notice?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The logo and heading above one card, shared by the screens before Home. */
export function AuthLayout({
  title,
  subtitle,
  email,
  notice,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <Screen>
      <View style={styles.topSpacer} />
      <View style={styles.heading}>
        <Logo size={76} />
        <AppText role="heading" variant="display" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {subtitle}
        </AppText>
        {email && (
          <AppText variant="bodyStrong" align="center" style={styles.email}>
            {email}
          </AppText>
        )}
      </View>
      {notice}
      <ContentCard style={styles.card}>{children}</ContentCard>
      <View style={styles.bottomSpacer} />
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { flexGrow: 1, maxHeight: 48 },
  heading: { alignItems: "center", paddingBottom: spacing.large },
  title: { marginTop: spacing.gap, marginBottom: spacing.tiny },
  email: { alignSelf: "stretch" },
  card: { padding: 22, gap: spacing.page },
  bottomSpacer: { flexGrow: 2 },
});
