import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { AttachButton } from "@/features/attachments/components/AttachButton";
import { CommentComposer } from "@/features/comments/components/CommentComposer";
import { CommentList } from "@/features/comments/components/CommentList";
import { FailedCommentCards } from "@/features/comments/components/FailedCommentCards";
import { useMarkNotificationsRead } from "@/features/notifications/api/useMarkNotificationsRead";
import type { RootScreenProps } from "@/shared/navigation/routes";
import { CardSkeleton, HeaderCard, QueryFallback, Screen } from "@/shared/ui";

import { useJobQuery } from "../api/jobQueries";
import { useRefreshProject } from "../api/useRefreshProject";
import { AnswerPrompt } from "../components/detail/AnswerPrompt";
import { JobHeader } from "../components/detail/JobHeader";
import { JobHistory } from "../components/detail/JobHistory";
import { JobPost } from "../components/detail/JobPost";
import { useCommentScroll } from "../useCommentScroll";

export function JobDetailScreen({ route }: RootScreenProps<"JobDetail">): ReactElement {
  const { jobId, focusComposer = false, showComments = false } = route.params;
  const { t } = useTranslation();
  const query = useJobQuery(jobId);
  const refreshProject = useRefreshProject();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const composerRef = useRef<TextInput>(null);
  const { scrollToComments, handleCommentsLayout } = useCommentScroll(
    scrollRef,
    composerRef,
    focusComposer || showComments,
  );
  useMarkNotificationsRead({ jobId });
  const job = query.data;

  if (!job) {
    return (
      <Screen header={<HeaderCard title={t("jobs.detail.title")} />}>
        <FailedCommentCards jobId={jobId} />
        <QueryFallback
          query={query}
          skeleton={<CardSkeleton hasPhoto cardCount={1} />}
          notFoundTitle={t("jobs.detail.deletedTitle")}
        />
      </Screen>
    );
  }

  function startComment(): void {
    composerRef.current?.focus();
    scrollToComments();
  }

  // A notification can replace `jobId`, and the key then resets the scroll position and the sheets.
  return (
    <Screen
      key={jobId}
      scrollRef={scrollRef}
      lastUpdatedAt={query.dataUpdatedAt}
      onRefresh={() => refreshProject({ projectId: job.projectId, jobId })}
      header={<JobHeader job={job} />}
      footer={
        <CommentComposer
          job={job}
          inputRef={composerRef}
          autoFocus={focusComposer}
          leading={
            <AttachButton
              job={job}
              onUploadsStarted={() => scrollRef.current?.scrollTo({ y: 0 })}
            />
          }
          onSent={scrollToComments}
        />
      }
    >
      <JobPost job={job} onCommentPress={startComment} />
      {job.role === "customer" && <AnswerPrompt job={job} />}
      <JobHistory jobId={jobId} />
      <View onLayout={handleCommentsLayout}>
        <CommentList job={job} />
      </View>
    </Screen>
  );
}
