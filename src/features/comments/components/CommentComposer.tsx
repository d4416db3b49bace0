import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { JobRead } from "@/shared/api/schema.generated";
import { enqueueComment } from "@/shared/offline/queueActions";
import { sizes, spacing } from "@/shared/theme";
import { AppText, AppTextInput, FooterBar, IconButton, SplitRow } from "@/shared/ui";
import { countCodePoints } from "@/shared/utils/text";

import { setCommentDraft, useCommentDraft } from "../commentDrafts";

interface CommentComposerProps {
  job: JobRead;
  /** An `IconButton` before the input. */
  leading?: ReactNode;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
  /** Called once the comment is queued, before it is rendered. */
  onSent?: () => void;
}

const MAX_COMMENT_LENGTH = MAX_LENGTHS.CommentCreate.body;
const COUNTER_THRESHOLD_LENGTH = MAX_COMMENT_LENGTH * 0.8;

export function CommentComposer({
  job,
  leading,
  autoFocus,
  inputRef,
  onSent,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const draft = useCommentDraft(job.id);
  const length = countCodePoints(draft);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  const canSend = length > 0 && !isTooLong;

  function sendComment(): void {
    enqueueComment(job, draft.trim());
    setCommentDraft(job.id, "");
    onSent?.();
  }

  return (
    <FooterBar>
      {length >= COUNTER_THRESHOLD_LENGTH && (
        <SplitRow
          end={
            <AppText variant="caption">
              {t("ui.characterCount", { length, maxLength: MAX_COMMENT_LENGTH })}
            </AppText>
          }
        >
          {isTooLong && (
            <AppText role="alert" variant="captionStrong" color="error">
              {t("validation.tooLong", { maxLength: MAX_COMMENT_LENGTH })}
            </AppText>
          )}
        </SplitRow>
      )}
      <View style={styles.row}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <AppTextInput
          ref={inputRef}
          multiline
          autoFocus={autoFocus}
          label={t("comments.placeholder")}
          placeholder={t("comments.placeholder")}
          value={draft}
          invalid={isTooLong}
          onChangeText={(text) => setCommentDraft(job.id, text)}
          boxStyle={styles.inputBox}
          style={styles.input}
        />
        <IconButton
          icon="send"
          tone={canSend ? "solid" : "neutral"}
          label={t("comments.send")}
          disabled={!canSend}
          onPress={sendComment}
        />
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.gap },
  leading: { marginHorizontal: -spacing.small },
  inputBox: { flex: 1, minHeight: sizes.touchTarget },
  input: { maxHeight: 126, paddingVertical: 10.5 },
});
