import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CommentCountButton } from "@/features/comments/components/CommentCountButton";
import { LikeButton } from "@/features/comments/components/LikeButton";
import type { JobRead } from "@/shared/api/schema.generated";
import { AmountText, SplitRow } from "@/shared/ui";

interface JobFooterProps {
  job: JobRead;
  onCommentPress: () => void;
}

export function JobFooter({ job, onCommentPress }: JobFooterProps): ReactElement {
  return (
    <SplitRow end={<AmountText amount={job.amount} />}>
      <View style={styles.buttons}>
        <LikeButton job={job} />
        <CommentCountButton job={job} onPress={onCommentPress} />
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 20 },
});
