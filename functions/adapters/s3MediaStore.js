import { AwsClient } from "aws4fetch";
import { SECOND_MS } from "../domain/durations.js";
import { SIGNED_URL_LIFETIME_MS } from "../domain/media.js";

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_COUNT = 2;
const PRIVATE_CACHE_CONTROL = "private, max-age=86400, immutable";
/** The content of a key never changes. `s-maxage` bounds how long a shared cache serves hidden or deleted media. */
export const PUBLIC_CACHE_CONTROL = "public, max-age=86400, s-maxage=300, immutable";

function joinUrl(baseUrl, key) {
  return `${baseUrl.replace(/\/$/, "")}/${key}`;
}

/** A MediaStore over the S3 protocol. The bucket must allow anonymous reads of `public/` only, served at `publicUrl`. */
export function createS3MediaStore({ bucketUrl, publicUrl, region, accessKeyId, secretAccessKey }) {
  const client = new AwsClient({ service: "s3", region, accessKeyId, secretAccessKey, retries: RETRY_COUNT });

  async function signUrl(method, key, headers) {
    const url = `${joinUrl(bucketUrl, key)}?X-Amz-Expires=${SIGNED_URL_LIFETIME_MS / SECOND_MS}`;
    const request = await client.sign(url, { method, headers, aws: { signQuery: true, allHeaders: true } });
    return request.url;
  }

  // Resolves to the response's body, or to null when the object does not exist.
  async function requestObject(method, key, options) {
    const response = await client.fetch(joinUrl(bucketUrl, key), {
      method,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      ...options,
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      return body;
    }
    // A missing bucket has status 404 too.
    const [, errorCode] = body.toString().match(/<Code>(\w+)<\/Code>/) ?? [];
    if (errorCode === "NoSuchKey") {
      return null;
    }
    throw new Error(`S3 ${method} of key ${key} returned status ${response.status} and code ${errorCode}`);
  }

  return {
    getPublicUrl: (key) => joinUrl(publicUrl, key),
    createDownloadUrl: (key) => signUrl("GET", key),
    createUploadUrl: (key, { contentType, byteCount }) =>
      signUrl("PUT", key, { "Content-Type": contentType, "Content-Length": String(byteCount) }),
    read: (key) => requestObject("GET", key),
    async write(key, buffer, contentType) {
      const cacheControl = key.startsWith("public/") ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL;
      await requestObject("PUT", key, {
        body: buffer,
        headers: { "Content-Type": contentType, "Cache-Control": cacheControl },
      });
    },
    async remove(key) {
      await requestObject("DELETE", key);
    },
  };
}
