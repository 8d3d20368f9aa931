// A file is `{ uri, mimeType, width?, height?, durationMs?, isRemote? }`. The `uri` of a remote file is a media URL.
import { AppError } from "@core/lib/errors";
import { assertOnline, sendRequest } from "@core/lib/network";
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import {
  exceedsDuration,
  findSizeViolation,
  MAX_VIDEO_DURATION_MS,
  MEDIA_KINDS,
} from "@pleins-phares/functions/domain/media";

const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

function isPhoto({ mimeType }, kind) {
  const isAcceptedGif = mimeType === "image/gif" && MEDIA_KINDS[kind].mediaTypes.includes("gif");
  return mimeType.startsWith("image/") && !isAcceptedGif;
}

function assertWithinLimits({ mimeType, durationMs }, byteCount) {
  if (mimeType.startsWith("video/") && exceedsDuration(durationMs, MAX_VIDEO_DURATION_MS)) {
    throw new AppError(
      "video_too_long",
      `durationMs ${durationMs} exceeds MAX_VIDEO_DURATION_MS ${MAX_VIDEO_DURATION_MS}`,
    );
  }
  const reason = findSizeViolation({ contentType: mimeType, byteCount });
  if (reason) {
    throw new AppError(reason, `byteCount ${byteCount} exceeds the limit for mimeType ${mimeType}`);
  }
}

function assertNotCancelled(file, signal) {
  if (signal?.aborted) {
    throw new AppError("upload_cancelled", `signal was aborted during the upload of uri ${file.uri}`);
  }
}

function runTransfer(file, request, signal) {
  return sendRequest(request, TRANSFER_TIMEOUT_MS).catch((error) => {
    assertNotCancelled(file, signal);
    throw new AppError("upload_failed", `transfer of uri ${file.uri} was interrupted`, { cause: error });
  });
}

/** The app's side of media storage. `files` is the device adapter of that name. */
export function createMediaStore(session, files) {
  function downloadFile(file) {
    return runTransfer(file, () => files.downloadFile(file));
  }

  async function uploadFile(file, uploadUrl, options) {
    const { status } = await runTransfer(file, () => files.uploadFile(file, uploadUrl, options), options.signal);
    if (status !== 200) {
      throw new AppError("upload_failed", `transfer of uri ${file.uri} ended with status ${status}`);
    }
  }

  return {
    /** Resolves to the URL of the stored media. `kind` is a key of MEDIA_KINDS; `onProgress` receives 0 to 1. */
    async upload(sourceFile, kind, { masks = [], onProgress = () => {}, signal } = {}) {
      assertOnline();
      const localFile = sourceFile.isRemote ? await downloadFile(sourceFile) : sourceFile;
      const file = isPhoto(localFile, kind) ? await files.convertToJpeg(localFile) : localFile;
      const byteCount = await files.getByteCount(file);
      assertWithinLimits(file, byteCount);

      const { mediaId, uploadUrl } = await session.runCommand("createUpload", {
        kind,
        contentType: file.mimeType,
        byteCount,
      });
      await uploadFile(file, uploadUrl, { onProgress, signal });
      const { url } = await session.runMediaCommand("finalizeUpload", { mediaId, masks });
      assertNotCancelled(file, signal);
      return url;
    },

    /** Deletes media that no document shows. */
    remove(url) {
      return session.runCommand("removeUpload", { url });
    },
  };
}
