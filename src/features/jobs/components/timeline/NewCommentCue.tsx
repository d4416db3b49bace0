import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { radii, shadows, spacing, TRANSITION_DURATION_MS } from "@/shared/theme";
import { AppButton } from "@/shared/ui";

interface NewCommentCueProps {
  onPress: () => void;
}

export function NewCommentCue({ onPress }: NewCommentCueProps): ReactElement {
  const { t } = useTranslation();

  // The delay hides the cue for a comment that arrives in view, which is reported after its layout.
  return (
    <Animated.View entering={FadeIn.delay(TRANSITION_DURATION_MS)} style={styles.cue}>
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
