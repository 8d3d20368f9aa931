import { AppError } from "@core/lib/errors";
import { playHaptic } from "@core/lib/haptics";
import { useServices } from "@core/lib/services";
import { showErrorToast, showToast } from "@core/lib/toast";
import { SECOND_MS } from "@pleins-phares/functions/domain/durations";
import { MAX_VOICE_NOTE_DURATION_MS } from "@pleins-phares/functions/domain/media";
import { useNavigation } from "@react-navigation/native";
import { RecordingPresets, useAudioRecorder } from "expo-audio";
import pLimit from "p-limit";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { enablePlaybackMode, enableRecordingMode } from "./audioMode";
import { computeWaveform, convertToLevel } from "./voiceNotes";

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SAMPLE_INTERVAL_MS = 100;
const MIN_DURATION_MS = 700;

/**
 * Records a voice note and passes its message fields to `onRecorded`. `recording` is `{ durationMs, levels }`, or null.
 * At the duration limit the microphone stops, and the user still chooses to finish or cancel.
 */
export function useVoiceRecorder(onRecorded) {
  const { t } = useTranslation();
  const { audio } = useServices();
  const navigation = useNavigation();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [recording, setRecording] = useState(null);
  const [runInOrder] = useState(() => pLimit(1));
  const isRecording = recording !== null;

  // The finger can lift before the recorder has started, so a stop waits for the start.
  function enqueueOperation(operation) {
    runInOrder(async () => {
      try {
        await operation();
      } catch (error) {
        setRecording(null);
        showErrorToast(new AppError("recording_failed", "the audio recorder failed", { cause: error }));
        // Android refuses to prepare a recorder again until it has been stopped.
        await Promise.allSettled([stopRecorder()]);
      }
    });
  }

  async function stopRecorder() {
    try {
      return await audio.stopRecorder(recorder);
    } finally {
      await enablePlaybackMode();
    }
  }

  function startRecording() {
    playHaptic();
    setRecording({ durationMs: 0, levels: [] });
    enqueueOperation(async () => {
      await enableRecordingMode();
      // Without options, iOS overwrites the previous file, which may still be uploading.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record({ forDuration: MAX_VOICE_NOTE_DURATION_MS / SECOND_MS });
    });
  }

  function cancelRecording() {
    if (isRecording) {
      setRecording(null);
      enqueueOperation(stopRecorder);
    }
  }

  function finishRecording() {
    const { durationMs, levels } = recording;
    if (durationMs < MIN_DURATION_MS) {
      cancelRecording();
      showToast(t("messages.voice.tooShort"), "info");
      return;
    }
    setRecording(null);
    enqueueOperation(async () => {
      const file = await stopRecorder();
      onRecorded({ kind: "voice", file, duration_ms: durationMs, waveform: computeWaveform(levels) });
    });
  }

  const sampleRecorder = useEffectEvent(() => {
    const status = recorder.getStatus();
    if (status.isRecording) {
      const level = convertToLevel(status.metering);
      setRecording((current) => current && { durationMs: status.durationMillis, levels: [...current.levels, level] });
    }
    // After an interruption or a stay in the background, iOS resumes the recorder without `forDuration`.
    if (status.isRecording && status.durationMillis >= MAX_VOICE_NOTE_DURATION_MS) {
      enqueueOperation(stopRecorder);
    }
  });
  useEffect(() => {
    if (isRecording) {
      const timer = setInterval(() => sampleRecorder(), SAMPLE_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRecording]);

  const handleBlur = useEffectEvent(cancelRecording);
  useEffect(() => navigation.addListener("blur", () => handleBlur()), [navigation]);

  // Unmounting releases the native recorder, which stops it but leaves the audio mode as it is.
  const handleUnmount = useEffectEvent(() => isRecording && enqueueOperation(enablePlaybackMode));
  useEffect(() => () => handleUnmount(), []);

  return { recording, startRecording, finishRecording, cancelRecording };
}
