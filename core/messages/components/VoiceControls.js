import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDuration } from "../voiceNotes";
import { Waveform, WAVEFORM_WIDTH } from "./Waveform";

const SEEK_STEPS_MS = { increment: 5000, decrement: -5000 };
const SEEK_ACTIONS = Object.keys(SEEK_STEPS_MS).map((name) => ({ name }));

/** The play button, seekable waveform and time of a voice note. */
export function VoiceControls({
  message,
  isOwn,
  positionMs = 0,
  isPlaying = false,
  isDisabled = false,
  onToggle,
  onSeek,
  onLongPress,
}) {
  const { t } = useTranslation();
  const { duration_ms: durationMs, waveform } = message;
  const color = isOwn ? colors.textOnAccent : colors.accent;

  function seekWithinNote(requestedMs) {
    onSeek(Math.min(Math.max(requestedMs, 0), durationMs));
  }

  return (
    <Row gap={0} style={styles.controls}>
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        color={color}
        label={t(isPlaying ? "messages.voice.pause" : "messages.voice.play")}
        disabled={isDisabled}
        onPress={onToggle}
        onLongPress={onLongPress}
      />
      <View
        accessible
        role="slider"
        aria-label={t("messages.voice.position")}
        aria-valuetext={`${formatDuration(positionMs)} / ${formatDuration(durationMs)}`}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => seekWithinNote(positionMs + SEEK_STEPS_MS[nativeEvent.actionName])}
        onStartShouldSetResponder={() => !isDisabled}
        onResponderRelease={({ nativeEvent }) => seekWithinNote((nativeEvent.locationX / WAVEFORM_WIDTH) * durationMs)}
        style={styles.slider}
      >
        <Waveform levels={waveform} progress={positionMs / durationMs} color={color} />
      </View>
      <Text
        variant="caption"
        color={isOwn ? colors.textOnAccent : colors.textSecondary}
        align="right"
        maxFontSizeMultiplier={1.15}
        style={styles.time}
      >
        {formatDuration(positionMs || durationMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: 2, paddingRight: spacing.md },
  slider: { alignSelf: "stretch", justifyContent: "center" },
  time: { minWidth: 36, fontVariant: ["tabular-nums"] },
});
