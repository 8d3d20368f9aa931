import { ErrorText } from "@core/components/form/Field";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { translateError } from "@core/lib/toast";
import { colors, radius, sizes, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useMediaPicker } from "../useMediaPicker";
import { MaskEditor } from "./MaskEditor";
import { PhotoListTile } from "./PhotoListTile";

/** The card in which the photos of `uploads` are added, reordered, masked and removed. */
export function PhotoListField({ uploads, maxCount, hasCover = false }) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const { showPhotoMenu } = useMediaPicker();
  const [isSelectingPhoto, setIsSelectingPhoto] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const { items } = uploads;
  const failedItem = items.find(({ error }) => error);

  function getItemLabel(index) {
    return t("photos.position", { position: index + 1, total: items.length });
  }

  function addPhotos() {
    showPhotoMenu({ title: t("media.addPhoto"), maxCount: maxCount - items.length, onFile: uploads.addFile });
  }

  function openMaskEditor(item) {
    Keyboard.dismiss();
    setIsSelectingPhoto(false);
    setEditedItem(item);
  }

  function applyMasks(masks) {
    uploads.maskItem(editedItem, masks);
    setEditedItem(null);
  }

  function showItemMenu(item, index) {
    function buildMoveAction(labelKey, icon, nextIndex) {
      return { label: t(labelKey), icon, onPress: () => uploads.moveItem(item, nextIndex) };
    }
    showMenu({
      title: getItemLabel(index),
      actions: [
        { label: t("photos.mask.title"), icon: "eye-off-outline", onPress: () => openMaskEditor(item) },
        index > 0 && buildMoveAction("photos.moveFirst", "star-outline", 0),
        index > 1 && buildMoveAction("photos.moveEarlier", "arrow-back", index - 1),
        index < items.length - 1 && buildMoveAction("photos.moveLater", "arrow-forward", index + 1),
        {
          label: t("media.removePhoto"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => uploads.removeItem(item),
        },
      ],
    });
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text
          variant="caption"
          color={isSelectingPhoto ? colors.textPrimary : colors.textSecondary}
          aria-live="polite"
          style={styles.title}
        >
          {isSelectingPhoto ? t("photos.mask.selectPhoto") : t("photos.title", { total: items.length, maxCount })}
        </Text>
        {items.length > 0 && (
          <Button
            isCompact
            variant="link"
            label={t(isSelectingPhoto ? "common.cancel" : "photos.mask.title")}
            onPress={() => (items.length === 1 ? openMaskEditor(items[0]) : setIsSelectingPhoto(!isSelectingPhoto))}
          />
        )}
      </Row>
      <View style={styles.grid}>
        {items.map((item, index) => (
          <View key={item.id} style={styles.cell}>
            <PhotoListTile
              item={item}
              label={getItemLabel(index)}
              isCover={hasCover && index === 0 && items.length > 1}
              onPress={() => (isSelectingPhoto ? openMaskEditor(item) : showItemMenu(item, index))}
              onRetry={uploads.retryItem}
              onRemove={uploads.removeItem}
            />
          </View>
        ))}
        {items.length < maxCount && (
          <View style={[styles.cell, styles.addCell]}>
            <Touchable label={t("media.addPhoto")} onPress={addPhotos} style={styles.addTile}>
              <Icon name="camera-outline" size={28} color={colors.accent} />
              <Text variant="label" color={colors.accent} align="center">
                {t("media.addPhoto")}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      {failedItem && <ErrorText>{translateError(failedItem.error)}</ErrorText>}
      {editedItem && <MaskEditor item={editedItem} onApply={applyMasks} onClose={() => setEditedItem(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: 0 },
  header: { minHeight: sizes.touchTarget, marginRight: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "50%", padding: spacing.xs },
  addCell: { flexGrow: 1 },
  addTile: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.mapLine,
    borderRadius: radius.field,
  },
});
