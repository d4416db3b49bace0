import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CommentRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { radii, sizes, spacing } from "@/shared/theme";
import { AppIcon, AppText, Touchable } from "@/shared/ui";

import { CommentBubble } from "./CommentBubble";

interface SentCommentProps {
  comment: CommentRead;
  ownerId: string;
  onDelete: (comment: CommentRead) => void;
}

export function SentComment({ comment, ownerId, onDelete }: SentCommentProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const isOwnComment = comment.author.id === useCurrentUser().id;

  return (
    <CommentBubble
      author={comment.author}
      isAuthorOwner={comment.author.id === ownerId}
      body={comment.body}
      status={
        <>
          <AppText variant="caption">{formatTimeAgo(comment.createdAt)}</AppText>
          {isOwnComment && (
            <Touchable
              aria-label={t("comments.deleteComment")}
              onPress={() => onDelete(comment)}
              style={styles.deleteButton}
            >
              <AppIcon name="delete-outline" size={18} />
            </Touchable>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.gap,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.box,
  },
});
