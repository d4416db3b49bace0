import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { radii, shadows, spacing } from "@/shared/theme";
import { AppButton } from "@/shared/ui";
import { useDebouncedValue } from "@/shared/utils/useDebouncedValue";

interface NewCommentCueProps {
  visible: boolean;
  onPress: () => void;
}

// The list reports a comment that arrives in view only after laying it out.
const APPEARANCE_DELAY_MS = 200;

export function NewCommentCue({ visible, onPress }: NewCommentCueProps): ReactElement | null {
  const { t } = useTranslation();
  const isDelayElapsed = useDebouncedValue(visible, APPEARANCE_DELAY_MS);
  if (!visible || !isDelayElapsed) return null;

  return (
    <Animated.View entering={FadeIn} style={styles.cue}>
      <AppButton
        compact
        icon="arrow-downward"
        label={t("jobs.history.newComment")}
        onPress={onPress}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cue: { position: "absolute", bottom: spacing.gap, alignSelf: "center" },
  button: {
    paddingHorizontal: spacing.page,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
