import { Button } from "@core/components/ui/Button";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AttendanceButton } from "./AttendanceButton";

/** The button of the bottom bar. An ended or cancelled gathering leads on to another one. */
export function MainAction({ gathering, isActive, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isOwn) {
    return (
      <Button
        icon={isActive ? "create-outline" : "copy-outline"}
        label={t(isActive ? "common.edit" : "gatherings.detail.duplicate")}
        onPress={() =>
          navigation.navigate(isActive ? "EditGathering" : "DuplicateGathering", { gatheringId: gathering.id })
        }
        style={styles.button}
      />
    );
  }
  if (isActive) {
    return <AttendanceButton gathering={gathering} style={styles.button} />;
  }
  return (
    <Button
      label={t("gatherings.detail.browse")}
      onPress={() => navigation.popTo("Tabs", { screen: "Map" })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
