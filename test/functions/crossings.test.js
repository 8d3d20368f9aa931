import { removeUserCrossingData } from "../../functions/crossings/removeCrossingData";
import { runMaintenance } from "../../functions/runMaintenance";
import { NOW } from "../support/builders";
import {
  createConsentingUsers,
  ECULLY_CELL,
  listCrossingIds,
  LYON_CELL,
  sendPing,
  setCrossingsEnabled,
} from "../support/crossings";
import { context, createUsers, readCollection, readDocument, runCommand } from "../support/server";

const GENEVA_CELL = "u0hqgg";
// 392 km from LYON_CELL.
const PARIS_CELL = "u09tvw";
// 18 km from PARIS_CELL.
const VERSAILLES_CELL = "u09t8k";
const REUNION_CELL = "mhr3jy";

/** Runs `action` between the reads and the writes of the next scan that finds someone. */
function interruptNextScan(action) {
  const writer = context.db.bulkWriter();
  const closeWriter = writer.close.bind(writer);
  writer.close = () => action().then(closeWriter);
  jest.spyOn(context.db, "bulkWriter").mockReturnValueOnce(writer);
}

async function restartCrossings(userId) {
  await setCrossingsEnabled(userId, false);
  await setCrossingsEnabled(userId, true);
}

beforeEach(() => createConsentingUsers("lea", "max"));

describe("consent", () => {
  test("is recorded with its time", async () => {
    expect(await readDocument("users/lea/private/consents")).toMatchObject({
      crossings_enabled: true,
      crossings_consented_at: NOW,
    });
  });

  test("is required for a ping", async () => {
    await createUsers("tom");

    await expect(sendPing("tom")).rejects.toMatchObject({ reason: "crossings_disabled" });
  });

  test("withdrawal deletes the pings of that user in every cell", async () => {
    await sendPing("lea", 0, ECULLY_CELL);
    await sendPing("lea", 5);
    await sendPing("max", 5);

    await setCrossingsEnabled("lea", false);

    expect(await readCollection("pings")).toMatchObject([{ user_id: "max" }]);
  });

  test("withdrawal leaves no cell in the ping state", async () => {
    await sendPing("lea");

    await setCrossingsEnabled("lea", false);

    expect(JSON.stringify(await readDocument("ping_states/lea"))).not.toContain(LYON_CELL);
  });
});

describe("a ping", () => {
  test.each([
    { geohash6: "u05km" },
    { geohash6: "u05kmc4" },
    { geohash6: "u05kma" },
    { geohash6: LYON_CELL, lat: 45.7 },
  ])("with input %j is refused", (input) =>
    expect(runCommand("lea", "sendPing", input)).rejects.toMatchObject({ reason: "invalid_input" }),
  );

  test("outside France is refused", () =>
    expect(sendPing("lea", 0, GENEVA_CELL)).rejects.toMatchObject({ reason: "outside_france" }));

  test("within 5 minutes of the last one is refused, in another cell too", async () => {
    await sendPing("lea");

    await expect(sendPing("lea", 4.99, ECULLY_CELL)).rejects.toMatchObject({ reason: "ping_too_soon" });
  });

  test("within 5 minutes is still refused after switching off and on", async () => {
    await sendPing("lea");
    await restartCrossings("lea");

    await expect(sendPing("lea", 1)).rejects.toMatchObject({ reason: "ping_too_soon" });
  });

  test("simultaneous with another of the same user is refused", async () => {
    await Promise.allSettled([sendPing("lea"), sendPing("lea", 0, ECULLY_CELL)]);

    expect(await readCollection("pings")).toHaveLength(1);
  });
});

