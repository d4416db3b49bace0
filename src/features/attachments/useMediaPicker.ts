import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { MediaSource } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";

import { type CheckedSelection, checkSelection } from "./mediaRules";

interface MediaPickerControls {
  pickMedia: (source: MediaSource, maxCount: number) => Promise<CheckedSelection>;
  /** The source whose picker is open or whose files are being converted. */
  activeSource: MediaSource | null;
  /** The source whose permission was denied, until `dismissDenial` is called. */
  deniedSource: MediaSource | null;
  dismissDenial: () => void;
}

export function useMediaPicker(): MediaPickerControls {
  const { t } = useTranslation();
  const { mediaPicker, crashReporter } = useServices();
  const [activeSource, setActiveSource] = useState<MediaSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<MediaSource | null>(null);

  async function pickMedia(source: MediaSource, maxCount: number): Promise<CheckedSelection> {
    setActiveSource(source);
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
      setActiveSource(null);
    }
  }

  return { pickMedia, activeSource, deniedSource, dismissDenial: () => setDeniedSource(null) };
}
