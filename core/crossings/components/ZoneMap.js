import { Icon } from "@core/components/ui/Icon";
import { IconButton } from "@core/components/ui/IconButton";
import { Text } from "@core/components/ui/Text";
import { useServices } from "@core/lib/services";
import { useAction } from "@core/lib/useWrite";
import { useLocationRequest } from "@core/location/hooks";
import { buildViewport, buildViewportAround, convertToCoordinate, convertToPoint } from "@core/location/viewport";
import { colors, radius, spacing } from "@themes";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const METERS_PER_KM = 1000;
// Shows the whole circle at every latitude of France.
const SPAN_DEGREES_PER_RADIUS_KM = 0.045;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function buildZoneViewport({ lat, lng, radiusKm }) {
  return buildViewportAround({ lat, lng }, radiusKm * SPAN_DEGREES_PER_RADIUS_KM);
}

/** Draws `zone`, or shows `defaultBounds` without one. A tap or the phone's position selects the centre. */
export function ZoneMap({ zone, defaultBounds, onSelectCenter }) {
  const { t } = useTranslation();
  const { location, maps } = useServices();
  const { Circle, MapView, Marker } = maps;
  const requestLocation = useLocationRequest(t("crossings.zone.denied"));
  const mapRef = useRef(null);
  const { lat, lng, radiusKm } = zone ?? {};
  const { runAction: selectOwnPosition, isPending } = useAction(async () => {
    if (await requestLocation()) {
      onSelectCenter(await location.getPosition());
    }
  });

  useEffect(() => {
    if (radiusKm) {
      mapRef.current.animateToRegion(buildZoneViewport({ lat, lng, radiusKm }));
    }
  }, [lat, lng, radiusKm]);

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        clusteringEnabled={false}
        initialRegion={zone ? buildZoneViewport(zone) : buildViewport(defaultBounds)}
        onPress={(event) => onSelectCenter(convertToPoint(event.nativeEvent.coordinate))}
        style={StyleSheet.absoluteFill}
      >
        {zone && (
          <Circle
            center={convertToCoordinate(zone)}
            radius={radiusKm * METERS_PER_KM}
            strokeWidth={2}
            strokeColor={colors.accent}
            fillColor={colors.accentHalo}
          />
        )}
        {zone && (
          <Marker
            coordinate={convertToCoordinate(zone)}
            anchor={CENTER_ANCHOR}
            appearanceKey="home"
            accessibilityLabel={t("crossings.zone.center")}
          >
            <View style={styles.marker}>
              <Icon name="home" size={18} color={colors.textOnAccent} />
            </View>
          </Marker>
        )}
      </MapView>
      <Text variant="caption" align="center" style={styles.hint}>
        {t("crossings.zone.mapHint")}
      </Text>
      <IconButton
        isFilled
        icon="locate"
        label={t("crossings.zone.useOwnPosition")}
        disabled={isPending}
        onPress={() => selectOwnPosition()}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderColor: colors.border, borderRadius: radius.card, overflow: "hidden" },
  hint: { padding: spacing.sm, backgroundColor: colors.backdrop },
  marker: { padding: spacing.sm, borderRadius: radius.full, backgroundColor: colors.accent },
  locateButton: { position: "absolute", right: spacing.md, bottom: spacing.xxl, backgroundColor: colors.backdrop },
});
