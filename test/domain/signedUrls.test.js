import { fetchSignedUrls, getSignedUrls } from "@core/media/signedUrls";
import { MINUTE_MS } from "../../functions/domain/durations";

const PHOTO = { id: "photo", media_url: "private/photo/full.webp" };
const VOICE_NOTE = { id: "voice", media_url: "private/voice/full.mp4" };
let session;
let signUrls;

beforeEach(async () => {
  jest.useFakeTimers();
  const cache = new Map();
  session = { getStore: () => cache };
  signUrls = jest.fn(async (documents) =>
    Object.fromEntries(documents.map(({ id }) => [id, { url: `${id}?signature` }])),
  );
  await fetchSignedUrls(session, [PHOTO], signUrls);
});

afterEach(() => jest.useRealTimers());

test("requests only the documents that are not signed yet", async () => {
  await fetchSignedUrls(session, [VOICE_NOTE, PHOTO], signUrls);

  expect(signUrls).toHaveBeenLastCalledWith([VOICE_NOTE]);
});

test("resolves to both the cached and the new URLs", async () => {
  expect(await fetchSignedUrls(session, [VOICE_NOTE, PHOTO], signUrls)).toEqual({
    photo: { url: "photo?signature" },
    voice: { url: "voice?signature" },
  });
});

test("renews a URL after 10 of its 15 minutes", async () => {
  jest.advanceTimersByTime(10 * MINUTE_MS);

  await fetchSignedUrls(session, [PHOTO], signUrls);

  expect(signUrls.mock.calls).toEqual([[[PHOTO]], [[PHOTO]]]);
});

test("does not return an expired URL", () => {
  jest.advanceTimersByTime(15 * MINUTE_MS);

  expect(getSignedUrls(session, [PHOTO])).toEqual({});
});
