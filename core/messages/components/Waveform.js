import { MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from "@pleins-phares/functions/domain/messages";
import { radius } from "@themes";
import { StyleSheet, View } from "react-native";

const BAR_WIDTH = 3;
const BAR_GAP = 2;
const MAX_BAR_HEIGHT = 26;

export const WAVEFORM_WIDTH = WAVEFORM_BAR_COUNT * (BAR_WIDTH + BAR_GAP) - BAR_GAP;

/** Draws one bar per level. The bars after `progress`, from 0 to 1, are dimmed. */
export function Waveform({ levels, progress = 1, color }) {
  return (
    <View style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: (level / MAX_WAVEFORM_LEVEL) * MAX_BAR_HEIGHT, backgroundColor: color },
            index >= progress * levels.length && styles.dimmed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: "row", alignItems: "center", gap: BAR_GAP, pointerEvents: "none" },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radius.full },
  dimmed: { opacity: 0.45 },
});
