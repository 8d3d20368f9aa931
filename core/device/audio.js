import { setIsAudioActiveAsync } from "expo-audio";
import { Platform } from "react-native";

export {
  getRecordingPermissionsAsync as getPermission,
  requestRecordingPermissionsAsync as requestPermission,
} from "expo-audio";

/** Stops `recorder` unless it has stopped by itself, and resolves to its file. */
export async function stopRecorder(recorder) {
  await recorder.stop();
  // iOS resumes the music that the recording interrupted only once the session is inactive.
  // On Android, this call would disable playback.
  if (Platform.OS === "ios") {
    await setIsAudioActiveAsync(false).catch(console.error);
  }
  return { uri: recorder.uri, mimeType: "audio/mp4" };
}
