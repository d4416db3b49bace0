import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { AttachButton } from "@/features/attachments/components/AttachButton";
import { CommentComposer } from "@/features/comments/components/CommentComposer";
import type { JobRead } from "@/shared/api/schema.generated";
import { Screen } from "@/shared/ui";

import { JobHeader } from "./JobHeader";
import { JobPost } from "./JobPost";
import type { TimelineItem } from "../../timeline/buildTimeline";
import { useTimelineScroll } from "../../timeline/useTimelineScroll";
import { AnswerPrompt } from "../answer/AnswerPrompt";
import { JobTimeline } from "../timeline/JobTimeline";

interface JobDetailProps {
  job: JobRead;
  lastUpdatedAt: number;
  focusComposer?: boolean;
  opensAtEnd?: boolean;
}

/** The scroll offset at which the title in the post has left the screen. */
const TITLE_SCROLL_OFFSET = 100;

export function JobDetail({
  job,
  lastUpdatedAt,
  focusComposer = false,
  opensAtEnd = false,
}: JobDetailProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const composerRef = useRef<TextInput>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const { scrollToEnd, handleContentSizeChange } = useTimelineScroll(
    listRef,
    composerRef,
    focusComposer || opensAtEnd,
  );

  function startComment(): void {
    composerRef.current?.focus();
    scrollToEnd();
  }

  return (
    <Screen
      body="plain"
      lastUpdatedAt={lastUpdatedAt}
      header={<JobHeader job={job} showsJobTitle={isTitleHidden} />}
      footer={
        <CommentComposer
          job={job}
          inputRef={composerRef}
          autoFocus={focusComposer}
          leading={<AttachButton job={job} onUploadsStarted={scrollToEnd} />}
          onSent={scrollToEnd}
        />
      }
    >
      <JobTimeline
        job={job}
        listRef={listRef}
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        onContentSizeChange={handleContentSizeChange}
      >
        <JobPost job={job} onCommentPress={startComment} />
        {job.canApprove && <AnswerPrompt job={job} />}
      </JobTimeline>
    </Screen>
  );
}
