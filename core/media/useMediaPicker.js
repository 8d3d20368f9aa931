import { useActionMenu } from "@core/components/ui/useActionMenu";
import { AppError } from "@core/lib/errors";
import { useServices } from "@core/lib/services";
import { showErrorToast } from "@core/lib/toast";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { useTranslation } from "react-i18next";

function convertAsset({ uri, type, mimeType, width, height, duration }) {
  return {
    uri,
    mimeType: mimeType ?? (type === "video" ? "video/mp4" : "image/jpeg"),
    width,
    height,
    durationMs: duration,
  };
}

export function useMediaPicker() {
  const { t } = useTranslation();
  const services = useServices();
  const { showMenu, explainPermission } = useActionMenu();

  /** Resolves to the files picked from "camera" or "photos": none when cancelled, denied or failed. */
  async function pickFiles(source, { maxCount = 1, ...pickerOptions } = {}) {
    if (!(await services.files.requestAccess(source))) {
      explainPermission(source);
      return [];
    }
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    try {
      // Cropping or a quality under 1 would flatten an animated GIF.
      const { assets } = await launchPicker({
        mediaTypes: ["images"],
        allowsEditing: false,
        quality: 1,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        // Without it, iOS fails on a video that is stored only in iCloud.
        shouldDownloadFromNetwork: true,
        ...pickerOptions,
      });
      return (assets ?? []).slice(0, maxCount).map(convertAsset);
    } catch (error) {
      showErrorToast(new AppError("picker_failed", `picker source ${source} failed`, { cause: error }));
      return [];
    }
  }

  /** Offers the camera and the photo library, then calls `onFile` for each picked file. `onRemove` adds a third choice. */
  function showPhotoMenu({ title, maxCount, onFile, onRemove }) {
    async function pickFromSource(source) {
      const files = await pickFiles(source, { maxCount });
      files.forEach((file) => onFile(file));
    }
    showMenu({
      title,
      actions: [
        { label: t("media.chooseFromLibrary"), icon: "images-outline", onPress: () => pickFromSource("photos") },
        { label: t("media.takePhoto"), icon: "camera-outline", onPress: () => pickFromSource("camera") },
        onRemove && { label: t("media.removePhoto"), icon: "trash-outline", isDestructive: true, onPress: onRemove },
      ],
    });
  }

  return { pickFiles, showPhotoMenu };
}
