import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { MediaSource, PickedMedia } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";

import { type CheckedSelection, checkSelection } from "./mediaRules";

/** A video that was recorded in the app and cannot be attached. It exists nowhere else. */
interface RefusedRecording {
  file: PickedMedia;
  reason: string;
}

/** Render `MediaPickerDialogs` with it. */
export interface MediaPickerControls {
  pickMedia: (source: MediaSource, maxCount: number) => Promise<CheckedSelection>;
  /** True while the picker is open or its files are being converted. */
  isPicking: boolean;
  /** The source whose permission was denied. */
  deniedSource: MediaSource | null;
  refusedRecording: RefusedRecording | null;
  closeDialog: () => void;
}

const EMPTY_SELECTION: CheckedSelection = { acceptedFiles: [], refusalMessage: null };

export function useMediaPicker(): MediaPickerControls {
  const { t } = useTranslation();
  const { mediaPicker, crashReporter } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<MediaSource | null>(null);
  const [refusedRecording, setRefusedRecording] = useState<RefusedRecording | null>(null);

  async function pickMedia(source: MediaSource, maxCount: number): Promise<CheckedSelection> {
    setIsPicking(true);
    try {
      const isGranted = await mediaPicker.requestPermission(source);
      if (!isGranted) {
        setDeniedSource(source);
        return EMPTY_SELECTION;
      }
      const result = await mediaPicker.pickMedia(source, maxCount);
      const selection = checkSelection(result, maxCount, t);
      const [file] = result.files;
      if (source === "videoCamera" && file && selection.refusalMessage) {
        setRefusedRecording({ file, reason: selection.refusalMessage });
        return EMPTY_SELECTION;
      }
      return selection;
    } catch (error) {
      crashReporter.reportError(error);
      const reason = source === "library" ? "libraryFailed" : "cameraFailed";
      return { acceptedFiles: [], refusalMessage: t(`attachments.refusals.${reason}`) };
    } finally {
      setIsPicking(false);
    }
  }

  function closeDialog(): void {
    setDeniedSource(null);
    setRefusedRecording(null);
  }

  return { pickMedia, isPicking, deniedSource, refusedRecording, closeDialog };
}
