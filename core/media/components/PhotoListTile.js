import { Badge } from "@core/components/ui/Badge";
import { Photo } from "@core/components/ui/Photo";
import { Touchable } from "@core/components/ui/Touchable";
import { radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UploadOverlay } from "./UploadOverlay";

/** The preview of a useUploads `item`. Once a masked photo is stored, it shows the server's pixels. */
export function PhotoListTile({ item, label, isCover, onPress, onRetry, onRemove }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <Touchable label={label} onPress={onPress} style={styles.flexible}>
        <Photo url={item.masks && item.url ? item.url : item.previewUrl} style={styles.flexible} />
      </Touchable>
      {isCover && <Badge label={t("photos.cover")} style={styles.badge} />}
      <UploadOverlay item={item} onRetry={onRetry} onRemove={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: "100%", aspectRatio: 4 / 3, borderRadius: radius.field, overflow: "hidden" },
  flexible: { flex: 1 },
  badge: { position: "absolute", top: spacing.xs + 2, left: spacing.xs + 2, pointerEvents: "none" },
});
