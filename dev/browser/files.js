export { convertToJpeg } from "@core/device/convertToJpeg";

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

export async function requestAccess(source) {
  return localStorage.getItem(`preview.${source}Permission`) !== "denied";
}

export async function getByteCount({ uri }) {
  const blob = await readBlob(uri);
  return blob.size;
}

export async function downloadFile({ uri, mimeType }) {
  return { uri: URL.createObjectURL(await readBlob(uri)), mimeType };
}

export async function uploadFile({ uri, mimeType }, uploadUrl, { onProgress, signal }) {
  const blob = await readBlob(uri);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("PUT", uploadUrl);
    request.setRequestHeader("Content-Type", mimeType);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status });
    request.onerror = () => reject(new Error(`PUT to uploadUrl ${uploadUrl} failed`));
    request.onabort = request.onerror;
    signal?.addEventListener("abort", () => request.abort());
    request.send(blob);
  });
}
