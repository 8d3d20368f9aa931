import { useSession } from "@core/lib/session";
import { NoStories } from "./components/NoStories";
import { GRID_COLUMN_COUNT, StoryGridSkeleton, StoryTile } from "./components/StoryTile";
import { useActiveStories, useStoryArchive } from "./hooks";
import { useSignedStoryUrls } from "./signedMedia";

/** Returns the QueryList props of a profile's stories. The user's own profile also lists the expired ones. */
export function useStorySection(userId, isEnabled) {
  const isOwn = useSession().userId === userId;
  const archiveQuery = useStoryArchive(isEnabled && isOwn);
  const activeStories = useActiveStories(userId, isEnabled && !isOwn);
  const { query, items } = isOwn ? { query: archiveQuery, items: archiveQuery.data ?? [] } : activeStories;
  const { data: signedUrlsById } = useSignedStoryUrls(isEnabled ? items : []);
  return {
    query,
    items,
    numColumns: GRID_COLUMN_COUNT,
    renderItem: ({ item, index }) => (
      <StoryTile story={item} signedUrls={signedUrlsById[item.id]} columnIndex={index % GRID_COLUMN_COUNT} />
    ),
    skeleton: <StoryGridSkeleton />,
    empty: <NoStories isCompact isOwn={isOwn} />,
  };
}
