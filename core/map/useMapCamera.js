import { ALL_FRANCE, getAreaBounds, getHomeArea, isAllFrance } from "@core/areas/area";
import { useGatheringFilters } from "@core/gatherings/hooks";
import { useServices } from "@core/lib/services";
import { useAction } from "@core/lib/useWrite";
import { useLocationRequest, usePosition } from "@core/location/hooks";
import { buildViewport, buildViewportAround } from "@core/location/viewport";
import { useOwnProfile } from "@core/profiles/hooks";
import { containsPoint } from "@pleins-phares/functions/domain/geometry";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

const SURROUNDINGS_SPAN_DEGREES = 0.9;
const AREA_MARGIN_SCALE = 1.06;

/**
 * Points the map of `mapRef` at the area filter. Until the user picks an area, it prefers their surroundings when
 * location is allowed. Returns `initialViewport`, `handleMapReady`, `recenterMap` and `isLocating`.
 */
export function useMapCamera(mapRef) {
  const navigation = useNavigation();
  const { location } = useServices();
  const profile = useOwnProfile();
  const { filters, isAreaChosen, setFilters } = useGatheringFilters();
  const requestLocation = useLocationRequest();
  const position = usePosition();
  const areaBounds = getAreaBounds(filters.area);
  const isCenteredOnUser = !isAreaChosen && position !== undefined && containsPoint(areaBounds, position);
  const viewport = isCenteredOnUser
    ? buildViewportAround(position, SURROUNDINGS_SPAN_DEGREES)
    : buildViewport(areaBounds, AREA_MARGIN_SCALE);
  const [initialViewport] = useState(viewport);
  // A map that is not ready, or not on screen, may ignore a camera move.
  const isMovePendingRef = useRef(true);
  // Replaces the area's viewport once, when recentring has just widened the area.
  const surroundingsRef = useRef(null);

  const handleTargetChange = useEffectEvent(() => {
    isMovePendingRef.current ||= !navigation.isFocused();
    mapRef.current.animateToRegion(surroundingsRef.current ?? viewport);
    surroundingsRef.current = null;
  });
  useEffect(() => handleTargetChange(), [areaBounds, isCenteredOnUser]);

  // Android reports ready again on every return to the screen, which must keep the user's own viewport.
  function handleMapReady() {
    if (isMovePendingRef.current) {
      isMovePendingRef.current = false;
      mapRef.current.animateToRegion(viewport);
    }
  }

  // Outside the filtered area, the user's surroundings would have no pin.
  function showSurroundings(currentPosition) {
    const surroundings = buildViewportAround(currentPosition, SURROUNDINGS_SPAN_DEGREES);
    if (isAllFrance(filters.area) || containsPoint(areaBounds, currentPosition)) {
      mapRef.current?.animateToRegion(surroundings);
    } else {
      surroundingsRef.current = surroundings;
      setFilters({ area: ALL_FRANCE });
    }
  }

  const { runAction: recenterMap, isPending: isLocating } = useAction(async () => {
    if (await requestLocation()) {
      showSurroundings(await location.getPosition());
    } else {
      mapRef.current.animateToRegion(buildViewport(getAreaBounds(getHomeArea(profile)), AREA_MARGIN_SCALE));
    }
  });

  return { initialViewport, handleMapReady, recenterMap, isLocating };
}
