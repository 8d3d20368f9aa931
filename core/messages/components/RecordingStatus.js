import { Icon } from "@core/components/ui/Icon";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { MAX_VOICE_NOTE_DURATION_MS } from "@pleins-phares/functions/domain/media";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDuration } from "../voiceNotes";
import { Waveform } from "./Waveform";

const VISIBLE_LEVEL_COUNT = 48;
const SILENT_LEVELS = new Array(VISIBLE_LEVEL_COUNT).fill(0);
const WARNING_DURATION_MS = MAX_VOICE_NOTE_DURATION_MS - 10_000;

/** Covers the text input with the timer and the live level of a `recording`. */
export function RecordingStatus({ recording, isHandsFree, onCancel }) {
  const { t } = useTranslation();
  const isNearLimit = recording.durationMs >= WARNING_DURATION_MS;
  return (
    <Row style={styles.status}>
      <View style={styles.indicator} />
      <Text role="timer" variant="strong" color={isNearLimit ? colors.danger : colors.textPrimary} style={styles.timer}>
        {formatDuration(recording.durationMs)}
        {isNearLimit && ` / ${formatDuration(MAX_VOICE_NOTE_DURATION_MS)}`}
      </Text>
      <View style={styles.levels}>
        <Waveform levels={[...SILENT_LEVELS, ...recording.levels].slice(-VISIBLE_LEVEL_COUNT)} color={colors.accent} />
      </View>
      {isHandsFree ? (
        <IconButton icon="trash-outline" color={colors.danger} label={t("messages.voice.cancel")} onPress={onCancel} />
      ) : (
        <Row gap={0} style={styles.hint}>
          <Icon name="chevron-back" size={16} color={colors.textSecondary} />
          <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.hintText}>
            {t("messages.voice.slideToCancel")}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: {
    position: "absolute",
    inset: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  indicator: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.like },
  timer: { fontVariant: ["tabular-nums"] },
  levels: { flex: 1, flexDirection: "row", justifyContent: "flex-end", overflow: "hidden" },
  hint: { flexShrink: 1, paddingRight: spacing.md },
  hintText: { flexShrink: 1 },
});
