import { Photo } from "@core/components/ui/Photo";
import { Touchable } from "@core/components/ui/Touchable";
import { UploadOverlay } from "@core/media/components/UploadOverlay";
import { getRenditionUrl } from "@pleins-phares/functions/domain/media";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { radius } from "@themes";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

// The picker reports 0 for dimensions that it could not read.
function computeAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Returns the URI of the file that expo-image has stored under `cacheKey`, if any. */
function useCachedImageUri(cacheKey, isEnabled) {
  return useQuery({
    queryKey: ["imageCache", cacheKey],
    async queryFn() {
      const path = await Image.getCachePathAsync(cacheKey);
      return path ? `file://${path}` : null;
    },
    enabled: isEnabled,
    networkMode: "always",
    gcTime: 0,
    meta: { isEphemeral: true },
  }).data;
}

/** Until `previewUrl` and `url` are signed, shows the copy in the image cache or else the photo's thumbhash. */
export function PhotoMessage({ message, url, previewUrl, onLongPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Unlike a signed URL, the storage key is known offline. A message in the outbox has none yet.
  const cacheKey = message.media_url && getRenditionUrl(message.media_url, "medium");
  const cachedUri = useCachedImageUri(cacheKey, Boolean(cacheKey) && !url);
  const previewUri = previewUrl ?? cachedUri;
  return (
    <Touchable
      label={t("messages.openPhoto")}
      disabled={!previewUri}
      onPress={() => navigation.navigate("PhotoViewer", { urls: [url ?? cachedUri], index: 0 })}
      onLongPress={onLongPress}
      style={[styles.frame, { aspectRatio: computeAspectRatio(message) }]}
    >
      <Photo
        testID="message-photo"
        url={message.media_url}
        source={previewUri && { uri: previewUri, cacheKey }}
        recyclingKey={message.id}
        style={StyleSheet.absoluteFill}
      />
      {message.status === "sending" && <UploadOverlay item={{ progress: message.progress }} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { width: "70%", borderRadius: radius.card, overflow: "hidden" },
});
