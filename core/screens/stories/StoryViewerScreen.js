import { Screen } from "@core/components/layout/Screen";
import { AuthorStories } from "@core/stories/components/viewer/AuthorStories";
import { SwipeContainer } from "@core/stories/components/viewer/SwipeContainer";
import { useAuthorSequence } from "@core/stories/stripHooks";
import { useState } from "react";

/** Opens on `authorId`, at `storyId` or else at the first unseen story, and goes on to other authors if `followsStrip`. */
export default function StoryViewerScreen({ navigation, route }) {
  const { authorId, storyId, followsStrip = false } = route.params;
  const authorIds = useAuthorSequence(authorId, followsStrip);
  const [isDragging, setIsDragging] = useState(false);
  const authorIndex = authorIds.indexOf(authorId);

  function closeViewer() {
    navigation.goBack();
  }

  function changeAuthor(step) {
    const nextAuthorId = authorIds[authorIndex + step];
    if (nextAuthorId) {
      navigation.setParams({ authorId: nextAuthorId, storyId: undefined });
    } else {
      closeViewer();
    }
  }

  return (
    <Screen isFullBleed>
      <SwipeContainer onDraggingChange={setIsDragging} onDismiss={closeViewer} onStep={changeAuthor}>
        <AuthorStories
          key={authorId}
          authorId={authorId}
          initialStoryId={storyId}
          nextAuthorId={authorIds[authorIndex + 1]}
          isDragging={isDragging}
          onPreviousAuthor={authorIndex > 0 ? () => changeAuthor(-1) : undefined}
          onNextAuthor={() => changeAuthor(1)}
        />
      </SwipeContainer>
    </Screen>
  );
}
