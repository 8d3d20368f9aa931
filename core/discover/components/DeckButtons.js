import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { useNavigation } from "@react-navigation/native";
import { colors, sizes } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsCompactDeck } from "../useIsCompactDeck";

const SWIPE_BUTTON_SIZE = 62;

/** The button equivalents of the gestures. `vehicle` is the top card's, or undefined when there is none. */
export function DeckButtons({ vehicle, canUndo, onSwipe, onUndo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = useIsCompactDeck() ? sizes.field : SWIPE_BUTTON_SIZE;
  const sizeStyle = { width: size, height: size };
  return (
    <Row gap={22} style={styles.row}>
      <IconButton
        icon="arrow-undo"
        label={t("discover.undo")}
        color={colors.textSecondary}
        disabled={!canUndo}
        onPress={onUndo}
        style={styles.secondary}
      />
      <IconButton
        icon="close"
        iconSize={size / 2}
        label={t("discover.pass")}
        disabled={!vehicle}
        onPress={() => onSwipe(vehicle, false)}
        style={[sizeStyle, styles.pass]}
      />
      <IconButton
        icon="heart"
        iconSize={size / 2}
        label={t("discover.like")}
        color={colors.textOnAccent}
        disabled={!vehicle}
        onPress={() => onSwipe(vehicle, true)}
        style={[sizeStyle, styles.like]}
      />
      <IconButton
        icon="mdi:garage-variant"
        label={t("discover.openGarage")}
        color={colors.textSecondary}
        disabled={!vehicle}
        onPress={() => navigation.navigate("Profile", { userId: vehicle.owner_id })}
        style={styles.secondary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  secondary: { backgroundColor: colors.surface },
  pass: { backgroundColor: colors.surfaceRaised },
  like: { backgroundColor: colors.accent },
});
