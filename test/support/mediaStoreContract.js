import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "../../functions/domain/durations";

const CONTENT = "0123456789";

function putFile(url, { body = CONTENT, contentType = "image/jpeg" } = {}) {
  return fetch(url, { method: "PUT", headers: { "Content-Type": contentType }, body });
}

async function fetchText(url, headers) {
  const response = await fetch(url, { headers });
  return response.text();
}

async function signAtAge(ageMs, signUrl) {
  jest.useFakeTimers({ now: Date.now() - ageMs, advanceTimers: true });
  try {
    return await signUrl();
  } finally {
    jest.useRealTimers();
  }
}

/** Declares the tests that every MediaStore must pass. */
export function describeMediaStoreContract(mediaStore) {
  async function storeFile(prefix) {
    const key = `${prefix}/${randomUUID()}/1QcS-HQ_nh4/full.webp`;
    await mediaStore.write(key, Buffer.from(CONTENT), "image/webp");
    return key;
  }

  function signUpload(key = `uploads/${randomUUID()}`) {
    return mediaStore.createUploadUrl(key, { contentType: "image/jpeg", byteCount: 10 });
  }

  describe("a stored file", () => {
    test("is read back unchanged", async () => {
      expect(await mediaStore.read(await storeFile("private"))).toEqual(Buffer.from("0123456789"));
    });

    test("reads as null once removed", async () => {
      const key = await storeFile("public");

      await mediaStore.remove(key);

      expect(await mediaStore.read(key)).toBeNull();
    });

    test("can be removed twice", async () => {
      const key = await storeFile("public");
      await mediaStore.remove(key);

      await expect(mediaStore.remove(key)).resolves.toBeUndefined();
    });
  });

  describe("an unsigned URL", () => {
    test("serves a public file", async () => {
      expect(await fetchText(mediaStore.getPublicUrl(await storeFile("public")))).toBe("0123456789");
    });

    test.each([
      ["Content-Type", "image/webp"],
      ["Cache-Control", "public, max-age=86400, s-maxage=300, immutable"],
    ])("has the header %s: %s", async (name, expectedValue) => {
      const { headers } = await fetch(mediaStore.getPublicUrl(await storeFile("public")));

      expect(headers.get(name)).toBe(expectedValue);
    });

    test.each(["private", "uploads"])("is refused under %s/", async (prefix) => {
      expect(await fetch(mediaStore.getPublicUrl(await storeFile(prefix)))).toHaveProperty("status", 403);
    });

    test("stops serving a removed file", async () => {
      const key = await storeFile("public");

      await mediaStore.remove(key);

      expect(await fetch(mediaStore.getPublicUrl(key))).toHaveProperty("ok", false);
    });

    test("serves a file that is written again after its removal", async () => {
      const key = await storeFile("public");
      await mediaStore.remove(key);

      await mediaStore.write(key, Buffer.from(CONTENT), "image/webp");

      expect(await fetchText(mediaStore.getPublicUrl(key))).toBe("0123456789");
    });

    test("cannot overwrite a public file", async () => {
      expect(await putFile(mediaStore.getPublicUrl(await storeFile("public")))).toHaveProperty("ok", false);
    });
  });

  describe("a download URL", () => {
    test("serves a private file", async () => {
      expect(await fetchText(await mediaStore.createDownloadUrl(await storeFile("private")))).toBe("0123456789");
    });

    test("serves a byte range, which video players require", async () => {
      const url = await mediaStore.createDownloadUrl(await storeFile("private"));

      expect(await fetchText(url, { Range: "bytes=2-4" })).toBe("234");
    });

    test.each([
      [14, 200],
      [16, 403],
    ])("responds after %i minutes with status %i", async (ageMinutes, expectedStatus) => {
      const key = await storeFile("private");
      const url = await signAtAge(ageMinutes * MINUTE_MS, () => mediaStore.createDownloadUrl(key));

      expect(await fetch(url)).toHaveProperty("status", expectedStatus);
    });
  });

  describe("an upload URL", () => {
    test("stores the declared file", async () => {
      const key = `uploads/${randomUUID()}`;

      await putFile(await signUpload(key));

      expect(await mediaStore.read(key)).toEqual(Buffer.from("0123456789"));
    });

    test.each([
      ["byteCount", { body: "01234567890" }],
      ["contentType", { contentType: "text/html" }],
    ])("refuses a file with another %s", async (parameterName, file) => {
      expect(await putFile(await signUpload(), file)).toHaveProperty("status", 403);
    });

    test("is refused after 16 minutes", async () => {
      expect(await putFile(await signAtAge(16 * MINUTE_MS, signUpload))).toHaveProperty("status", 403);
    });
  });
}
