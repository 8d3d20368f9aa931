import { notifySavers } from "../../functions/gatherings/notifySavers";
import { BORDEAUX, buildGatheringInput } from "../support/builders";
import { attendGathering, publishGathering } from "../support/gatherings";
import { context, createUsers, readCollection, readDocument, runCommand, writeDocuments } from "../support/server";

const APRIL_10 = { starts_at: "2027-04-10T07:00:00Z", ends_at: "2027-04-10T14:30:00Z" };
const APRIL_18 = { starts_at: "2027-04-18T07:00:00Z", ends_at: "2027-04-18T14:30:00Z" };
const APRIL_25 = { starts_at: "2027-04-25T07:00:00Z", ends_at: "2027-04-25T14:30:00Z" };

function updateGathering(overrides) {
  return runCommand("lea", "updateGathering", { gatheringId: "ride", gathering: buildGatheringInput(overrides) });
}

function postAnnouncement(announcementId, { userId = "lea", text = "Entrée côté nord.", ...contextOverrides } = {}) {
  return runCommand(userId, "postAnnouncement", { gatheringId: "ride", announcementId, text }, contextOverrides);
}

async function deliverEvents() {
  const events = await readCollection("gatherings/ride/events");
  await Promise.all(events.map((event) => notifySavers(context, event)));
  return readCollection("recorded_pushes");
}

beforeEach(async () => {
  await createUsers("lea", "max");
  await publishGathering("lea", "ride");
  await attendGathering("max", "ride");
});

describe("an edit", () => {
  test("of the date notifies each saver once, also when it is retried", async () => {
    await updateGathering(APRIL_18);
    await updateGathering(APRIL_18);

    expect(await deliverEvents()).toMatchObject([
      { user_id: "max", payload: { body: "Nouvelle date\u00a0: dim. 18 avr., 9\u00a0h." } },
    ]);
  });

  test.each([
    ["a later", APRIL_18, "Reporté\u00a0: Balade du Beaujolais"],
    ["an earlier", APRIL_10, "Avancé\u00a0: Balade du Beaujolais"],
  ])("to %s date says so in the title", async (description, dates, expectedTitle) => {
    await updateGathering(dates);

    expect(await deliverEvents()).toMatchObject([{ payload: { title: expectedTitle } }]);
  });

  test("of the venue sends the new address", async () => {
    await updateGathering({ ...BORDEAUX, address: "Quai des Marques" });

    expect(await deliverEvents()).toMatchObject([
      { payload: { body: "Rendez-vous\u00a0: Quai des Marques, Bordeaux." } },
    ]);
  });

  test("of both the date and the venue notifies once", async () => {
    await updateGathering({ ...APRIL_18, ...BORDEAUX });

    expect(await deliverEvents()).toHaveLength(1);
  });

  test("that fixes typos notifies nobody", async () => {
    await updateGathering({ title: "Balade en Beaujolais", address: "Place Guichart", description: "Plein fait." });

    expect(await deliverEvents()).toEqual([]);
  });

  test("keeps the first published start across two postponements", async () => {
    await updateGathering(APRIL_18);
    await updateGathering(APRIL_25);

    expect(await readDocument("gatherings/ride")).toMatchObject({
      original_starts_at: new Date("2027-04-11T07:00:00Z"),
    });
  });

  test("that restores the first start ends the postponement", async () => {
    await updateGathering(APRIL_18);
    await updateGathering();

    expect(await readDocument("gatherings/ride")).toMatchObject({ original_starts_at: null });
  });

  test("of the venue marks the gathering as moved", async () => {
    await updateGathering(BORDEAUX);

    expect(await readDocument("gatherings/ride")).toMatchObject({ is_moved: true });
  });
});

describe("an announcement", () => {
  test("is stored before the earlier ones", async () => {
    await postAnnouncement("first");
    await postAnnouncement("second");

    expect(await readDocument("gatherings/ride")).toMatchObject({ announcements: [{ id: "second" }, { id: "first" }] });
  });

  test("reaches each saver once, also when it is retried", async () => {
    await postAnnouncement("first");
    await postAnnouncement("first");

    expect(await deliverEvents()).toMatchObject([{ user_id: "max", payload: { body: "Entrée côté nord." } }]);
  });

  test("keeps the edits made between a lost response and its retry", async () => {
    await postAnnouncement("first");

    await postAnnouncement("first", { text: "Entrée côté sud." });

    expect(await readDocument("gatherings/ride")).toMatchObject({ announcements: [{ text: "Entrée côté sud." }] });
  });

  test.each([
    ["from anyone but the organiser", { userId: "max" }, "not_owner"],
    ["when it is blank", { text: " " }, "invalid_input"],
    ["over 280 characters", { text: "a".repeat(281) }, "invalid_input"],
  ])("is refused %s", async (description, options, reason) => {
    await expect(postAnnouncement("first", options)).rejects.toMatchObject({ reason });
  });

  test("is refused on a cancelled gathering", async () => {
    await writeDocuments({ "gatherings/ride": { status: "cancelled" } });

    await expect(postAnnouncement("first")).rejects.toMatchObject({ reason: "gathering_cancelled" });
  });

  describe("after three others", () => {
    beforeEach(async () => {
      await postAnnouncement("first");
      await postAnnouncement("second");
      await postAnnouncement("third");
    });

    test("is refused within 24 hours", async () => {
      await expect(postAnnouncement("fourth", { now: new Date("2027-04-09T07:59:00Z") })).rejects.toMatchObject({
        reason: "announcement_limit_reached",
      });
    });

    test("is accepted after 24 hours", async () => {
      await expect(postAnnouncement("fourth", { now: new Date("2027-04-09T08:00:00Z") })).resolves.toBeNull();
    });
  });
});
