export { requestRecordingPermissionsAsync as requestPermission } from "expo-audio";

// In a browser, getRecordingPermissionsAsync prompts for the permission instead of only reading it.
export async function getPermission() {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return { status: state === "prompt" ? "undetermined" : state, granted: state === "granted" };
}

// The browser's recorder throws when it is stopped twice, which its duration timer would do.
export async function stopRecorder(recorder) {
  recorder.clearTimeouts();
  if (recorder.isRecording) {
    await recorder.stop();
  }
  return { uri: recorder.uri, mimeType: "audio/webm" };
}
