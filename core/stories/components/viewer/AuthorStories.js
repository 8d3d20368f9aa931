import { useIsScreenActive } from "@core/lib/useIsScreenActive";
import { useEffect, useEffectEvent, useState } from "react";
import { useActiveStories, useSeenStoryIds } from "../../hooks";
import { findStartingStory, findStoryOrSuccessor } from "../../ordering";
import { StoryPlayer } from "./StoryPlayer";
import { StoryPrefetch } from "./StoryPrefetch";
import { ViewerFallback } from "./ViewerFallback";

/** Plays the stories of one author in order. Without `onPreviousAuthor`, going back from the first one replays it. */
export function AuthorStories({ authorId, initialStoryId, nextAuthorId, isDragging, onPreviousAuthor, onNextAuthor }) {
  const { query, items: stories } = useActiveStories(authorId);
  const { items: nextAuthorStories } = useActiveStories(nextAuthorId, Boolean(nextAuthorId));
  const seenStoryIds = useSeenStoryIds();
  const isScreenActive = useIsScreenActive();
  const [selectedStory, setSelectedStory] = useState(null);
  const [replayCount, setReplayCount] = useState(0);

  const initialStory = initialStoryId
    ? stories.find(({ id }) => id === initialStoryId)
    : findStartingStory(stories, seenStoryIds);
  // A stale cached list may lack the new story that the strip announces.
  if (!selectedStory && initialStory && !query.isFetching) {
    setSelectedStory(initialStory);
  }

  const story = selectedStory && findStoryOrSuccessor(stories, selectedStory);
  const index = stories.indexOf(story);
  const nextStory = stories[index + 1];

  const isLastStoryRemoved = Boolean(selectedStory) && !story;
  const leaveAuthor = useEffectEvent(onNextAuthor);
  useEffect(() => {
    if (isLastStoryRemoved && isScreenActive) {
      leaveAuthor();
    }
  }, [isLastStoryRemoved, isScreenActive]);

  function showNextStory() {
    if (nextStory) {
      setSelectedStory(nextStory);
    } else {
      onNextAuthor();
    }
  }

  function showPreviousStory() {
    if (index > 0) {
      setSelectedStory(stories[index - 1]);
    } else if (onPreviousAuthor) {
      onPreviousAuthor();
    } else {
      setReplayCount(replayCount + 1);
    }
  }

  // The media also fails to load when the story has been deleted since the list was fetched.
  function retryStory() {
    query.refetch();
    setReplayCount(replayCount + 1);
  }

  if (!story) {
    return (
      <ViewerFallback query={query} authorId={authorId} hasNextAuthor={Boolean(nextAuthorId)} onSkip={onNextAuthor} />
    );
  }
  return (
    <>
      <StoryPrefetch
        stories={nextStory ? stories : nextAuthorStories}
        story={nextStory ?? findStartingStory(nextAuthorStories, seenStoryIds)}
      />
      <StoryPlayer
        key={`${story.id} ${replayCount}`}
        stories={stories}
        index={index}
        isSuspended={isDragging || !isScreenActive}
        onPrevious={showPreviousStory}
        onNext={showNextStory}
        onRetry={retryStory}
      />
    </>
  );
}
