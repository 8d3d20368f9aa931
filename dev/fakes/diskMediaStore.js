import { createHmac } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { SIGNED_URL_LIFETIME_MS } from "../../functions/domain/media.js";

const SIGNING_KEY = "development-only";

export function computeSignature({ method, key, expiresAt, contentType = "", byteCount = "" }) {
  return createHmac("sha256", SIGNING_KEY)
    .update([method, key, expiresAt, contentType, byteCount].join("\n"))
    .digest("hex");
}

/** A MediaStore that keeps its files in `directory`, which mediaServer.js serves at `baseUrl`. */
export function createDiskMediaStore({ directory, baseUrl }) {
  function signUrl(request) {
    const expiresAt = Date.now() + SIGNED_URL_LIFETIME_MS;
    return `${baseUrl}/${request.key}?expiresAt=${expiresAt}&signature=${computeSignature({ ...request, expiresAt })}`;
  }

  return {
    getPublicUrl: (key) => `${baseUrl}/${key}`,
    createDownloadUrl: async (key) => signUrl({ method: "GET", key }),
    createUploadUrl: async (key, { contentType, byteCount }) => signUrl({ method: "PUT", key, contentType, byteCount }),
    async read(key) {
      const filePath = path.join(directory, key);
      return existsSync(filePath) ? readFile(filePath) : null;
    },
    async write(key, buffer) {
      const filePath = path.join(directory, key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, buffer);
    },
    remove: (key) => rm(path.join(directory, key), { force: true }),
  };
}