describe("after a ping in Lyon", () => {
  beforeEach(() => sendPing("lea"));

  test("Paris is accepted after a flight of an hour", () =>
    expect(sendPing("lea", 60, PARIS_CELL)).resolves.toBeNull());

  test("Lyon is accepted 5 minutes after a wrong position overseas", async () => {
    await sendPing("lea", 600, REUNION_CELL);

    await expect(sendPing("lea", 605)).resolves.toBeNull();
  });

  test("a ping is accepted after switching off and on a second time", async () => {
    await restartCrossings("lea");
    await sendPing("lea", 5);
    await restartCrossings("lea");

    await expect(sendPing("lea", 10)).resolves.toBeNull();
  });

  describe("and three at an impossible speed, the last in Paris", () => {
    beforeEach(async () => {
      await sendPing("lea", 5, PARIS_CELL);
      await sendPing("lea", 10);
      await sendPing("lea", 15, PARIS_CELL);
    });

    test("a fourth is refused within an hour of the first", () =>
      expect(sendPing("lea", 64)).rejects.toMatchObject({ reason: "ping_too_far" }));

    test("a fourth is accepted an hour after the first", () => expect(sendPing("lea", 65)).resolves.toBeNull());

    test("a fourth is still refused after switching off and on", async () => {
      await restartCrossings("lea");

      await expect(sendPing("lea", 20)).rejects.toMatchObject({ reason: "ping_too_far" });
    });

    test("a ping at the speed of a train is accepted", () =>
      expect(sendPing("lea", 20, VERSAILLES_CELL)).resolves.toBeNull());
  });
});

describe("a crossing", () => {
  test("holds only the pair, the commune and the hour", async () => {
    await sendPing("max", 32);
    await sendPing("lea", 47);

    expect(await readCollection("crossings")).toEqual([
      {
        id: "lea_max_2027-04-08",
        user_ids: ["lea", "max"],
        commune: "Lyon 2e",
        crossed_at: new Date("2027-04-08T08:00:00Z"),
      },
    ]);
  });

  test.each([
    [15, ["lea_max_2027-04-08"]],
    [15.01, []],
  ])("of pings %d minutes apart gives %j", async (elapsedMinutes, expectedIds) => {
    await sendPing("max");

    await sendPing("lea", elapsedMinutes);

    expect(await listCrossingIds()).toEqual(expectedIds);
  });

  test("is created for a user who reopens the app in a cell already scanned", async () => {
    await sendPing("lea");
    await sendPing("max", 20);

    await sendPing("lea", 25);

    expect(await listCrossingIds()).toEqual(["lea_max_2027-04-08"]);
  });

  test("keeps the commune of the first meeting of the day", async () => {
    await Promise.all([sendPing("lea"), sendPing("max")]);

    await Promise.all([sendPing("lea", 90, ECULLY_CELL), sendPing("max", 90, ECULLY_CELL)]);

    expect(await readCollection("crossings")).toMatchObject([{ commune: "Lyon 2e" }]);
  });

  test("at 22:00 Paris time in Réunion belongs to the next day", async () => {
    await Promise.all([sendPing("lea", 720, REUNION_CELL), sendPing("max", 720, REUNION_CELL)]);

    expect(await listCrossingIds()).toEqual(["lea_max_2027-04-09"]);
  });

  test("is created by the ping that follows a failed scan", async () => {
    await sendPing("max");
    jest.spyOn(context.db, "bulkWriter").mockImplementationOnce(() => {
      throw new Error("write failed");
    });
    await expect(sendPing("lea")).rejects.toThrow("write failed");

    await sendPing("lea", 5);

    expect(await listCrossingIds()).toEqual(["lea_max_2027-04-08"]);
  });

  test("does not survive a block made during its scan", async () => {
    await sendPing("max");
    interruptNextScan(() => runCommand("max", "blockUser", { otherUserId: "lea" }));

    await sendPing("lea");

    expect(await listCrossingIds()).toEqual([]);
  });
});

describe.each(["pings", "ping_states", "crossings"])("the collection %s", (collection) => {
  beforeEach(() => Promise.all([sendPing("lea"), sendPing("max")]));

  test("is kept by maintenance before 7 days", async () => {
    await runMaintenance({ ...context, now: new Date("2027-04-15T07:59:00Z") });

    expect(await readCollection(collection)).not.toEqual([]);
  });

  test("is emptied by maintenance after 7 days", async () => {
    await runMaintenance({ ...context, now: new Date("2027-04-15T08:00:00Z") });

    expect(await readCollection(collection)).toEqual([]);
  });

  test("has no trace of a user after removeUserCrossingData", async () => {
    await removeUserCrossingData(context, "lea");

    expect(JSON.stringify(await readCollection(collection))).not.toContain("lea");
  });
});
