import { readFile } from "node:fs/promises";
import { commands } from "../../functions/commands.js";
import { findDocument } from "../../functions/lib/documents.js";
import { mediaProcessingCommands } from "../../functions/media/commands.js";
import { getTestUserId } from "../testLogins.js";

const ALL_COMMANDS = { ...commands, ...mediaProcessingCommands };

export function readArtwork(artworkName) {
  return readFile(`dev/seed/media/${artworkName}.jpg`);
}

export function createSeeder(context) {
  /** Runs a command's schema and handler as `handle`, without its rate limit. `now` backdates it. */
  async function runCommand(handle, name, input, now = context.now) {
    const { handler, schema } = ALL_COMMANDS[name];
    const userId = getTestUserId(handle);
    const user = await findDocument(context.db.doc(`users/${userId}`));
    return handler({ ...context, userId, user, token: { role: user?.role }, now }, schema.parse(input));
  }

  async function uploadMedia(handle, kind, buffer, contentType = "image/jpeg") {
    const { mediaId } = await runCommand(handle, "createUpload", { kind, contentType, byteCount: buffer.length });
    await context.mediaStore.write(`uploads/${mediaId}`, buffer);
    const { url } = await runCommand(handle, "finalizeUpload", { mediaId });
    return url;
  }

  return { context, now: context.now, runCommand, uploadMedia };
}
