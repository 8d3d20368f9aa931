import { useBottomInset } from "@core/components/layout/useBottomInset";
import { Pin, PIN_ANCHOR_PROPS } from "@core/gatherings/components/Pin";
import { useServices } from "@core/lib/services";
import { usePermission } from "@core/lib/usePermission";
import { computeBounds, convertToCoordinate } from "@core/location/viewport";
import { getBoundsCenter } from "@pleins-phares/functions/domain/geometry";
import { createContext, use, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import { useMapContent } from "../hooks";
import { buildClusterViewport, findColocatedPins, isCoveredByPreview } from "../mapContent";
import { ClusterMarker } from "./ClusterMarker";

const CLUSTER_RADIUS_PIXELS = 64;
const MAX_CLUSTER_ZOOM = 14;

// The clustering library rebuilds its index whenever its children change, so markers get the selection and the
// press handlers through this context instead of props.
const InteractionContext = createContext(null);

// The library clusters the children that have a `coordinate` prop.
function PinMarker({ pin, coordinate }) {
  const { Marker } = useServices().maps;
  const { selectedPinId, selectPin } = use(InteractionContext);
  const isSelected = pin.id === selectedPinId;
  const drawing = useMemo(() => <Pin type={pin.type} isSelected={isSelected} />, [pin.type, isSelected]);
  return (
    <Marker
      coordinate={coordinate}
      appearanceKey={`${pin.type} ${isSelected}`}
      zIndex={Number(isSelected)}
      accessibilityLabel={pin.title}
      onPress={() => selectPin(pin)}
      {...PIN_ANCHOR_PROPS}
    >
      {drawing}
    </Marker>
  );
}

function GroupMarker({ pins }) {
  const { expandPins } = use(InteractionContext);
  const center = useMemo(() => convertToCoordinate(getBoundsCenter(computeBounds(pins))), [pins]);
  return <ClusterMarker count={pins.length} center={center} onPress={() => expandPins(pins)} />;
}

function renderCluster({ id, geometry, properties, onPress }) {
  const [longitude, latitude] = geometry.coordinates;
  return <ClusterMarker key={id} count={properties.point_count} center={{ latitude, longitude }} onPress={onPress} />;
}

/** The clustered map. `onSelect` receives the pressed pin with any others at the same spot, or no pins for the background. */
export function GatheringMap({ mapRef, pins, initialViewport, selectedPinId, onSelect, onReady }) {
  const { MapView } = useServices().maps;
  const { isGranted: isLocationGranted } = usePermission("location");
  const { content, updateViewport } = useMapContent(pins, initialViewport);
  const bottomInset = useBottomInset();
  const viewportRef = useRef(initialViewport);
  const markers = useMemo(
    () => [
      ...content.pins.map((pin) => <PinMarker key={pin.id} pin={pin} coordinate={convertToCoordinate(pin)} />),
      ...content.groups.map((group) => <GroupMarker key={group.key} pins={group.pins} />),
    ],
    [content],
  );

  function trackViewport(viewport) {
    viewportRef.current = viewport;
    updateViewport(viewport);
  }

  function selectPin(pin) {
    onSelect(findColocatedPins(pins, pin));
    if (isCoveredByPreview(pin, viewportRef.current)) {
      mapRef.current.animateCamera({ center: convertToCoordinate(pin) });
    }
  }

  function expandPins(clusteredPins) {
    const [firstPin] = clusteredPins;
    if (findColocatedPins(clusteredPins, firstPin).length === clusteredPins.length) {
      selectPin(firstPin);
    } else {
      mapRef.current.animateToRegion(buildClusterViewport(clusteredPins, viewportRef.current));
    }
  }

  return (
    <InteractionContext value={{ selectedPinId, selectPin, expandPins }}>
      <MapView
        ref={mapRef}
        initialRegion={initialViewport}
        mapPadding={{ top: bottomInset, right: 0, bottom: bottomInset, left: 0 }}
        showsUserLocation={isLocationGranted}
        radius={CLUSTER_RADIUS_PIXELS}
        maxZoom={MAX_CLUSTER_ZOOM}
        renderCluster={renderCluster}
        preserveClusterPressBehavior
        onClusterPress={(cluster, leaves) => expandPins(leaves.map((leaf) => leaf.properties.pin))}
        onPress={() => onSelect([])}
        onRegionChangeComplete={trackViewport}
        onMapReady={onReady}
        style={StyleSheet.absoluteFill}
      >
        {markers}
      </MapView>
    </InteractionContext>
  );
}
