import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { isPendingItem } from "@/shared/offline/queueItems";
import { spacing } from "@/shared/theme";

import { useJobUploads } from "../useJobUploads";
import { PendingUploadsNotice } from "./PendingUploadsNotice";
import { RefusedUploadsNotice } from "./RefusedUploadsNotice";
import { UploadTile } from "./UploadTile";

interface JobUploadsProps {
  job: JobRead;
}

/** This phone's pending and refused uploads to `job`. Renders nothing when there are none. */
export function JobUploads({ job }: JobUploadsProps): ReactElement | null {
  const uploads = useJobUploads(job);
  if (uploads.length === 0) return null;

  const pendingUploads = uploads.filter(isPendingItem);
  const refusedUploads = uploads.filter((upload) => !isPendingItem(upload));

  return (
    <View style={styles.uploads}>
      <View style={styles.tiles}>
        {uploads.map((upload, index) => (
          <UploadTile key={upload.id} upload={upload} position={index + 1} />
        ))}
      </View>
      {pendingUploads.length > 0 && <PendingUploadsNotice uploads={pendingUploads} />}
      {refusedUploads.length > 0 && <RefusedUploadsNotice uploads={refusedUploads} />}
    </View>
  );
}

const styles = StyleSheet.create({
  uploads: { gap: spacing.small },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
});
