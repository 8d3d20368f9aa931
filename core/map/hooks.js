import { useRelations } from "@core/friends/relations";
import { MAP_REGIONS_KEY } from "@core/gatherings/cache";
import { filterGatherings } from "@core/gatherings/filters";
import { fetchDocuments } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { containsViewport, getLoadedBounds, MAX_CLUSTERED_PIN_COUNT, selectMapContent } from "./mapContent";
import { decodeMapRegions, fetchMapRegions } from "./service";

const PAGE_SIZE = 20;

/** Returns the `query` and the `pins` that match `filters`. The array keeps its identity until its content changes. */
export function useMapPins(filters) {
  const session = useSession();
  const now = useNow();
  const { excluded_user_ids: excludedUserIds } = useRelations();
  const query = useQuery({
    queryKey: MAP_REGIONS_KEY,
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

/** Returns `pins` as `rows` of `{ id, pin, gathering }`, one page at a time. One request reads a page's gatherings. */
export function usePinRows(pins) {
  const session = useSession();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const ids = pins.slice(0, rowCount).map(({ id }) => id);
  const { data: gatherings = [] } = useQuery({
    queryKey: ["gatherings", "pins", ids],
    queryFn: () => fetchDocuments(session, "gatherings", ids, MINUTE_MS),
    placeholderData: keepPreviousData,
  });
  return {
    rows: ids.map((id, index) => ({ id, pin: pins[index], gathering: gatherings.find((item) => item?.id === id) })),
    fetchNextPage: () => setRowCount(ids.length + PAGE_SIZE),
  };
}
