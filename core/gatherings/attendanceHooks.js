import { buildRelationsQuery, useUnblockedItems } from "@core/friends/relations";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { fetchAttendees, fetchAttendingFriends } from "./attendanceService";

/** Returns the organiser's paged `query` of all the attendees, and its `items` without excluded users. */
export function useAttendees(gatheringId) {
  const session = useSession();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["attendees", gatheringId, "all"],
      fetchPage: (cursor) => fetchAttendees(session, { gatheringId, cursor }),
      staleTime: 0,
    }),
  );
  return { query, items: useUnblockedItems(query.data, "user_id") };
}

export function useAttendingFriends(gatheringId, isEnabled = true) {
  const session = useSession();
  return useQuery({
    queryKey: ["attendees", gatheringId, "friends"],
    async queryFn() {
      const { friend_ids: friendIds } = await session.queryClient.fetchQuery(buildRelationsQuery(session));
      return fetchAttendingFriends(session, { gatheringId, friendIds });
    },
    enabled: isEnabled,
  });
}
