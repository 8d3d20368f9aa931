import { setAudioModeAsync } from "expo-audio";

// iOS resets every field that a call omits, so both modes are complete.
const BASE_MODE = { playsInSilentMode: true, shouldRouteThroughEarpiece: false, interruptionMode: "doNotMix" };

export function enableRecordingMode() {
  return setAudioModeAsync({ ...BASE_MODE, allowsRecording: true });
}

/** The mode is shared by the whole app: left on recording, it would also degrade the sound of stories. */
export function enablePlaybackMode() {
  return setAudioModeAsync({ ...BASE_MODE, allowsRecording: false });
}
