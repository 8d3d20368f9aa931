import { showToast } from "@core/lib/toast";
import { SECOND_MS } from "@pleins-phares/functions/domain/durations";
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { enablePlaybackMode } from "../audioMode";
import { Bubble } from "./Bubble";
import { VoiceControls } from "./VoiceControls";

const PLAYER_OPTIONS = { updateInterval: 100 };

// Mounted for one note at a time: unmounting it releases its native player, which silences it.
function VoicePlayer({ uri, startPositionMs, onEnd, ...controlProps }) {
  const { t } = useTranslation();
  const player = useAudioPlayer({ uri }, PLAYER_OPTIONS);
  const { isLoaded, playing, currentTime, didJustFinish, error } = useAudioPlayerStatus(player);
  const hasStartedRef = useRef(false);

  function reportFailure() {
    showToast(t("messages.voice.playbackFailed"), "danger");
    onEnd();
  }

  // On iOS, `play` throws while a phone call holds the audio session.
  function playNote() {
    try {
      player.play();
    } catch {
      reportFailure();
    }
  }

  const handleStatusChange = useEffectEvent(() => {
    if (error) {
      reportFailure();
    } else if (didJustFinish) {
      onEnd();
    } else if (isLoaded && !hasStartedRef.current) {
      hasStartedRef.current = true;
      player.seekTo(startPositionMs / SECOND_MS);
      playNote();
    }
  });
  useEffect(() => handleStatusChange(), [isLoaded, didJustFinish, error]);

  function togglePlayback() {
    if (!isLoaded) {
      onEnd();
    } else if (playing) {
      player.pause();
    } else {
      playNote();
    }
  }

  return (
    <VoiceControls
      positionMs={currentTime * SECOND_MS || startPositionMs}
      isPlaying={playing || !isLoaded}
      onToggle={togglePlayback}
      onSeek={(positionMs) => isLoaded && player.seekTo(positionMs / SECOND_MS)}
      {...controlProps}
    />
  );
}

/** `onPlayingChange` receives the id of the message that holds the chat's only player, or null. */
export function VoiceMessage({ message, isOwn, url, isPlaying, onPlayingChange, onLongPress }) {
  // The URL is fixed when playback starts, so that a renewed signature does not restart it.
  const [playback, setPlayback] = useState(null);
  const controlProps = { message, isOwn, onLongPress };

  async function startPlayback(startPositionMs) {
    await enablePlaybackMode();
    setPlayback({ uri: url, startPositionMs });
    onPlayingChange(message.id);
  }

  return (
    <Bubble isOwn={isOwn} accessible={false} onLongPress={onLongPress}>
      {isPlaying && playback ? (
        <VoicePlayer onEnd={() => onPlayingChange(null)} {...playback} {...controlProps} />
      ) : (
        <VoiceControls isDisabled={!url} onToggle={() => startPlayback(0)} onSeek={startPlayback} {...controlProps} />
      )}
    </Bubble>
  );
}
