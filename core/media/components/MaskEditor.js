import { BottomBar } from "@core/components/layout/BottomBar";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { Button } from "@core/components/ui/Button";
import { IconButton } from "@core/components/ui/IconButton";
import { Text } from "@core/components/ui/Text";
import { MAX_MASK_COUNT } from "@pleins-phares/functions/domain/media";
import { colors, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { createMask } from "../masks";
import { MaskCanvas } from "./MaskCanvas";
import { MaskControls } from "./MaskControls";

/** The full-screen editor of the masks of a useUploads `item`, open for as long as it is mounted. */
export function MaskEditor({ item, onApply, onClose }) {
  const { t } = useTranslation();
  const [masks, setMasks] = useState(item.masks ?? [createMask(0)]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [areControlsVisible, setAreControlsVisible] = useState(false);

  function changeMask(changedIndex, transformMask, delta) {
    setMasks((currentMasks) =>
      currentMasks.map((mask, index) => (index === changedIndex ? transformMask(mask, delta) : mask)),
    );
  }

  function addMask() {
    setMasks([...masks, createMask(masks.length)]);
    setSelectedIndex(masks.length);
  }

  function removeMask() {
    setMasks(masks.filter((mask, index) => index !== selectedIndex));
    setSelectedIndex(0);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t("photos.mask.title")}
      backdropColor={colors.background}
      onRequestClose={onClose}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.flexible}>
        <Screen>
          <ScreenHeader
            title={t("photos.mask.title")}
            leading={<IconButton icon="close" label={t("common.cancel")} onPress={onClose} />}
            trailing={
              <IconButton
                icon="move"
                label={t("photos.mask.controls")}
                color={areControlsVisible ? colors.accent : colors.textPrimary}
                aria-expanded={areControlsVisible}
                onPress={() => setAreControlsVisible(!areControlsVisible)}
              />
            }
          />
          <View style={styles.content}>
            <MaskCanvas
              url={item.previewUrl}
              masks={masks}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
              onChange={changeMask}
            />
            {areControlsVisible ? (
              <MaskControls onChange={(transformMask, delta) => changeMask(selectedIndex, transformMask, delta)} />
            ) : (
              <Text variant="caption" color={colors.textSecondary} align="center">
                {t("photos.mask.hint")}
              </Text>
            )}
          </View>
          <BottomBar>
            <IconButton
              isFilled
              icon="add"
              label={t("photos.mask.add")}
              disabled={masks.length === MAX_MASK_COUNT}
              onPress={addMask}
            />
            <IconButton
              isFilled
              icon="trash-outline"
              iconSize={20}
              label={t("photos.mask.remove")}
              disabled={masks.length === 1}
              onPress={removeMask}
            />
            <Button label={t("common.apply")} onPress={() => onApply(masks)} style={styles.flexible} />
          </BottomBar>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
