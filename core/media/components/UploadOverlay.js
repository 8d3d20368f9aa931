import { Button } from "@core/components/ui/Button";
import { ProgressBar } from "@core/components/ui/ProgressBar";
import { getErrorReason, isTransientError } from "@core/lib/errors";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function isRetryable(error) {
  return isTransientError(error) || getErrorReason(error) === "upload_failed";
}

/**
 * Covers the preview of a useUploads `item` with its progress, or with a retry button after a failure.
 * With `onRemove`, the button removes a file that was refused instead.
 */
export function UploadOverlay({ item, onRetry, onRemove }) {
  const { t } = useTranslation();
  if (!item || item.url) {
    return null;
  }
  const buttonProps =
    item.error && onRemove && !isRetryable(item.error)
      ? { icon: "trash-outline", label: t("photos.remove"), onPress: () => onRemove(item) }
      : { icon: "refresh", label: t("common.retry"), onPress: () => onRetry(item) };
  return (
    <View style={styles.overlay}>
      {item.error ? (
        <Button isCompact variant="danger" {...buttonProps} />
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
