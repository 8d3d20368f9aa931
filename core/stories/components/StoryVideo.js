import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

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
export function StoryVideo({ url, isPaused, isMuted = false, isLooping = false, onStatusChange, onEnd }) {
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

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
});
