import { AppError } from "@core/lib/errors";
import { MAX_IMAGE_EDGE_PIXELS } from "@pleins-phares/functions/domain/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import pLimit from "p-limit";

const JPEG_QUALITY = 0.85;
// A decoded 12-megapixel photo takes 48 MB of memory.
const limitConcurrency = pLimit(2);

async function encodeJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_IMAGE_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_IMAGE_EDGE_PIXELS } : { height: MAX_IMAGE_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri: file.uri, width: file.width, height: file.height, mimeType: "image/jpeg" };
  } catch (error) {
    throw new AppError("media_corrupt", `uri ${uri} could not be decoded as an image`, { cause: error });
  } finally {
    context.release();
  }
}

/** Converts a photo of any format that the phone decodes, HEIC included, to a JPEG of at most MAX_IMAGE_EDGE_PIXELS. */
export function convertToJpeg(file) {
  return limitConcurrency(encodeJpeg, file);
}
