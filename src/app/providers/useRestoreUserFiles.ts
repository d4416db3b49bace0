import { useEffect, useState } from "react";

import { listDraftFiles } from "@/features/jobs/drafts/jobDraftStore";
import { listQueuedFiles } from "@/shared/offline/queueSelectors";
import type { UserFileStore } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";

/** Such files were refused at picking, or belonged to a discarded draft or upload. */
function deleteUnreferencedFiles(userFileStore: UserFileStore): void {
  const referencedFiles = [...listDraftFiles(), ...listQueuedFiles()];
  const referencedNames = new Set(referencedFiles.map(({ fileName }) => fileName));
  for (const fileName of userFileStore.listFileNames()) {
    if (!referencedNames.has(fileName)) userFileStore.deleteFile(fileName);
  }
}

/** Returns true once the files of the stored drafts and uploads are available. */
export function useRestoreUserFiles(): boolean {
  const { userFileStore, crashReporter } = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void userFileStore
      .restoreFiles()
      .then(() => deleteUnreferencedFiles(userFileStore))
      .catch(crashReporter.reportError)
      .then(() => setIsRestored(true));
  }, [userFileStore, crashReporter]);

  return isRestored;
}
