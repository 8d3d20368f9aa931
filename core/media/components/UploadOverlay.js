import { Button } from "@core/components/ui/Button";
import { ProgressBar } from "@core/components/ui/ProgressBar";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** Covers the preview of a useUploads `item` with its progress, or with a retry button after a failure. */
export function UploadOverlay({ item, onRetry }) {
  const { t } = useTranslation();
  if (!item || item.url) {
    return null;
  }
  return (
    <View style={styles.overlay}>
      {item.error ? (
        <Button isCompact variant="danger" icon="refresh" label={t("common.retry")} onPress={() => onRetry(item)} />
      ) : (
        <ProgressBar progress={item.progress} label={t("media.uploading")} style={styles.progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.backdrop,
    pointerEvents: "box-none",
  },
  progress: { width: "60%", pointerEvents: "none" },
});
