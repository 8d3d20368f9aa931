import { useSession } from "@core/lib/session";
import { NoStories } from "./components/NoStories";
import { GRID_COLUMN_COUNT, StoryGridSkeleton, StoryTile } from "./components/StoryTile";
import { useActiveStories, useStoryArchive } from "./hooks";

function renderStory({ item, index }) {
  return <StoryTile story={item} columnIndex={index % GRID_COLUMN_COUNT} />;
}

/** Returns the QueryList props of a profile's stories. The user's own profile also lists the expired ones. */
export function useStorySection(userId, isEnabled) {
  const isOwn = useSession().userId === userId;
  const archiveQuery = useStoryArchive(isEnabled && isOwn);
  const activeStories = useActiveStories(userId, isEnabled && !isOwn);
  return {
    ...(isOwn ? { query: archiveQuery } : activeStories),
    numColumns: GRID_COLUMN_COUNT,
    renderItem: renderStory,
    skeleton: <StoryGridSkeleton />,
    empty: <NoStories isCompact isOwn={isOwn} />,
  };
}
