import { Screen } from "@core/components/layout/Screen";
import { useBottomInset } from "@core/components/layout/useBottomInset";
import { IconButton } from "@core/components/ui/IconButton";
import { GatheringFilterBar } from "@core/gatherings/components/GatheringFilterBar";
import { useGatheringFilters } from "@core/gatherings/hooks";
import { ColocatedPinsSheet } from "@core/map/components/ColocatedPinsSheet";
import { GatheringMap } from "@core/map/components/GatheringMap";
import { MapStatus } from "@core/map/components/MapStatus";
import { PreviewCard } from "@core/map/components/PreviewCard";
import { useMapPins } from "@core/map/hooks";
import { useMapCamera } from "@core/map/useMapCamera";
import { colors, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const SHADE_HEIGHT = 88;

export default function MapScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const mapRef = useRef(null);
  const { filters } = useGatheringFilters();
  const { query, pins } = useMapPins(filters);
  const { initialViewport, handleMapReady, recenterMap, isLocating } = useMapCamera(mapRef);
  const [pressedPins, setPressedPins] = useState([]);
  // A pressed pin stops being selected when a filter or a refetch takes it off the map.
  const selectedPins = pressedPins.flatMap(({ id }) => pins.find((pin) => pin.id === id) ?? []);
  const previewedPin = selectedPins.length === 1 ? selectedPins[0] : null;

  return (
    <Screen isFullBleed>
      <GatheringMap
        mapRef={mapRef}
        pins={pins}
        initialViewport={initialViewport}
        selectedPinId={previewedPin?.id}
        onSelect={setPressedPins}
        onReady={handleMapReady}
      />
      <LinearGradient
        colors={[colors.background, colors.backgroundTransparent]}
        style={[styles.shade, { height: insets.top + SHADE_HEIGHT }]}
      />
      <GatheringFilterBar style={{ marginTop: insets.top + spacing.sm }} />
      <View style={[styles.footer, { bottom: bottomInset }]}>
        <IconButton
          isFilled
          icon="mdi:crosshairs-gps"
          color={colors.accent}
          label={t("map.recenter")}
          disabled={isLocating}
          onPress={() => recenterMap()}
          style={styles.recenter}
        />
        <MapStatus query={query} pinCount={pins.length} />
        {previewedPin && <PreviewCard pin={previewedPin} />}
      </View>
      {selectedPins.length > 1 && <ColocatedPinsSheet pins={selectedPins} onClose={() => setPressedPins([])} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shade: { position: "absolute", width: "100%", pointerEvents: "none" },
  footer: { position: "absolute", left: spacing.lg, right: spacing.lg, gap: 10, pointerEvents: "box-none" },
  recenter: { alignSelf: "flex-end", borderWidth: 1, borderColor: colors.border },
});
