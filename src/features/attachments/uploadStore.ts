import { useUnsentItems } from "@/shared/offline/queueSelectors";

export function useUploadCount(): number {
  return useUnsentItems().filter(({ kind }) => kind === "upload").length;
}
