import { Photo } from "@core/components/ui/Photo";
import { Touchable } from "@core/components/ui/Touchable";
import { UploadOverlay } from "@core/media/components/UploadOverlay";
import { useNavigation } from "@react-navigation/native";
import { radius } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

// The picker reports 0 for dimensions that it could not read.
function computeAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Shows the photo's thumbhash until `previewUrl` and `url` are known. */
export function PhotoMessage({ message, url, previewUrl, onLongPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t("messages.openPhoto")}
      disabled={!url}
      onPress={() => navigation.navigate("PhotoViewer", { urls: [url], index: 0 })}
      onLongPress={onLongPress}
      style={[styles.frame, { aspectRatio: computeAspectRatio(message) }]}
    >
      <Photo
        url={message.media_url}
        // The signature changes with every request, so the cache key leaves it out.
        source={previewUrl && { uri: previewUrl, cacheKey: previewUrl.split("?")[0] }}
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
