import { parseMediaUrl } from "@pleins-phares/functions/domain/media";
import { File, Paths } from "expo-file-system";
import { requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";

export { convertToJpeg } from "./convertToJpeg";

/** Asks for the permission to pick files from `source`, "camera" or "photos", and resolves to whether it is granted. */
export async function requestAccess(source) {
  const requestPermission = source === "camera" ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  return (await requestPermission()).granted;
}

export async function getByteCount({ uri }) {
  return new File(uri).size;
}

/** Copies the stored media at `uri` to the cache directory, and resolves to the local file. */
export async function downloadFile({ uri, mimeType }) {
  const destination = new File(Paths.cache, `${parseMediaUrl(uri).mediaId}-${uri.split("/").at(-1)}`);
  const file = await File.downloadFileAsync(uri, destination, { idempotent: true });
  return { uri: file.uri, mimeType };
}

/** Sends a file as the body of a PUT request, and resolves to the response's `{ status }`. */
export function uploadFile({ uri, mimeType }, uploadUrl, { onProgress, signal }) {
  return new File(uri).upload(uploadUrl, {
    httpMethod: "PUT",
    headers: { "Content-Type": mimeType },
    sessionType: "foreground",
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}
