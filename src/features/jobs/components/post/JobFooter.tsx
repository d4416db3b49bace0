import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CommentCountButton } from "@/features/comments/components/CommentCountButton";
import { LikeButton } from "@/features/comments/components/LikeButton";
import type { JobRead } from "@/shared/api/schema.generated";
import { SplitRow } from "@/shared/ui";

import { JobAmount } from "./JobAmount";

interface JobFooterProps {
  job: JobRead;
  onCommentPress: () => void;
}

export function JobFooter({ job, onCommentPress }: JobFooterProps): ReactElement {
  return (
    <SplitRow end={<JobAmount job={job} />}>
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
