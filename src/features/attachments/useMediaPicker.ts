import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { MediaSource } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";

import { type CheckedSelection, checkSelection } from "./mediaRules";

interface MediaPickerControls {
  pickMedia: (source: MediaSource, maxCount: number) => Promise<CheckedSelection>;
  /** True while the picker is open or its files are being converted. */
  isPicking: boolean;
  /** The source whose permission was denied, until `dismissDenial` is called. */
  deniedSource: MediaSource | null;
  dismissDenial: () => void;
}

export function useMediaPicker(): MediaPickerControls {
  const { t } = useTranslation();
  const { mediaPicker, crashReporter } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<MediaSource | null>(null);

  async function pickMedia(source: MediaSource, maxCount: number): Promise<CheckedSelection> {
    setIsPicking(true);
    try {
      const isGranted = await mediaPicker.requestPermission(source);
      if (!isGranted) {
        setDeniedSource(source);
        return { acceptedFiles: [], refusalMessage: null };
      }
      return checkSelection(await mediaPicker.pickMedia(source, maxCount), maxCount, t);
    } catch (error) {
      crashReporter.reportError(error);
      const reason = source === "library" ? "unreadable" : "cameraFailed";
      return { acceptedFiles: [], refusalMessage: t(`attachments.refusals.${reason}`) };
    } finally {
      setIsPicking(false);
    }
  }

  return { pickMedia, isPicking, deniedSource, dismissDenial: () => setDeniedSource(null) };
}
