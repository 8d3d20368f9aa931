import { decodePin } from "../../functions/domain/mapPins";
import { endGatherings } from "../../functions/gatherings/endGatherings";
import { notifySavers } from "../../functions/gatherings/notifySavers";
import { runMaintenance } from "../../functions/runMaintenance";
import { BORDEAUX, buildGatheringInput, SAINT_PIERRE } from "../support/builders";
import { publishGathering } from "../support/gatherings";
import {
  context,
  createUsers,
  readCollection,
  readDocument,
  runCommand,
  uploadMedia,
  writeDocuments,
} from "../support/server";

jest.mock("firebase-functions/logger");

function updateGathering(userId, overrides, contextOverrides) {
  return runCommand(
    userId,
    "updateGathering",
    { gatheringId: "ride", gathering: buildGatheringInput(overrides) },
    contextOverrides,
  );
}

function cancelGathering(userId, contextOverrides) {
  return runCommand(userId, "cancelGathering", { gatheringId: "ride", cancellationReason: "Orage." }, contextOverrides);
}

async function readPinIds(region) {
  const { pins = {} } = await readDocument(`map_regions/${region}`);
  return Object.keys(pins);
}

beforeEach(() => createUsers("lea", "max"));

describe("createGathering", () => {
  test("publishes the gathering as the caller's, with counts at zero", async () => {
    await publishGathering("lea", "ride");

    expect(await readDocument("gatherings/ride")).toMatchObject({
      organiser_id: "lea",
      status: "published",
      like_count: 0,
      save_count: 0,
      is_hidden: false,
    });
  });

  test("derives the region and the time zone from the département", async () => {
    await publishGathering("lea", "ride", SAINT_PIERRE);

    expect(await readDocument("gatherings/ride")).toMatchObject({ region: "04", time_zone: "Indian/Reunion" });
  });

  test("adds a pin to the map document of the region", async () => {
    await publishGathering("lea", "ride");

    const { pins } = await readDocument("map_regions/84");
    expect(decodePin("ride", pins.ride)).toMatchObject({
      lat: 45.761,
      lng: 4.852,
      type: "moto",
      dept: "69",
      organiser_id: "lea",
    });
  });

  test("counts one gathering when Publish is tapped twice", async () => {
    await Promise.all([publishGathering("lea", "ride"), publishGathering("lea", "ride")]);

    expect(await readDocument("users/lea")).toMatchObject({ gathering_count: 1 });
  });

  test("keeps the edits made between a lost response and its retry", async () => {
    await publishGathering("lea", "ride");

    await publishGathering("lea", "ride", { title: "Balade des cols" });

    expect(await readCollection("gatherings")).toMatchObject([{ title: "Balade des cols" }]);
  });

  test("refuses the id of another organiser's gathering", async () => {
    await publishGathering("lea", "ride");

    await expect(publishGathering("max", "ride")).rejects.toMatchObject({ reason: "not_owner" });
  });

  test.each([
    [{ starts_at: "2027-04-08T08:00:00Z", ends_at: "2027-04-08T12:00:00Z" }, "start_in_past"],
    [{ dept: "33" }, "commune_mismatch"],
  ])("refuses %j", async (overrides, reason) => {
    await expect(publishGathering("lea", "ride", overrides)).rejects.toMatchObject({ reason });
  });

  test("accepts a typed commune for a postal code outside the table", async () => {
    await publishGathering("lea", "ride", { postal_code: "69399", commune: "Lyon Cedex 03" });

    expect(await readDocument("gatherings/ride")).toMatchObject({ commune: "Lyon Cedex 03", dept: "69" });
  });

  test("refuses a cover uploaded by another user", async () => {
    const { url } = await uploadMedia("max", "cover");

    await expect(publishGathering("lea", "ride", { cover_url: url })).rejects.toMatchObject({
      reason: "media_not_found",
    });
  });
});

describe("an organiser with 100 upcoming gatherings", () => {
  beforeEach(async () => {
    const fields = { organiser_id: "lea", status: "published" };
    await writeDocuments(
      Object.fromEntries(Array.from({ length: 99 }, (value, index) => [`gatherings/${index}`, fields])),
    );
    await publishGathering("lea", "ride");
  });

  test("cannot publish another", async () => {
    await expect(publishGathering("lea", "other")).rejects.toMatchObject({ reason: "gathering_limit_reached" });
  });

  test("can retry the last one", async () => {
    await expect(publishGathering("lea", "ride")).resolves.toBeNull();
  });
});

