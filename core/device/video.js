import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import pTimeout from "p-timeout";

const LOAD_TIMEOUT_MS = 15_000;
const POSTER_SIZE = { maxWidth: 1280, maxHeight: 1280 };

// On iOS, a player returns no thumbnail until it has loaded its source.
function waitUntilReady(player) {
  return new Promise((resolve, reject) => {
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "readyToPlay") {
        resolve();
      } else if (status === "error") {
        reject(new Error(`player failed to load its source: ${error?.message}`));
      }
    });
  });
}

async function saveFirstFrame(player) {
  const [frame] = await player.generateThumbnailsAsync([0], POSTER_SIZE);
  const context = ImageManipulator.manipulate(frame);
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG });
  [image, context, frame].forEach((sharedObject) => sharedObject.release());
  return { uri, width, height, mimeType: "image/jpeg" };
}

/** Resolves to the `durationMs` of a local video and to its `poster`, the first frame as an image file. */
export async function inspectVideo({ uri }) {
  const player = createVideoPlayer(uri);
  try {
    await pTimeout(waitUntilReady(player), { milliseconds: LOAD_TIMEOUT_MS });
    return { durationMs: player.duration * 1000, poster: await saveFirstFrame(player) };
  } finally {
    player.release();
  }
}
