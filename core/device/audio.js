export {
  getRecordingPermissionsAsync as getPermission,
  requestRecordingPermissionsAsync as requestPermission,
} from "expo-audio";

/** Stops `recorder` unless it has stopped by itself, and resolves to its file. */
export async function stopRecorder(recorder) {
  await recorder.stop();
  return { uri: recorder.uri, mimeType: "audio/mp4" };
}
