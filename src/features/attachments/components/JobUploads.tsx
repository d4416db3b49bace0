import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { InlineNotice } from "@/shared/ui";

import { useJobUploads } from "../uploadStore";
import { UploadFailureNotice } from "./UploadFailureNotice";
import { UploadTile } from "./UploadTile";

interface JobUploadsProps {
  job: JobRead;
}

/** This phone's running and failed uploads to `job`. Renders nothing when there are none. */
export function JobUploads({ job }: JobUploadsProps): ReactElement | null {
  const { t } = useTranslation();
  const uploads = useJobUploads(job);
  if (uploads.length === 0) return null;

  const failedUploads = uploads.filter(({ error }) => error !== null);
  const runningCount = uploads.length - failedUploads.length;

  return (
    <View style={styles.uploads}>
      <View style={styles.tiles}>
        {uploads.map((upload, index) => (
          <UploadTile key={upload.id} upload={upload} position={index + 1} />
        ))}
      </View>
      {runningCount > 0 && (
        <InlineNotice
          icon="cloud-upload"
          message={t("attachments.uploads.running", { count: runningCount })}
        />
      )}
      {failedUploads.length > 0 && <UploadFailureNotice failedUploads={failedUploads} />}
    </View>
  );
}

const styles = StyleSheet.create({
  uploads: { gap: spacing.small },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
});
