import { getAreaBounds, getHomeArea } from "@core/areas/area";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useRelations } from "@core/friends/relations";
import { filterGatherings } from "@core/gatherings/filters";
import { useGatheringFilters } from "@core/gatherings/hooks";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { usePermission } from "@core/lib/usePermission";
import { useAction } from "@core/lib/useWrite";
import { usePosition } from "@core/location/hooks";
import { buildViewport, buildViewportAround } from "@core/location/viewport";
import { useOwnProfile } from "@core/profiles/hooks";
import { containsPoint } from "@pleins-phares/functions/domain/geometry";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { containsViewport, getLoadedBounds, MAX_CLUSTERED_PIN_COUNT, selectMapContent } from "./mapContent";
import { decodeMapRegions, fetchMapRegions } from "./service";

const SURROUNDINGS_SPAN_DEGREES = 0.9;
const AREA_MARGIN_SCALE = 1.06;

/** Returns the `query` and the `pins` that match `filters`. The array keeps its identity until its content changes. */
export function useMapPins(filters) {
  const session = useSession();
  const now = useNow();
  const { excluded_user_ids: excludedUserIds } = useRelations();
  const query = useQuery({
    queryKey: ["map_regions"],
    queryFn: () => fetchMapRegions(session),
    select: decodeMapRegions,
    // The map has no pull to refresh: subscribing again when the tab gains focus refetches stale pins.
    subscribed: useIsFocused(),
  });
  const matchingPins = useMemo(
    () => filterGatherings(query.data ?? [], filters, now).filter((pin) => !excludedUserIds.includes(pin.organiser_id)),
    [query.data, filters, now, excludedUserIds],
  );
  const stabilizeArray = useShallow((pins) => pins);
  return { query, pins: stabilizeArray(matchingPins) };
}

/** Returns the map's `content` for the current viewport, and the `updateViewport` callback that tracks it. */
export function useMapContent(pins, initialViewport) {
  const [loadedBounds, setLoadedBounds] = useState(() => getLoadedBounds(initialViewport));
  // With few pins the content does not depend on the viewport, and must not be recomputed when it changes.
  const effectiveBounds = pins.length > MAX_CLUSTERED_PIN_COUNT ? loadedBounds : null;
  const content = useMemo(() => selectMapContent(pins, effectiveBounds), [pins, effectiveBounds]);

  function updateViewport(viewport) {
    if (!effectiveBounds || content.groups.length > 0 || !containsViewport(loadedBounds, viewport)) {
      setLoadedBounds(getLoadedBounds(viewport));
    }
  }

  return { content, updateViewport };
}

/**
 * Points the map of `mapRef` at the area filter. Until the user picks an area, it prefers their surroundings when
 * location is allowed. Returns `initialViewport`, `frameArea`, `recenterMap` and `isLocating`.
 */
export function useMapCamera(mapRef) {
  const { location } = useServices();
  const profile = useOwnProfile();
  const { filters, isAreaChosen } = useGatheringFilters();
  const { requestPermission } = usePermission("location");
  const { explainPermission } = useActionMenu();
  const position = usePosition();
  const areaBounds = getAreaBounds(filters.area);
  const isCenteredOnUser = !isAreaChosen && position !== undefined && containsPoint(areaBounds, position);
  const viewport = isCenteredOnUser
    ? buildViewportAround(position, SURROUNDINGS_SPAN_DEGREES)
    : buildViewport(areaBounds, AREA_MARGIN_SCALE);
  const [initialViewport] = useState(viewport);

  function frameArea() {
    mapRef.current.animateToRegion(viewport);
  }

  const handleTargetChange = useEffectEvent(frameArea);
  useEffect(() => handleTargetChange(), [areaBounds, isCenteredOnUser]);

  const { runAction: recenterMap, isPending: isLocating } = useAction(async () => {
    if (await requestPermission()) {
      const currentPosition = await location.getPosition();
      mapRef.current?.animateToRegion(buildViewportAround(currentPosition, SURROUNDINGS_SPAN_DEGREES));
    } else {
      mapRef.current.animateToRegion(buildViewport(getAreaBounds(getHomeArea(profile)), AREA_MARGIN_SCALE));
      explainPermission("location");
    }
  });

  return { initialViewport, frameArea, recenterMap, isLocating };
}
