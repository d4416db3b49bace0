import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { applyLike } from "@/shared/api/jobCache";
import type { JobRead } from "@/shared/api/schema.generated";
import { enqueueLike } from "@/shared/offline/queueActions";
import { isPendingItem } from "@/shared/offline/queueItems";
import { useJobQueueItems } from "@/shared/offline/queueSelectors";
import { colors, TRANSITION_DURATION_MS } from "@/shared/theme";
import { AppIcon } from "@/shared/ui";

import { CounterButton } from "./CounterButton";

interface LikeButtonProps {
  job: JobRead;
}

const LIKE_PEAK_SCALE = 1.35;
const UNLIKE_PEAK_SCALE = 0.8;

export function LikeButton({ job }: LikeButtonProps): ReactElement {
  const { t } = useTranslation();
  const queuedLike = useJobQueueItems(job.id, "like").find(isPendingItem);
  const { likedByMe, likeCount } = queuedLike ? applyLike(job, queuedLike.isLiked) : job;
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));

  // The press starts the transition, so that a recycled list cell does not replay it.
  function toggleLike(): void {
    enqueueLike(job, !likedByMe);
    void impactAsync(ImpactFeedbackStyle.Light);
    const peakScale = likedByMe ? UNLIKE_PEAK_SCALE : LIKE_PEAK_SCALE;
    heartScale.set(
      withSequence(
        withTiming(peakScale, { duration: TRANSITION_DURATION_MS / 2 }),
        withTiming(1, { duration: TRANSITION_DURATION_MS }),
      ),
    );
  }

  return (
    <CounterButton
      label={t(likedByMe ? "comments.unlike" : "comments.like", { count: likeCount })}
      icon={
        <Animated.View style={heartStyle}>
          {likedByMe ? (
            <AppIcon name="favorite" color={colors.liked} />
          ) : (
            <AppIcon name="favorite-border" />
          )}
        </Animated.View>
      }
      count={likeCount}
      onPress={toggleLike}
    />
  );
}
