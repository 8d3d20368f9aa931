import { Button } from "@core/components/ui/Button";
import { IconButton } from "@core/components/ui/IconButton";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useAddVehicle } from "../hooks";

const MIN_LABELLED_WINDOW_WIDTH = 340;

/** The action of the Garage header. It drops its label where the title needs the width. */
export function AddVehicleButton() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const props = { icon: "add", label: t("vehicles.add"), onPress: useAddVehicle() };
  return width / fontScale < MIN_LABELLED_WINDOW_WIDTH ? (
    <IconButton color={colors.textOnAccent} style={styles.iconButton} {...props} />
  ) : (
    <Button isCompact {...props} />
  );
}

const styles = StyleSheet.create({
  iconButton: { backgroundColor: colors.accent },
});
