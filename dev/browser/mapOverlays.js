import { createContext, use, useState } from "react";
import { convertFromPixel, convertToPixel } from "./mapProjection";

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Holds the `{ camera, size }` of the enclosing MapView. */
export const MapContext = createContext(null);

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
