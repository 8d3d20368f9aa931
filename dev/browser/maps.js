// An SVG map with the part of the react-native-map-clustering interface that the app uses.
import { getViewportBounds } from "@core/location/viewport";
import { colors } from "@themes";
import { Children, createContext, use, useImperativeHandle, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import Supercluster from "supercluster";
import { BaseMap } from "./BaseMap";
import {
  convertFromPixel,
  convertToPixel,
  fitCamera,
  getCameraRegion,
  getZoomLevel,
  projectCoordinate,
} from "./mapProjection";
import { TownLabels } from "./TownLabels";

const WHEEL_ZOOM_RATE = 0.003;
const METERS_PER_LATITUDE_DEGREE = 111_195;
const MapContext = createContext(null);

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

export function Circle({ center, radius, strokeWidth, strokeColor, fillColor }) {
  const { camera, size } = use(MapContext);
  const { left, top } = convertToPixel(center, camera, size);
  const northEdge = { ...center, latitude: center.latitude + radius / METERS_PER_LATITUDE_DEGREE };
  const pixelRadius = top - convertToPixel(northEdge, camera, size).top;
  return (
    <svg className="map" width={size.width} height={size.height} aria-hidden>
      <circle cx={left} cy={top} r={pixelRadius} stroke={strokeColor} strokeWidth={strokeWidth} fill={fillColor} />
    </svg>
  );
}

export function Marker({ coordinate, anchor, zIndex, draggable, accessibilityLabel, onPress, onDragEnd, children }) {
  const { camera, size } = use(MapContext);
  const [draggedPixel, setDraggedPixel] = useState(null);
  const pixel = draggedPixel ?? convertToPixel(coordinate, camera, size);

  function dragMarker(event) {
    if (draggable && event.buttons === 1) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setDraggedPixel({ left: pixel.left + event.movementX, top: pixel.top + event.movementY });
    }
  }

  function dropMarker() {
    if (draggedPixel) {
      onDragEnd({ nativeEvent: { coordinate: convertFromPixel(draggedPixel, camera, size) } });
      setDraggedPixel(null);
    }
  }

  function handleClick(event) {
    event.stopPropagation();
    onPress?.();
  }

  return (
    <button
      className="map-marker"
      aria-label={accessibilityLabel}
      style={{ ...pixel, zIndex, transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)` }}
      onPointerMove={dragMarker}
      onPointerUp={dropMarker}
      onClick={handleClick}
    >
      {children}
    </button>
  );
}
