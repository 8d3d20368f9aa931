import { ErrorText } from "@core/components/form/Field";
import { Button } from "@core/components/ui/Button";
import { translateError } from "@core/lib/toast";
import { UploadOverlay } from "@core/media/components/UploadOverlay";
import { useMediaPicker } from "@core/media/useMediaPicker";
import { colors, radius, spacing } from "@themes";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GatheringCover } from "../GatheringCover";

export function CoverField({ control, gatheringId, uploads }) {
  const { t } = useTranslation();
  const { showPhotoMenu } = useMediaPicker();
  const type = useWatch({ control, name: "type" });
  const [cover] = uploads.items;

  function openMenu() {
    showPhotoMenu({
      title: t("gatherings.form.cover"),
      onFile: uploads.setFile,
      onRemove: cover && (() => uploads.removeItem(cover)),
    });
  }

  return (
    <>
      <View style={styles.frame}>
        <GatheringCover
          gathering={{ id: gatheringId, type, cover_url: cover?.previewUrl }}
          rendition="medium"
          style={styles.cover}
        />
        <UploadOverlay item={cover} onRetry={uploads.retryItem} />
        <Button
          isCompact
          variant="secondary"
          icon="camera"
          label={t(cover ? "media.changePhoto" : "media.addPhoto")}
          onPress={openMenu}
          style={styles.button}
        />
      </View>
      {cover?.error && <ErrorText>{translateError(cover.error)}</ErrorText>}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: "hidden" },
  cover: { height: 156 },
  button: {
    position: "absolute",
    right: spacing.sm,
    top: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceTranslucent,
  },
});
