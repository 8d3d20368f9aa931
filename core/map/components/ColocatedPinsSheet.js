import { Sheet } from "@core/components/ui/Sheet";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { PinRow } from "./PinRow";

export function ColocatedPinsSheet({ pins, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("map.colocated", { count: pins.length })} onClose={onClose}>
      <FlatList
        data={pins}
        renderItem={({ item }) => <PinRow pin={item} onOpen={onClose} />}
        windowSize={3}
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm },
});
