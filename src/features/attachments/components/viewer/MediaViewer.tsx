import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { colors } from "@/shared/theme";
import { ModalLayer } from "@/shared/ui";

import { DeleteAttachmentDialog } from "../DeleteAttachmentDialog";
import { ReportDialog } from "../ReportDialog";
import { MediaPager } from "./MediaPager";
import { THUMBNAIL_STRIP_HEIGHT, ThumbnailStrip } from "./ThumbnailStrip";
import { VIEWER_HEADER_HEIGHT, ViewerHeader } from "./ViewerHeader";
import { getMediaKind } from "../../mediaRules";

interface MediaViewerProps {
  job: JobRead;
  initialIndex: number;
  onClose: () => void;
}

export function MediaViewer({ job, initialIndex, onClose }: MediaViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<FlatList<AttachmentRead>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [attachmentToDelete, setAttachmentToDelete] = useState<AttachmentRead | null>(null);
  const [attachmentToReport, setAttachmentToReport] = useState<AttachmentRead | null>(null);

  const { attachments } = job;
  // A deletion can shorten the list while the viewer is open.
  const currentIndex = Math.min(pageIndex, attachments.length - 1);
  const attachment = attachments[currentIndex];
  if (!attachment) return null;

  const isOwnAttachment = attachment.uploaderId === user.id;
  const safeHeight = height - insets.top - insets.bottom;
  const pageSize = { width, height: safeHeight - VIEWER_HEADER_HEIGHT - THUMBNAIL_STRIP_HEIGHT };

  function showPage(index: number): void {
    setPageIndex(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <ModalLayer visible onDismiss={onClose} style={styles.layer}>
        <View
          role="dialog"
          aria-modal
          aria-label={t("attachments.fieldLabel")}
          style={[styles.viewer, { width, height, paddingTop: insets.top }]}
        >
          <StatusBar style="light" />
          <ViewerHeader
            title={t("attachments.counter", {
              position: currentIndex + 1,
              total: attachments.length,
            })}
            attachment={attachment}
            canDelete={job.role === "provider" || isOwnAttachment}
            canReport={!isOwnAttachment}
            onReport={() => setAttachmentToReport(attachment)}
            onDelete={() => setAttachmentToDelete(attachment)}
            onClose={onClose}
          />
          <MediaPager
            ref={pagerRef}
            attachments={attachments}
            initialIndex={initialIndex}
            currentIndex={currentIndex}
            pageSize={pageSize}
            onIndexChange={setPageIndex}
          />
          {attachments.length > 1 && (
            <ThumbnailStrip
              attachments={attachments}
              selectedIndex={currentIndex}
              width={width}
              onSelect={showPage}
            />
          )}
        </View>
      </ModalLayer>
      {attachmentToDelete && (
        <DeleteAttachmentDialog
          attachment={attachmentToDelete}
          onClose={() => setAttachmentToDelete(null)}
        />
      )}
      {attachmentToReport && (
        <ReportDialog
          kind={getMediaKind(attachmentToReport)}
          content={attachmentToReport}
          onClose={() => setAttachmentToReport(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { marginTop: 0, marginBottom: 0 },
  viewer: { backgroundColor: colors.inverseSurface },
});
