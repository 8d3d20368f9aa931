import { AppError } from "@core/lib/errors";
import { useServices } from "@core/lib/services";
import { useAction } from "@core/lib/useWrite";
import { useMediaPicker } from "@core/media/useMediaPicker";
import { exceedsDuration, findSizeViolation, MAX_VIDEO_DURATION_MS } from "@pleins-phares/functions/domain/media";
import { VideoExportPreset } from "expo-image-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";

// Only iOS transcodes a video of the library.
const LIBRARY_OPTIONS = { mediaTypes: ["images", "videos"], videoExportPreset: VideoExportPreset.H264_1280x720 };

// A recording exists nowhere else, so it must stay under the size limit. The picker does not transcode it, and a camera
// records at up to about 20 Mbit/s.
const MAX_RECORDING_DURATION_SECONDS = 20;
const RECORDING_OPTIONS = { mediaTypes: ["videos"], videoMaxDuration: MAX_RECORDING_DURATION_SECONDS };

// Android's camera opens for either photos or videos, so they are separate choices.
const PICKERS = [
  { labelKey: "media.chooseFromLibrary", icon: "images-outline", source: "photos", options: LIBRARY_OPTIONS },
  { labelKey: "media.takePhoto", icon: "camera-outline", source: "camera" },
  { labelKey: "stories.editor.recordVideo", icon: "videocam-outline", source: "camera", options: RECORDING_OPTIONS },
];

async function prepareVideo({ files, video }, file) {
  const { durationMs, poster } = await video.inspectVideo(file).catch((error) => {
    throw new AppError("media_corrupt", `uri ${file.uri} could not be decoded as a video`, { cause: error });
  });
  const byteCount = await files.getByteCount(file);
  const reason = exceedsDuration(durationMs, MAX_VIDEO_DURATION_MS)
    ? "video_too_long"
    : findSizeViolation({ contentType: file.mimeType, byteCount });
  if (reason) {
    throw new AppError(reason, `video of durationMs ${durationMs} and byteCount ${byteCount} exceeds a limit`);
  }
  return { file: { ...file, durationMs }, poster };
}

/**
 * Holds the picked `media`, `{ file, poster }`, where `poster` is null for a photo. `pickActions` are the menu actions
 * that replace it. A video over a limit is refused as soon as it is picked.
 */
export function useStoryPicker() {
  const { t } = useTranslation();
  const services = useServices();
  const { pickFiles } = useMediaPicker();
  const [media, setMedia] = useState(null);
  const { runAction: pickMedia, isPending: isPicking } = useAction(async ({ source, options }) => {
    const [file] = await pickFiles(source, options);
    if (file) {
      setMedia(file.mimeType.startsWith("video/") ? await prepareVideo(services, file) : { file, poster: null });
    }
  });
  const pickActions = PICKERS.map(({ labelKey, icon, ...picker }) => ({
    label: t(labelKey, { maxSeconds: MAX_RECORDING_DURATION_SECONDS }),
    icon,
    onPress: () => pickMedia(picker),
  }));
  return { media, isPicking, pickActions };
}
