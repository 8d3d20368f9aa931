import { HOUR_MS } from "../../functions/domain/durations.js";
import { expandRecurrence } from "../../functions/domain/recurrence.js";
import { gatheringSchema } from "../../functions/domain/schemas/gatherings.js";
import { findDocument } from "../../functions/lib/documents.js";
import { VENUES } from "./venues.js";

const POSTPONED_VENUE_INDEX = 5;
const ANNOUNCEMENTS = [
  {
    venueIndex: 0,
    ageHours: 5,
    text: "L’entrée se fait côté quai : suivez le fléchage. Le café coule dès l’ouverture.",
  },
  {
    venueIndex: 4,
    ageHours: 20,
    text: "La mairie nous ouvre le second parking : il y aura de la place pour tout le monde.",
  },
  {
    venueIndex: POSTPONED_VENUE_INDEX,
    ageHours: 1,
    text: "Trop de pluie annoncée : on décale d’une semaine, même heure, même endroit.",
  },
];

async function postponeByOneWeek({ context, runCommand }, venueIndex) {
  const gatheringId = `seed-gathering-${venueIndex}`;
  const stored = await findDocument(context.db.doc(`gatherings/${gatheringId}`));
  const input = {
    ...Object.fromEntries(Object.keys(gatheringSchema.shape).map((field) => [field, stored[field]])),
    starts_at: stored.starts_at.toISOString(),
    ends_at: stored.ends_at.toISOString(),
  };
  const [, gathering] = expandRecurrence(input, { frequency: "weekly", dateCount: 2 });
  await runCommand(VENUES[venueIndex].organiser, "updateGathering", { gatheringId, gathering });
}

/** Adds announcements and one postponement to the published gatherings. */
export async function seedGatheringUpdates(seeder) {
  for (const { venueIndex, ageHours, text } of ANNOUNCEMENTS) {
    const announcement = { gatheringId: `seed-gathering-${venueIndex}`, announcementId: "seed-announcement", text };
    const postedAt = new Date(seeder.now - ageHours * HOUR_MS);
    await seeder.runCommand(VENUES[venueIndex].organiser, "postAnnouncement", announcement, postedAt);
  }
  await postponeByOneWeek(seeder, POSTPONED_VENUE_INDEX);
}
