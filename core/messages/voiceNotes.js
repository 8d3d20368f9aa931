import { SECOND_MS } from "@pleins-phares/functions/domain/durations";
import { MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from "@pleins-phares/functions/domain/messages";

const SILENCE_DECIBELS = -50;

/** Converts the recorder's metering, in dBFS, to a level from 0 to MAX_WAVEFORM_LEVEL. */
export function convertToLevel(decibels = SILENCE_DECIBELS) {
  const fraction = Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
  return Math.round(fraction * MAX_WAVEFORM_LEVEL);
}

function computeMeanLevel(levels) {
  return Math.round(levels.reduce((sum, level) => sum + level, 0) / levels.length);
}

/** Resamples the one or more `levels` of a recording to WAVEFORM_BAR_COUNT bars. */
export function computeWaveform(levels) {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (value, index) =>
    computeMeanLevel(levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
}

/** "0:18". */
export function formatDuration(durationMs) {
  const seconds = Math.round(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
