import { IconButton } from "@core/components/ui/IconButton";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { useRecordStoryView, useViewerStore } from "../../hooks";
import { getStoryUrls, useSignedStoryUrls } from "../../signedMedia";
import { useStoryMenu } from "../../useStoryMenu";
import { useStoryProgress } from "../../useStoryProgress";
import { CanvasTopBar } from "../CanvasBars";
import { StoryCanvas } from "../StoryCanvas";
import { StoryVideo } from "../StoryVideo";
import { MediaStatus } from "./MediaStatus";
import { ProgressSegments } from "./ProgressSegments";
import { ViewerFooter } from "./ViewerFooter";
import { ViewerHeader } from "./ViewerHeader";

const PHOTO_DURATION_MS = 6000;
const HOLD_DELAY_MS = 220;

/** Plays the story at `index` of `stories`. Its timer starts, and its view is recorded, once the media has loaded. */
export function StoryPlayer({ stories, index, isSuspended, onPrevious, onNext, onRetry }) {
  const { t } = useTranslation();
  const story = stories[index];
  const signingQuery = useSignedStoryUrls(stories);
  const urls = getStoryUrls(story, signingQuery.data[story.id]);
  const { isMenuOpen, openMenu } = useStoryMenu(story);
  const { isMuted } = useViewerStore();
  const [mediaStatus, setMediaStatus] = useState("loading");
  const [isHeld, setIsHeld] = useState(false);
  const [isPausedByButton, setIsPausedByButton] = useState(false);
  const [isReplying, setIsReplying] = useState(false);

  const isVideo = story.media_type === "video";
  const isReady = mediaStatus === "readyToPlay";
  const isPaused = isSuspended || isHeld || isPausedByButton || isReplying || isMenuOpen;
  const hasFailed = mediaStatus === "error" || (!urls.imageUrl && !signingQuery.isFetching);
  const progress = useStoryProgress({
    durationMs: isVideo ? story.duration_ms : PHOTO_DURATION_MS,
    isRunning: isReady && !isPaused,
    onEnd: isVideo ? undefined : onNext,
  });
  useRecordStoryView(story.id, isReady);

  const photoProps = {
    label: t("stories.photo"),
    onLoad: () => setMediaStatus("readyToPlay"),
    onError: () => setMediaStatus("error"),
  };

  function buildTapProps(onTap) {
    return {
      role: "button",
      delayLongPress: HOLD_DELAY_MS,
      onPress: isReplying ? () => Keyboard.dismiss() : onTap,
      onLongPress: () => setIsHeld(true),
      onPressOut: () => setIsHeld(false),
    };
  }

  return (
    <View style={styles.player}>
      <StoryCanvas
        thumbnailUrl={urls.thumbnailUrl}
        imageUrl={urls.imageUrl}
        imageProps={isVideo ? undefined : photoProps}
        overlay={story.overlay}
      >
        {urls.videoUrl && (
          <StoryVideo
            url={urls.videoUrl}
            isPaused={isPaused}
            isMuted={isMuted}
            onStatusChange={setMediaStatus}
            onEnd={onNext}
          />
        )}
      </StoryCanvas>
      <Pressable aria-label={t("stories.viewer.previous")} style={styles.previousArea} {...buildTapProps(onPrevious)} />
      <Pressable aria-label={t("stories.viewer.next")} style={styles.nextArea} {...buildTapProps(onNext)} />
      {!isReady && <MediaStatus hasFailed={hasFailed} error={signingQuery.error} onRetry={onRetry} />}
      <View style={[styles.controls, isHeld && styles.hidden]}>
        <CanvasTopBar>
          <ProgressSegments index={index} storyCount={stories.length} progress={progress} />
          <ViewerHeader authorId={story.author_id} createdAt={story.created_at}>
            <IconButton
              icon={isPausedByButton ? "play" : "pause"}
              iconSize={20}
              label={t(isPausedByButton ? "stories.viewer.resume" : "stories.viewer.pause")}
              onPress={() => setIsPausedByButton(!isPausedByButton)}
            />
            <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={openMenu} />
          </ViewerHeader>
        </CanvasTopBar>
        <ViewerFooter story={story} onReplyingChange={setIsReplying} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, flexDirection: "row" },
  previousArea: { flex: 1 },
  nextArea: { flex: 2 },
  controls: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  hidden: { opacity: 0 },
});
