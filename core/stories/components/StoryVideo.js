import { IconButton } from "@core/components/ui/IconButton";
import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useViewerStore } from "../hooks";

// With the default mode of iOS, even a muted video stops the user's music.
function configurePlayer(player) {
  player.audioMixingMode = "auto";
}

function applyPlaybackState(player, { isPaused, isMuted, isLooping }) {
  player.muted = isMuted;
  player.loop = isLooping;
  if (isPaused) {
    player.pause();
  } else {
    player.play();
  }
}

/** Fits a video in the canvas. `onStatusChange` receives "loading", "readyToPlay" or "error". */
export function StoryVideo({ url, isPaused, isLooping = false, onStatusChange, onEnd }) {
  const { isMuted } = useViewerStore();
  // A renewed signature in `url` would create another player and restart the video.
  const [initialUrl] = useState(url);
  const player = useVideoPlayer(initialUrl, configurePlayer);

  // Android also reports "idle", at the end of the video.
  useEventListener(player, "statusChange", ({ status }) => status !== "idle" && onStatusChange?.(status));
  useEventListener(player, "playToEnd", () => onEnd?.());
  useEffect(() => applyPlaybackState(player, { isPaused, isMuted, isLooping }), [player, isPaused, isMuted, isLooping]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and the transform of the closing swipe.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

export function SoundButton() {
  const { t } = useTranslation();
  const { isMuted, toggleSound } = useViewerStore();
  return (
    <IconButton
      isFilled
      icon={isMuted ? "volume-mute" : "volume-high"}
      iconSize={20}
      label={t(isMuted ? "stories.viewer.unmute" : "stories.viewer.mute")}
      onPress={toggleSound}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
});
