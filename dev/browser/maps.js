// An SVG map with the part of the react-native-map-clustering interface that the app uses.
import { getViewportBounds } from "@core/location/viewport";
import { colors } from "@themes";
import { Children, use, useImperativeHandle, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import Supercluster from "supercluster";
import { BaseMap } from "./BaseMap";
import { MapContext } from "./mapOverlays";
import { convertFromPixel, fitCamera, getCameraRegion, getZoomLevel, projectCoordinate } from "./mapProjection";
import { TownLabels } from "./TownLabels";

export { Circle, Marker } from "./mapOverlays";

const WHEEL_ZOOM_RATE = 0.003;

function buildClusterIndex(markers, options) {
  const points = markers.map((marker) => ({
    geometry: { type: "Point", coordinates: [marker.props.coordinate.longitude, marker.props.coordinate.latitude] },
    properties: { ...marker.props, marker },
  }));
  return new Supercluster(options).load(points);
}

function ClusteredMarkers({ radius, maxZoom, renderCluster, onClusterPress, children }) {
  const { camera, size } = use(MapContext);
  const markers = useMemo(() => Children.toArray(children), [children]);
  const index = useMemo(
    () =>
      buildClusterIndex(
        markers.filter(({ props }) => props.coordinate),
        { radius, maxZoom },
      ),
    [markers, radius, maxZoom],
  );
  const clusters = index.getClusters(getViewportBounds(getCameraRegion(camera, size), 1.2), getZoomLevel(camera));
  return [
    ...clusters.map(
      (cluster) =>
        cluster.properties.marker ??
        renderCluster({ ...cluster, onPress: () => onClusterPress(cluster, index.getLeaves(cluster.id, Infinity)) }),
    ),
    ...markers.filter(({ props }) => !props.coordinate),
  ];
}

export function MapView({
  ref,
  initialRegion,
  clusteringEnabled = true,
  onPress,
  onRegionChangeComplete,
  style,
  ...clusterProps
}) {
  const [size, setSize] = useState(null);
  // The view is either a region requested by the app or a camera moved by the user.
  const [view, setView] = useState({ region: initialRegion });
  const isDraggingRef = useRef(false);
  const camera = view.camera ?? (size && fitCamera(view.region, size));

  function moveCamera(nextCamera) {
    setView({ camera: nextCamera });
    onRegionChangeComplete?.(getCameraRegion(nextCamera, size));
  }

  useImperativeHandle(ref, () => ({
    animateCamera: ({ center }) => moveCamera({ ...camera, ...projectCoordinate(center) }),
    animateToRegion: (region) => (size ? moveCamera(fitCamera(region, size)) : setView({ region })),
  }));

  function panCamera({ buttons, movementX, movementY }) {
    if (buttons === 1 && (movementX !== 0 || movementY !== 0)) {
      isDraggingRef.current = true;
      moveCamera({ ...camera, x: camera.x - movementX / camera.scale, y: camera.y - movementY / camera.scale });
    }
  }

  function handleClick({ clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    if (!isDraggingRef.current) {
      onPress?.({
        nativeEvent: { coordinate: convertFromPixel({ left: clientX - left, top: clientY - top }, camera, size) },
      });
    }
  }

  return (
    <View style={style} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      {size && (
        <div
          className="map"
          style={{ background: colors.background }}
          onPointerDown={() => (isDraggingRef.current = false)}
          onPointerMove={panCamera}
          onClick={handleClick}
          onWheel={({ deltaY }) => moveCamera({ ...camera, scale: camera.scale * Math.exp(-deltaY * WHEEL_ZOOM_RATE) })}
        >
          <svg width={size.width} height={size.height} aria-hidden>
            <g
              transform={`translate(${size.width / 2} ${size.height / 2}) scale(${camera.scale}) translate(${-camera.x} ${-camera.y})`}
            >
              <BaseMap />
            </g>
          </svg>
          <TownLabels camera={camera} size={size} />
          <MapContext value={{ camera, size }}>
            {clusteringEnabled ? <ClusteredMarkers {...clusterProps} /> : clusterProps.children}
          </MapContext>
        </div>
      )}
    </View>
  );
}
