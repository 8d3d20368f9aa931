import { colors } from "@themes";
import { useEffect, useState } from "react";
import { View } from "react-native";
import ClusteredMapView from "react-native-map-clustering";
import { Marker as NativeMarker } from "react-native-maps";

export { Circle } from "react-native-maps";

const SNAPSHOT_DELAY_MS = 500;
// Google Maps on Android. Apple Maps on iOS follows `userInterfaceStyle` instead.
const DARK_MAP_STYLE = [
  { elementType: "geometry", stylers: [{ color: colors.surface }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: colors.textSecondary }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.background }] },
  { featureType: "administrative", elementType: "geometry.stroke", stylers: [{ color: colors.mapLine }] },
  { featureType: "poi", stylers: [{ visibility: "off" }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: colors.border }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: colors.mapLine }] },
  { featureType: "transit", stylers: [{ visibility: "off" }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: colors.background }] },
];

/** The clustering map view, in the app's dark style. */
export function MapView(props) {
  return (
    <ClusteredMapView
      customMapStyle={DARK_MAP_STYLE}
      userInterfaceStyle="dark"
      showsPointsOfInterests={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      spiralEnabled={false}
      animationEnabled={false}
      {...props}
    />
  );
}

/**
 * A marker drawn by its children. Android renders them to a bitmap on every frame while `tracksViewChanges` is on,
 * so it is on only just after `appearanceKey` changes.
 */
export function Marker({ appearanceKey, children, ...props }) {
  const [capturedKey, setCapturedKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setCapturedKey(appearanceKey), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);
  return (
    <NativeMarker tracksViewChanges={capturedKey !== appearanceKey} stopPropagation {...props}>
      {/* Android sizes the bitmap from the first native child, so view flattening must not remove this one. */}
      <View collapsable={false}>{children}</View>
    </NativeMarker>
  );
}
