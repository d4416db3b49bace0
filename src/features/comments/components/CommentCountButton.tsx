import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { isPendingItem } from "@/shared/offline/queueItems";
import { useJobQueueItems } from "@/shared/offline/queueSelectors";
import { AppIcon } from "@/shared/ui";

import { CounterButton } from "./CounterButton";

interface CommentCountButtonProps {
  job: JobRead;
  onPress: () => void;
}

export function CommentCountButton({ job, onPress }: CommentCountButtonProps): ReactElement {
  const { t } = useTranslation();
  const pendingCount = useJobQueueItems(job.id, "comment").filter(isPendingItem).length;
  const count = job.commentCount + pendingCount;

  return (
    <CounterButton
      label={t("comments.commentCount", { count })}
      icon={<AppIcon name="chat-bubble-outline" size={21} />}
      count={count}
      onPress={onPress}
    />
  );
}
