import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";

export function shareText(message) {
  return Share.share({ message });
}

export function shareLink({ message, url }) {
  // Android ignores the separate `url` field of Share.share.
  return shareText(`${message}\n${url}`);
}

/** Opens the phone's map app on a destination. */
export function openDirections({ lat, lng }) {
  return openURL(
    Platform.OS === "ios" ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`,
  );
}
