function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement("video");
    // Chromium draws an empty frame from a detached video until it has completed a seek.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`uri ${uri} could not be decoded: ${video.error.message}`));
    video.src = uri;
  });
}

export async function inspectVideo({ uri }) {
  const video = await loadVideo(uri);
  const size = { width: video.videoWidth, height: video.videoHeight };
  const canvas = Object.assign(document.createElement("canvas"), size);
  canvas.getContext("2d").drawImage(video, 0, 0);
  return {
    // A streamed WebM declares no duration; the server measures it.
    durationMs: Number.isFinite(video.duration) ? video.duration * 1000 : 0,
    poster: { uri: canvas.toDataURL("image/jpeg"), mimeType: "image/jpeg", ...size },
  };
}
