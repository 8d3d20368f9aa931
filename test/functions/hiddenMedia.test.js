import { getRenditionUrl, parseMediaUrl } from "../../functions/domain/media";
import { maintainCases } from "../../functions/moderation/maintainCases";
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
import { context, runCommand, uploadMedia } from "../support/server";
import { publishStory, signStoryMedia } from "../support/storyCommands";

let photoUrl;

async function fetchStatus(url) {
  return (await fetch(url, { method: "HEAD" })).status;
}

async function fetchEvidenceStatus() {
  const { id: caseId } = await readCase("vehicle");
  const { content } = await runAsModerator("getCaseDetail", { caseId });
  return fetchStatus(content.image_urls[0]);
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
    await maintainStories({ ...context, now: new Date("2027-04-09T08:00:00Z") });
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
  const mediaStore = { ...context.mediaStore, [method]: () => Promise.reject(new Error("unreachable")) };
  await expect(decideCase("vehicle", "hide", { mediaStore })).rejects.toThrow("unreachable");

  await maintainCases(context);

  expect([await fetchStatus(photoUrl), await fetchEvidenceStatus()]).toEqual([404, 200]);
});

test("a moderator still sees a photo whose private copy could not be written", async () => {
  const mediaStore = { ...context.mediaStore, write: () => Promise.reject(new Error("unreachable")) };

  await expect(decideCase("vehicle", "hide", { mediaStore })).rejects.toThrow("unreachable");

  expect(await fetchEvidenceStatus()).toBe(200);
});

test("a photo that is restored while its files are being hidden stays served", async () => {
  let restoration;
  async function removeAfterRestoration(key) {
    restoration ??= decideCase("vehicle", "restore");
    await restoration;
    await context.mediaStore.remove(key);
  }

  await decideCase("vehicle", "hide", { mediaStore: { ...context.mediaStore, remove: removeAfterRestoration } });

  expect(await fetchStatus(photoUrl)).toBe(200);
});
