// A paged query refetches all of its pages, so a change to one gathering invalidates only the lists that it affects.
import { isDepartmentInArea } from "@core/areas/areaFilters";

export const MAP_REGIONS_KEY = ["map_regions"];

function keepFirstPage(data) {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Invalidates the lists that the user's gathering in `dept` can enter. Those on display read their first page only. */
export function invalidateListsForDepartment({ queryClient, userId }, dept) {
  const queryFilters = {
    queryKey: ["gatherings"],
    predicate: ({ queryKey: [, listName, params] }) =>
      listName === "own" ||
      (listName === "organised" && params === userId) ||
      (listName === "upcoming" && isDepartmentInArea(dept, params.area)),
  };
  queryClient.setQueriesData({ ...queryFilters, type: "active" }, keepFirstPage);
  queryClient.invalidateQueries(queryFilters);
}

/** Invalidates the map and the lists that still hold a removed gathering. */
export function invalidateRemovedGathering({ queryClient }, gatheringId) {
  queryClient.invalidateQueries({
    queryKey: ["gatherings"],
    predicate: ({ state }) => state.data?.pages?.some(({ items }) => items.some(({ id }) => id === gatheringId)),
  });
  queryClient.invalidateQueries({ queryKey: MAP_REGIONS_KEY });
}
