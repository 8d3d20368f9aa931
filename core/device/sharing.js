import { Directory, File, Paths } from "expo-file-system";
import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

export function shareText(message) {
  return Share.share({ message });
}

export function shareLink({ message, url }) {
  // Android ignores the separate `url` field of Share.share.
  return shareText(`${message}\n${url}`);
}

function getSharedDirectory() {
  return new Directory(Paths.cache, "shared-files");
}

/** The file outlives the share sheet, because an Android app can read it after the sheet has closed. */
export async function shareJsonFile({ fileName, json }) {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

export function removeSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/** Opens the phone's map app on a destination. */
export function openDirections({ lat, lng }) {
  return openURL(
    Platform.OS === "ios" ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`,
  );
}
