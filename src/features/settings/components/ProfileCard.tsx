import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "@/shared/session/useSession";
import { colors, radii, shadows, spacing } from "@/shared/theme";
import { AppText, InitialsAvatar } from "@/shared/ui";

const AVATAR_SIZE = 76;

export function ProfileCard(): ReactElement {
  const { displayName, email } = useCurrentUser();

  return (
    <View style={styles.card}>
      <View style={styles.avatar}>
        <InitialsAvatar name={displayName} tone="solid" size={AVATAR_SIZE} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {displayName}
      </AppText>
      <AppText variant="caption" align="center">
        {email}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 1,
    paddingHorizontal: spacing.page,
    paddingVertical: 22,
    borderRadius: radii.bar,
    backgroundColor: colors.surface,
    boxShadow: shadows.header,
  },
  avatar: { alignItems: "center", marginBottom: 10 },
});
