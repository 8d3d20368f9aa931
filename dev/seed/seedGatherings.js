import { getTimeZone } from "../../functions/domain/areas.js";
import { addDaysToLocalDate, fromLocalDateTime, toLocalDate } from "../../functions/domain/dates.js";
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations.js";
import { findCommunes } from "../../functions/domain/postalCodes.js";
import { endGatherings } from "../../functions/gatherings/endGatherings.js";
import { readArtwork } from "./createSeeder.js";
import { GATHERING_FORMATS } from "./gatheringFormats.js";
import { seedGatheringUpdates } from "./seedGatheringUpdates.js";
import { USERS } from "./users.js";
import { VENUES } from "./venues.js";

// The first venues are around Lyon, home of the main test account: they meet this week and have the most fans.
const LOCAL_VENUE_COUNT = 6;
const PLANNED_WEEK_COUNT = 7;
const PUBLICATION_AGE_MS = 20 * DAY_MS;

function findCommune({ postalCode, commune }) {
  return findCommunes(postalCode).find(({ name }) => name === commune);
}

function planUpcomingGathering(venue, index, now) {
  const format = GATHERING_FORMATS[index % GATHERING_FORMATS.length];
  const isLocal = index < LOCAL_VENUE_COUNT;
  const tomorrow = addDaysToLocalDate(toLocalDate(now, "Europe/Paris"), 1);
  const weekOffset = isLocal ? 0 : index % PLANNED_WEEK_COUNT;
  const day = addDaysToLocalDate(
    tomorrow,
    ((format.weekday - new Date(tomorrow).getUTCDay() + 7) % 7) + 7 * weekOffset,
  );
  const startsAt = fromLocalDateTime(`${day}T${format.startTime}`, getTimeZone(findCommune(venue).dept));
  const fanCount = isLocal ? 24 - 3 * index : 1 + (index % 3);
  const fans = USERS.slice(isLocal ? (index + 1) % 2 : 1 + (index % 20)).slice(0, fanCount);
  return { id: `seed-gathering-${index}`, venue, format, startsAt, fanHandles: fans.map(({ handle }) => handle) };
}

// One gathering in each other phase, among the favourites of the main test account.
function planOtherPhases(now) {
  const currentHourMs = Math.floor(now / HOUR_MS) * HOUR_MS;
  const handles = USERS.map(({ handle }) => handle);
  function getMorning(dayOffset) {
    return fromLocalDateTime(`${addDaysToLocalDate(toLocalDate(now), dayOffset)}T10:00`, "Europe/Paris");
  }
  return [
    {
      id: "seed-gathering-ongoing",
      venue: VENUES[6],
      format: GATHERING_FORMATS[9],
      startsAt: new Date(currentHourMs - HOUR_MS),
      fanHandles: handles.slice(0, 12),
    },
    {
      id: "seed-gathering-ended",
      venue: VENUES[0],
      format: GATHERING_FORMATS[8],
      startsAt: getMorning(-6),
      fanHandles: handles.slice(0, 17),
    },
    {
      id: "seed-gathering-cancelled",
      venue: VENUES[3],
      format: GATHERING_FORMATS[5],
      startsAt: getMorning(9),
      fanHandles: handles.slice(0, 7),
      cancellationReason: "Les quais sont fermés à cause de la crue. On se rattrape le mois prochain !",
    },
  ];
}

async function publishGathering({ runCommand, uploadMedia }, { id, venue, format, startsAt }, publishedAt) {
  const { dept, lat, lng } = findCommune(venue);
  const round = Math.floor(VENUES.indexOf(venue) / GATHERING_FORMATS.length);
  const artwork = format.artworks[round % format.artworks.length];
  const gathering = {
    title: `${format.title} ${venue.titleSuffix}`,
    type: format.type,
    starts_at: startsAt.toISOString(),
    ends_at: new Date(startsAt.getTime() + format.durationHours * HOUR_MS).toISOString(),
    postal_code: venue.postalCode,
    commune: venue.commune,
    dept,
    address: venue.address,
    lat,
    lng,
    cover_url: artwork ? await uploadMedia(venue.organiser, "cover", await readArtwork(artwork)) : null,
    description: format.description,
  };
  await runCommand(venue.organiser, "createGathering", { gatheringId: id, gathering }, publishedAt);
}

// Simultaneous publications by one organiser would contend for their profile.
async function publishOwnGatherings(seeder, handle, plans, publishedAt) {
  for (const plan of plans.filter(({ venue }) => venue.organiser === handle)) {
    await publishGathering(seeder, plan, publishedAt);
  }
}

async function seedReactions({ runCommand }, handle, plans, reactedAt) {
  for (const { id: targetId, venue, fanHandles } of plans) {
    const fanIndex = fanHandles.indexOf(handle);
    if (fanIndex >= 0 && handle !== venue.organiser) {
      await runCommand(handle, "setReaction", { type: "gathering_like", targetId, isActive: true }, reactedAt);
    }
    if (fanIndex % 2 === 0) {
      await runCommand(handle, "setReaction", { type: "gathering_save", targetId, isActive: true }, reactedAt);
    }
    if (fanIndex > 0 && fanIndex % 3 !== 0 && handle !== venue.organiser) {
      await runCommand(handle, "setReaction", { type: "gathering_attendance", targetId, isActive: true }, reactedAt);
    }
  }
}

export async function seedGatherings(seeder) {
  const { context, now, runCommand } = seeder;
  const publishedAt = new Date(now - PUBLICATION_AGE_MS);
  const upcomingPlans = VENUES.map((venue, index) => planUpcomingGathering(venue, index, now));
  // Favourites list the latest reaction first.
  const plans = [...upcomingPlans, ...planOtherPhases(now)].reverse();

  await Promise.all(USERS.map(({ handle }) => publishOwnGatherings(seeder, handle, plans, publishedAt)));
  await Promise.all(USERS.map(({ handle }) => seedReactions(seeder, handle, plans, publishedAt)));
  for (const { id, venue, cancellationReason } of plans.filter((plan) => plan.cancellationReason)) {
    await runCommand(venue.organiser, "cancelGathering", { gatheringId: id, cancellationReason });
  }
  await seedGatheringUpdates(seeder);
  await endGatherings(context);
}
