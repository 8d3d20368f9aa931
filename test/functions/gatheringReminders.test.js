import { notifySavers } from "../../functions/gatherings/notifySavers";
import { createGatheringReminders } from "../../functions/notifications/createGatheringReminders";
import { buildGatheringInput } from "../support/builders";
import { publishGathering } from "../support/gatherings";
import { context, createUsers, readCollection, runCommand, writeDocuments } from "../support/server";

// 18:00 in Paris, on the day before the gathering.
const DUE_AT = "2027-04-10T16:00:00Z";

/** Runs the scheduled task at `now`, then delivers every event as the trigger does. */
async function sendReminders(now) {
  await createGatheringReminders({ ...context, now: new Date(now) });
  const events = await readCollection("gatherings/ride/events");
  await Promise.all(events.map((event) => notifySavers(context, event)));
}

async function readReminders(userId) {
  const notifications = await readCollection(`users/${userId}/notifications`);
  return notifications.filter(({ type }) => type === "gathering_reminder");
}

function saveGathering(userId) {
  return runCommand(userId, "setReaction", { type: "gathering_save", targetId: "ride", isActive: true });
}

beforeEach(async () => {
  await createUsers("lea", "max");
  await publishGathering("lea", "ride");
  await saveGathering("max");
});

test.each([
  ["2027-04-10T15:59:00Z", 0],
  [DUE_AT, 1],
  ["2027-04-10T21:50:00Z", 1],
  ["2027-04-10T22:00:00Z", 0],
])("a run at %s sends %i reminder", async (now, expectedCount) => {
  await sendReminders(now);

  expect(await readReminders("max")).toHaveLength(expectedCount);
});

test("the reminder is due at 18:00 in the gathering's time zone", async () => {
  await writeDocuments({ "gatherings/ride": { time_zone: "Indian/Reunion" } });

  await sendReminders("2027-04-10T14:00:00Z");

  expect(await readReminders("max")).toHaveLength(1);
});

test("the run that follows an interrupted one does not repeat the reminder", async () => {
  await sendReminders(DUE_AT);
  await context.db.doc("maintenance/reminders").delete();

  await sendReminders("2027-04-10T16:10:00Z");

  expect(await readCollection("recorded_pushes")).toHaveLength(1);
});

test("a start changed after 18:00 gets no second reminder at 23:00, when French Guiana's evening begins", async () => {
  const gathering = buildGatheringInput({ starts_at: "2027-04-11T08:00:00Z" });
  await sendReminders(DUE_AT);
  await runCommand("lea", "updateGathering", { gatheringId: "ride", gathering });

  await sendReminders("2027-04-10T21:00:00Z");

  expect(await readReminders("max")).toHaveLength(1);
});

test("a run during Réunion's evening does not suppress the reminder of Paris", async () => {
  await sendReminders("2027-04-10T15:50:00Z");

  await sendReminders(DUE_AT);

  expect(await readReminders("max")).toHaveLength(1);
});

test("a new start time gets a new reminder", async () => {
  const gathering = buildGatheringInput({ starts_at: "2027-04-18T07:00:00Z", ends_at: "2027-04-18T14:30:00Z" });
  await sendReminders(DUE_AT);
  await runCommand("lea", "updateGathering", { gatheringId: "ride", gathering });

  await sendReminders("2027-04-17T16:00:00Z");

  expect(await readReminders("max")).toHaveLength(2);
});

test("an organiser who saved the gathering is reminded", async () => {
  await saveGathering("lea");

  await sendReminders(DUE_AT);

  expect(await readReminders("lea")).toHaveLength(1);
});

test.each([{ status: "cancelled" }, { is_hidden: true }])("a gathering with %j has no reminder", async (fields) => {
  await writeDocuments({ "gatherings/ride": fields });

  await sendReminders(DUE_AT);

  expect(await readReminders("max")).toEqual([]);
});
