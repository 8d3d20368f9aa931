import { TextField } from "@core/components/form/TextField";
import { Button } from "@core/components/ui/Button";
import { Row } from "@core/components/ui/Row";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { Sheet } from "@core/components/ui/Sheet";
import { Touchable } from "@core/components/ui/Touchable";
import { MAX_OVERLAY_LENGTH, OVERLAY_STYLES } from "@pleins-phares/functions/domain/stories";
import { colors, radius, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { OVERLAY_POSITIONS } from "../../appearance";
import { OverlayLabel } from "../OverlayLabel";

const POSITION_NAMES = Object.keys(OVERLAY_POSITIONS);

/** Edits the text, style and position of the `overlay` of `form`. It stays open while the text is invalid. */
export function OverlaySheet({ form, overlay, onMove, onClose }) {
  const { t } = useTranslation();

  async function closeIfValid() {
    if (await form.trigger("overlay.text")) {
      onClose();
    }
  }

  return (
    <Sheet title={t("stories.overlay.title")} onClose={closeIfValid}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          autoFocus
          control={form.control}
          name="overlay.text"
          label={t("stories.overlay.text")}
          hint={t("stories.overlay.dragHint")}
          placeholder={t("stories.overlay.placeholder")}
          maxLength={MAX_OVERLAY_LENGTH}
          enterKeyHint="done"
          onSubmitEditing={closeIfValid}
        />
        <Row role="radiogroup">
          {OVERLAY_STYLES.map((style) => (
            <Touchable
              key={style}
              role="radio"
              label={t(`stories.overlay.styles.${style}`)}
              aria-checked={style === overlay.style}
              onPress={() => form.setValue("overlay.style", style)}
              style={[styles.swatch, style === overlay.style && styles.selectedSwatch]}
            >
              <OverlayLabel text="Aa" overlayStyle={style} fontSize={20} />
            </Touchable>
          ))}
        </Row>
        <SegmentedControl
          options={POSITION_NAMES.map((value) => ({ value, label: t(`stories.overlay.positions.${value}`) }))}
          value={POSITION_NAMES.find((name) => OVERLAY_POSITIONS[name].y === overlay.y)}
          onChange={(name) => onMove(OVERLAY_POSITIONS[name])}
          style={styles.positions}
        />
        <Button label={t("common.confirm")} onPress={closeIfValid} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.button,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedSwatch: { borderColor: colors.accent },
  positions: { backgroundColor: colors.background },
});
