import { getRenditionUrl, parseMediaUrl } from "../../functions/domain/media";
import { runMaintenance } from "../../functions/runMaintenance";
import { maintainStories } from "../../functions/stories/maintainStories";
import { completeDeletion, searchMediaStore } from "../support/account";
import {
  createCommunity,
  decideCase,
  publishVehicle,
  readCase,
  reportTarget,
  runAsModerator,
  suspendLea,
} from "../support/moderationCommands";
import { context, readCollection, readDocument, runCommand, uploadMedia } from "../support/server";
import { publishStory, signStoryMedia } from "../support/storyCommands";

// A failed move is logged.
jest.mock("firebase-functions/logger");

const ONE_DAY_LATER = new Date("2027-04-09T08:00:00Z");

let photoUrl;

async function fetchStatus(url) {
  return (await fetch(url, { method: "HEAD" })).status;
}

async function fetchEvidenceStatus() {
  const { id: caseId } = await readCase("vehicle");
  const { content } = await runAsModerator("getCaseDetail", { caseId });
  return fetchStatus(content.image_urls[0]);
}

async function countHiddenMedia() {
  return (await readCollection("media")).filter((media) => media.is_hidden).length;
}

/** Returns a MediaStore whose `method` fails for the files of `url`. */
function createFailingStore(method, url) {
  const { mediaId } = parseMediaUrl(url);
  return {
    ...context.mediaStore,
    [method]: (key, ...args) =>
      key.includes(mediaId) ? Promise.reject(new Error("unreachable")) : context.mediaStore[method](key, ...args),
  };
}

/** Returns a MediaStore that completes `action` once, before any call of its `method`. */
function createInterruptedStore(method, action) {
  let completion;
  return {
    ...context.mediaStore,
    async [method](...args) {
      completion ??= action();
      await completion;
      return context.mediaStore[method](...args);
    },
  };
}

beforeEach(async () => {
  await createCommunity();
  ({ url: photoUrl } = await uploadMedia("lea", "vehicle_photo"));
  await publishVehicle("ducati", { photo_urls: [photoUrl] });
  await reportTarget("vehicle");
});

describe("the photo of a hidden vehicle", () => {
  beforeEach(() => decideCase("vehicle", "hide"));

  test.each(["thumbnail", "full"])("is no longer served as its public %s rendition", async (rendition) => {
    expect(await fetchStatus(getRenditionUrl(photoUrl, rendition))).toBe(404);
  });

  test("is still shown to a moderator", async () => {
    expect(await fetchEvidenceStatus()).toBe(200);
  });

  test("is served again once restored", async () => {
    await decideCase("vehicle", "restore");

    expect(await fetchStatus(photoUrl)).toBe(200);
  });

  test("cannot be published again", () =>
    expect(publishVehicle("monster", { photo_urls: [photoUrl] })).rejects.toMatchObject({ reason: "media_not_found" }));

  test("is in its owner's data export", async () => {
    const { json } = await runCommand("lea", "exportAccountData");

    expect(await fetchStatus(JSON.parse(json).media[0].download_url)).toBe(200);
  });

  test("is deleted with its owner's account", async () => {
    await completeDeletion("lea");

    expect(searchMediaStore([parseMediaUrl(photoUrl).mediaId])).toEqual([]);
  });
});

describe("the photo of a reported vehicle that its owner deletes", () => {
  beforeEach(() => runCommand("lea", "deleteVehicle", { vehicleId: "ducati" }));

  test("is no longer served", async () => {
    expect(await fetchStatus(photoUrl)).toBe(404);
  });

  test("is still shown to a moderator", async () => {
    expect(await fetchEvidenceStatus()).toBe(200);
  });
});

describe("the photo of an expired public story", () => {
  let storyUrl;

  beforeEach(async () => {
    storyUrl = await publishStory("lea", "sunrise");
    await maintainStories({ ...context, now: ONE_DAY_LATER });
  });

  test("is no longer served", async () => {
    expect(await fetchStatus(storyUrl)).toBe(404);
  });

  test("is still shown to its author", async () => {
    const [{ thumbnailUrl }] = await signStoryMedia("lea", ["sunrise"]);

    expect(await fetchStatus(thumbnailUrl)).toBe(200);
  });
});

