import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { AppText, ContentCard, QuotedText } from "@/shared/ui";

import { getLockReason } from "../../jobRules";
import { ChangesSinceAnswer } from "../answer/ChangesSinceAnswer";
import { JobLockNotice } from "../JobLockNotice";
import { JobStatusActions } from "./JobStatusActions";
import { HighPriorityTag } from "../post/HighPriorityTag";
import { JobByline } from "../post/JobByline";
import { JobFooter } from "../post/JobFooter";
import { JobTags } from "../post/JobTags";
import { PriceItemList } from "../post/PriceItemList";

interface JobPostProps {
  job: JobRead;
  onCommentPress: () => void;
}

export function JobPost({ job, onCommentPress }: JobPostProps): ReactElement {
  const { t } = useTranslation();
  const isProvider = job.role === "provider";
  const lockReason = getLockReason(job);
  // The answer prompt shows the changes itself.
  const hasAnswerPrompt = job.canApprove && job.isAwaitingAnswer;
  const showsChanges = !isProvider && job.acceptance === "pending" && !hasAnswerPrompt;

  return (
    <ContentCard>
      {!isProvider && <JobByline job={job} />}
      <View style={styles.text}>
        <AppText selectable role="heading" variant="title">
          {job.title}
        </AppText>
        {job.description !== "" && (
          <AppText selectable color="bodyText">
            {job.description}
          </AppText>
        )}
      </View>
      <JobTags job={job} leading={isProvider && job.priority === "high" && <HighPriorityTag />} />
      {job.rejectReason !== null && (
        <View style={styles.text}>
          <AppText variant="caption">{t("jobs.detail.rejectReason")}</AppText>
          <QuotedText text={job.rejectReason} />
        </View>
      )}
      <PriceItemList job={job} />
      <JobFooter job={job} onCommentPress={onCommentPress} />
      {showsChanges && <ChangesSinceAnswer job={job} />}
      {lockReason && <JobLockNotice job={job} lockReason={lockReason} />}
      {isProvider && <JobStatusActions job={job} />}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.tiny },
});