describe("updateGathering", () => {
  beforeEach(() => publishGathering("lea", "ride"));

  test("refuses anyone but the organiser", async () => {
    await expect(updateGathering("max")).rejects.toMatchObject({ reason: "not_owner" });
  });

  test("moves the pin when the region changes", async () => {
    await updateGathering("lea", BORDEAUX);

    expect([await readPinIds("84"), await readPinIds("75")]).toEqual([[], ["ride"]]);
  });

  test("accepts an edit of an ongoing gathering that keeps its start", async () => {
    await updateGathering("lea", { title: "Balade des cols" }, { now: new Date("2027-04-11T08:00:00Z") });

    expect(await readDocument("gatherings/ride")).toMatchObject({ title: "Balade des cols" });
  });

  test("refuses a cancelled gathering", async () => {
    await cancelGathering("lea");

    await expect(updateGathering("lea")).rejects.toMatchObject({ reason: "gathering_cancelled" });
  });
});

describe("cancelGathering", () => {
  beforeEach(() => publishGathering("lea", "ride"));

  test("stores the status and the reason", async () => {
    await cancelGathering("lea");

    expect(await readDocument("gatherings/ride")).toMatchObject({ status: "cancelled", cancellation_reason: "Orage." });
  });

  test("removes the pin", async () => {
    await cancelGathering("lea");

    expect(await readPinIds("84")).toEqual([]);
  });

  test("records one event when it is repeated", async () => {
    await cancelGathering("lea");
    await cancelGathering("lea");

    expect(await readCollection("gatherings/ride/events")).toHaveLength(1);
  });

  test("refuses anyone but the organiser", async () => {
    await expect(cancelGathering("max")).rejects.toMatchObject({ reason: "not_owner" });
  });

  test("refuses a gathering that has ended", async () => {
    await expect(cancelGathering("lea", { now: new Date("2027-04-12T00:00:00Z") })).rejects.toMatchObject({
      reason: "gathering_ended",
    });
  });
});

describe("notifySavers", () => {
  let event;

  beforeEach(async () => {
    await publishGathering("lea", "ride", {
      ...SAINT_PIERRE,
      title: '<b>Rasso</b> & "café" 🏁',
      starts_at: "2027-07-04T05:00:00Z",
      ends_at: "2027-07-04T09:00:00Z",
    });
    await runCommand("max", "setReaction", { type: "gathering_save", targetId: "ride", isActive: true });
    await runCommand("lea", "setReaction", { type: "gathering_save", targetId: "ride", isActive: true });
    await cancelGathering("lea");
    [event] = await readCollection("gatherings/ride/events");
  });

  test("pushes once to each saver but the organiser when the event is delivered twice", async () => {
    await Promise.all([notifySavers(context, event), notifySavers(context, event)]);

    expect(await readCollection("recorded_pushes")).toMatchObject([{ user_id: "max" }]);
  });

  test("writes the title as typed and the time of the gathering's zone", async () => {
    await notifySavers(context, event);

    const [{ payload }] = await readCollection("recorded_pushes");
    expect(payload).toMatchObject({
      title: 'Annulé\u00a0: <b>Rasso</b> & "café" 🏁',
      body: "Prévu dim. 4 juil., 9\u00a0h (heure de La Réunion). Orage.",
    });
  });

  test.each([
    ["gathering_cancelled", 1],
    ["gathering_announcement", 0],
  ])("across a block, pushes an event of type %s %i times", async (type, expectedCount) => {
    await runCommand("max", "blockUser", { otherUserId: "lea" });

    await notifySavers(context, { ...event, type });

    expect(await readCollection("recorded_pushes")).toHaveLength(expectedCount);
  });

  test("succeeds when the push fails", async () => {
    const push = { send: jest.fn().mockRejectedValue(new Error("channel unavailable")) };

    await expect(notifySavers({ ...context, push }, event)).resolves.toBeUndefined();
  });
});

test.each([
  ["2027-04-11T14:29:00Z", "published", ["ride"]],
  ["2027-04-11T14:30:00Z", "ended", []],
])("maintenance at %s leaves a gathering %s", async (now, expectedStatus, expectedPinIds) => {
  await publishGathering("lea", "ride");

  await runMaintenance({ ...context, now: new Date(now) });

  expect(await readDocument("gatherings/ride")).toMatchObject({ status: expectedStatus });
  expect(await readPinIds("84")).toEqual(expectedPinIds);
});

test("maintenance does not end a gathering that is extended between its query and its commit", async () => {
  await publishGathering("lea", "ride");
  const batch = context.db.batch();
  jest.spyOn(context.db, "batch").mockReturnValueOnce(batch);
  jest.spyOn(batch, "commit").mockImplementationOnce(async () => {
    await updateGathering("lea", { ends_at: "2027-04-11T16:00:00Z" });
    return batch.commit();
  });

  await Promise.allSettled([endGatherings({ ...context, now: new Date("2027-04-11T14:30:00Z") })]);

  expect(await readDocument("gatherings/ride")).toMatchObject({
    status: "published",
    ends_at: new Date("2027-04-11T16:00:00Z"),
  });
});
