import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/shared/services/useServices";
import { showToast } from "@/shared/ui";

import { downloadFile, type FileCall } from "./downloadFile";

interface CsvExport {
  fetchFile: () => FileCall;
  fileName: string;
  /** The toast that replaces the share sheet when the file has only its header row. */
  emptyMessage: string;
}

const LINE_FEED = 0x0a;

function hasDataRow(content: Uint8Array): boolean {
  const headerEndIndex = content.indexOf(LINE_FEED);
  return headerEndIndex < content.length - 1;
}

/** Downloads a CSV file and opens the share sheet with it. */
export function useShareCsvMutation(): UseMutationResult<void, Error, CsvExport> {
  const { fileSharer } = useServices();

  async function shareCsv({ fetchFile, fileName, emptyMessage }: CsvExport): Promise<void> {
    const content = await downloadFile(fetchFile());
    if (hasDataRow(content)) {
      await fileSharer.shareFile({ fileName, mimeType: "text/csv", content });
    } else {
      showToast({ message: emptyMessage });
    }
  }

  return useMutation({ mutationFn: shareCsv, meta: { skipInvalidation: true } });
}
