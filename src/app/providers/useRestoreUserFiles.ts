import { useEffect, useState } from "react";

import { useServices } from "@/shared/services/useServices";

/** Returns true once the picked files of earlier runs are available. */
export function useRestoreUserFiles(): boolean {
  const { userFileStore, crashReporter } = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void userFileStore
      .restoreFiles()
      .catch(crashReporter.reportError)
      .then(() => setIsRestored(true));
  }, [userFileStore, crashReporter]);

  return isRestored;
}
