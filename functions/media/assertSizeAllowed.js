import { findSizeViolation } from "../domain/media.js";
import { CommandError } from "../lib/CommandError.js";

export function assertSizeAllowed({ contentType, byteCount }) {
  const reason = findSizeViolation({ contentType, byteCount });
  if (reason) {
    throw new CommandError(reason, `byteCount ${byteCount} exceeds the limit for contentType ${contentType}`);
  }
}
