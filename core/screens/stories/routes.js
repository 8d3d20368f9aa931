import CreateStoryScreen from "./CreateStoryScreen";
import StoryStatsScreen from "./StoryStatsScreen";
import StoryViewerScreen from "./StoryViewerScreen";

export const storyRoutes = [
  // In the viewer, a horizontal swipe changes the author instead of going back.
  { name: "StoryViewer", component: StoryViewerScreen, options: { animation: "fade", gestureEnabled: false } },
  { name: "CreateStory", component: CreateStoryScreen, isModal: true },
  { name: "StoryStats", component: StoryStatsScreen, path: "stories/:storyId/stats", isModal: true },
];
