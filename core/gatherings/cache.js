// A paged query refetches all of its pages, so a change to one gathering invalidates only the lists that it affects.
import { isDepartmentInArea } from "@core/areas/areaFilters";
import { reloadFirstPages } from "@core/lib/queryClient";

export const MAP_REGIONS_KEY = ["map_regions"];

/** Invalidates the lists that the user's gathering in `dept` can enter. */
export function invalidateListsForDepartment({ queryClient, userId }, dept) {
  reloadFirstPages(queryClient, {
    queryKey: ["gatherings"],
    predicate: ({ queryKey: [, listName, params] }) =>
      listName === "own" ||
      (listName === "organised" && params === userId) ||
      (listName === "upcoming" && isDepartmentInArea(dept, params.area)),
  });
}

/** Invalidates the map and the lists that still hold a removed gathering. */
export function invalidateRemovedGathering({ queryClient }, gatheringId) {
  queryClient.invalidateQueries({
    queryKey: ["gatherings"],
    predicate: ({ state }) => state.data?.pages?.some(({ items }) => items.some(({ id }) => id === gatheringId)),
  });
  queryClient.invalidateQueries({ queryKey: MAP_REGIONS_KEY });
}
