import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AttachmentGrid } from "@/features/attachments/components/AttachmentGrid";
import { JobUploads } from "@/features/attachments/components/JobUploads";
import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { radii, spacing } from "@/shared/theme";
import { AppText, ContentCard, Touchable } from "@/shared/ui";
import { useRerenderEveryMinute } from "@/shared/utils/useRerenderEveryMinute";

import { JobByline } from "../post/JobByline";
import { JobFooter } from "../post/JobFooter";
import { JobTags } from "../post/JobTags";

interface JobCardProps {
  job: JobRead;
}

export const JobCard = memo(function JobCard({ job }: JobCardProps): ReactElement {
  const navigation = useRootNavigation();
  useRerenderEveryMinute();

  function openJob(): void {
    navigation.navigate("JobDetail", { jobId: job.id });
  }

  // The whole card opens the job. Screen readers get the inner button, as buttons cannot nest.
  return (
    <Pressable accessible={false} onPress={openJob}>
      <ContentCard>
        <Touchable onPress={openJob} style={styles.summary}>
          <JobByline job={job} />
          <View style={styles.text}>
            <AppText variant="heading">{job.title}</AppText>
            {job.description !== "" && (
              <AppText color="bodyText" numberOfLines={4}>
                {job.description}
              </AppText>
            )}
          </View>
        </Touchable>
        <AttachmentGrid job={job} variant="feed" />
        <JobUploads job={job} />
        <JobTags job={job} />
        <JobFooter
          job={job}
          onCommentPress={() =>
            navigation.navigate("JobDetail", { jobId: job.id, focusComposer: true })
          }
        />
      </ContentCard>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  // The margin cancels the padding, which only widens the press feedback.
  summary: {
    gap: spacing.gap,
    margin: -spacing.small,
    padding: spacing.small,
    borderRadius: radii.box,
  },
  text: { gap: 2 },
});