test("a photo is served for as long as a visible document shows it", async () => {
  await publishVehicle("monster", { photo_urls: [photoUrl] });

  await decideCase("vehicle", "hide");

  expect(await fetchStatus(photoUrl)).toBe(200);
});

test("a suspension hides the avatar and the photos of the account", async () => {
  const { url: avatarUrl } = await uploadMedia("lea", "avatar");
  await runCommand("lea", "updateProfile", { avatar_url: avatarUrl });

  await suspendLea();

  expect([await fetchStatus(avatarUrl), await fetchStatus(photoUrl)]).toEqual([404, 404]);
});

test.each(["write", "remove"])("maintenance hides the photo after a failed MediaStore %s", async (method) => {
  await decideCase("vehicle", "hide", { mediaStore: createFailingStore(method, photoUrl) });

  await runMaintenance(context);

  expect([await fetchStatus(photoUrl), await fetchEvidenceStatus()]).toEqual([404, 200]);
});

test("maintenance hides the photo of a reported vehicle that was deleted while the MediaStore failed", async () => {
  const mediaStore = createFailingStore("write", photoUrl);
  await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" }, { mediaStore });

  await runMaintenance(context);

  expect(await fetchStatus(photoUrl)).toBe(404);
});

test("a moderator still sees a photo whose private copy could not be written", async () => {
  await decideCase("vehicle", "hide", { mediaStore: createFailingStore("write", photoUrl) });

  expect(await fetchEvidenceStatus()).toBe(200);
});

test("maintenance does not move a hidden photo again", async () => {
  await decideCase("vehicle", "hide");
  const remove = jest.fn();

  await runMaintenance({ ...context, mediaStore: { ...context.mediaStore, remove } });

  expect(remove).not.toHaveBeenCalled();
});

test.each([
  ["restored", "remove", () => decideCase("vehicle", "restore")],
  ["published again", "write", () => publishVehicle("monster", { photo_urls: [photoUrl] })],
])("a photo that is %s while its files are being hidden stays served", async (description, method, action) => {
  await decideCase("vehicle", "hide", { mediaStore: createInterruptedStore(method, action) });

  expect(await fetchStatus(photoUrl)).toBe(200);
});

test("an account that is deleted while its photo is being hidden leaves no file", async () => {
  await decideCase("vehicle", "hide", { mediaStore: createInterruptedStore("write", () => completeDeletion("lea")) });

  expect(searchMediaStore([parseMediaUrl(photoUrl).mediaId])).toEqual([]);
});

describe("a story whose file cannot be moved", () => {
  let maintenanceError;

  beforeEach(async () => {
    const mediaStore = createFailingStore("read", await publishStory("lea", "sunrise"));
    await publishStory("max", "sunset");
    maintenanceError = await runMaintenance({ ...context, mediaStore, now: ONE_DAY_LATER }).catch((error) => error);
  });

  test("expires", async () => {
    expect(await readDocument("stories/sunrise")).toMatchObject({ is_expired: true });
  });

  test("does not keep the media of another expired story served", async () => {
    expect(await countHiddenMedia()).toBe(1);
  });

  test("fails the maintenance run, which alerts the operator", () => {
    expect(maintenanceError.errors).toMatchObject([{ message: "1 of 2 media moves failed" }]);
  });
});

test("a suspension moves 12 photos, and leaves the others to maintenance", async () => {
  const uploads = await Promise.all(Array.from({ length: 12 }, () => uploadMedia("lea", "vehicle_photo")));
  const urls = uploads.map(({ url }) => url);
  await publishVehicle("monster", { photo_urls: urls.slice(0, 6) });
  await publishVehicle("panigale", { photo_urls: urls.slice(6) });

  await suspendLea();
  const initialCount = await countHiddenMedia();
  await runMaintenance(context);

  expect([initialCount, await countHiddenMedia()]).toEqual([12, 13]);
});
