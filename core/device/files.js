import { File } from "expo-file-system";

export { convertToJpeg } from "./convertToJpeg";

export async function getByteCount({ uri }) {
  return new File(uri).size;
}

/** Sends a file as the body of a PUT request, and resolves to the response's `{ status }`. */
export function uploadFile({ uri, mimeType }, uploadUrl, onProgress) {
  return new File(uri).upload(uploadUrl, {
    httpMethod: "PUT",
    headers: { "Content-Type": mimeType },
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}
