import { Sheet } from "@core/components/ui/Sheet";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { usePinRows } from "../hooks";
import { PinRow } from "./PinRow";

export function ColocatedPinsSheet({ pins, onClose }) {
  const { t } = useTranslation();
  const { rows, fetchNextPage } = usePinRows(pins);
  return (
    <Sheet title={t("map.colocated", { count: pins.length })} onClose={onClose}>
      <FlatList
        data={rows}
        renderItem={({ item }) => <PinRow pin={item.pin} gathering={item.gathering} onOpen={onClose} />}
        onEndReached={fetchNextPage}
        windowSize={3}
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm },
});
