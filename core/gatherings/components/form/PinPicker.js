import { Text } from "@core/components/ui/Text";
import { useServices } from "@core/lib/services";
import { buildViewportAround, convertToCoordinate, convertToPoint } from "@core/location/viewport";
import { colors, radius, spacing } from "@themes";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pin, PIN_ANCHOR_PROPS } from "../Pin";

const STREET_SPAN_DEGREES = 0.02;
const DEPARTMENT_SPAN_DEGREES = 0.8;

/** A small map whose pin moves by dragging it or by tapping the map. `isApproximate` shows a whole département. */
export function PinPicker({ point: { lat, lng }, type, isApproximate, onChange }) {
  const { t } = useTranslation();
  const { MapView, Marker } = useServices().maps;
  const mapRef = useRef(null);
  const userPointRef = useRef(null);
  const spanDegrees = isApproximate ? DEPARTMENT_SPAN_DEGREES : STREET_SPAN_DEGREES;

  // The map follows the commune and the geocoder, but keeps the user's zoom when they move the pin themselves.
  useEffect(() => {
    if (userPointRef.current?.lat !== lat || userPointRef.current?.lng !== lng) {
      mapRef.current.animateToRegion(buildViewportAround({ lat, lng }, spanDegrees));
    }
  }, [lat, lng, spanDegrees]);

  function movePin(event) {
    userPointRef.current = convertToPoint(event.nativeEvent.coordinate);
    onChange(userPointRef.current);
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        clusteringEnabled={false}
        initialRegion={buildViewportAround({ lat, lng }, spanDegrees)}
        onPress={movePin}
        style={StyleSheet.absoluteFill}
      >
        <Marker
          draggable
          coordinate={convertToCoordinate({ lat, lng })}
          appearanceKey={type}
          accessibilityLabel={t("gatherings.form.pin")}
          onDragEnd={movePin}
          {...PIN_ANCHOR_PROPS}
        >
          <Pin type={type} isSelected />
        </Marker>
      </MapView>
      <View style={styles.hint}>
        <Text variant="caption" align="center">
          {t("gatherings.form.pinHint")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 220,
    alignItems: "center",
    margin: -spacing.md,
    marginTop: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  hint: {
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: colors.backdrop,
    pointerEvents: "none",
  },
});
