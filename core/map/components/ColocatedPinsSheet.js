import { Notice } from "@core/components/ui/Notice";
import { Sheet } from "@core/components/ui/Sheet";
import { useIsOnline } from "@core/lib/network";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { usePinRows } from "../hooks";
import { PinRow } from "./PinRow";

export function ColocatedPinsSheet({ pins, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { rows, fetchNextPage } = usePinRows(pins);
  return (
    <Sheet title={t("map.colocated", { count: pins.length })} onClose={onClose}>
      {!isOnline && <Notice icon="cloud-offline-outline" color={colors.danger} title={t("errors.offline")} />}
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
