import { addDaysToLocalDate, fromLocalDateTime, toLocalDate } from "../../functions/domain/dates.js";
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations.js";
import { findCommunes } from "../../functions/domain/postalCodes.js";
import { getTestUserId } from "../testLogins.js";
import { readArtwork } from "./createSeeder.js";
import { BUYER_HANDLE, RACER_HANDLE, SCAMMER_HANDLE, SPAMMER_HANDLE } from "./moderation.js";

// Old publications and a distant start put this content at the end of the community's lists.
const PUBLICATION_AGE_MS = 60 * DAY_MS;
const RACE_DAY_OFFSET = 55;
const STORY_AGE_MS = 30 * HOUR_MS;

async function publishVehicle({ now, runCommand, uploadMedia }, { handle, vehicleId, artwork, ...fields }) {
  const vehicle = {
    ...fields,
    category: "car",
    power_hp: null,
    torque_nm: null,
    zero_to_100_s: null,
    top_speed_kmh: null,
    photo_urls: [await uploadMedia(handle, "vehicle_photo", await readArtwork(artwork))],
  };
  await runCommand(handle, "createVehicle", { vehicleId, vehicle }, new Date(now - PUBLICATION_AGE_MS));
}

function sendText({ now, runCommand }, senderHandle, recipientHandle, { text, ...fields }) {
  const input = { ...fields, recipientId: getTestUserId(recipientHandle), message: { kind: "text", text } };
  return runCommand(senderHandle, "sendMessage", input, new Date(now - 2 * HOUR_MS));
}

async function publishScam(seeder) {
  const ids = { listingId: "seed-listing-scam", vehicleId: "seed-vehicle-scam" };
  const listing = {
    price_eur: 18_500,
    mileage_km: 21_000,
    condition: "excellent",
    dept: "75",
    description: "Urgent, cause mutation. Pas de visite possible, livraison après un acompte de 2 000 €.",
    extra_photo_urls: [],
  };
  await publishVehicle(seeder, {
    handle: SCAMMER_HANDLE,
    vehicleId: ids.vehicleId,
    artwork: "car-r8",
    make: "Audi",
    model: "R8 V10 Plus",
    year: 2018,
    description: "",
  });
  await seeder.runCommand(
    SCAMMER_HANDLE,
    "createListing",
    { ...ids, listing },
    new Date(seeder.now - PUBLICATION_AGE_MS),
  );
  await sendText(seeder, BUYER_HANDLE, SCAMMER_HANDLE, {
    messageId: "seed-message-inquiry",
    listingId: ids.listingId,
    text: "Bonjour, j’aimerais la voir samedi.",
  });
  await sendText(seeder, SCAMMER_HANDLE, BUYER_HANDLE, {
    messageId: "seed-message-scam",
    text: "Je suis à l’étranger. Envoie 2 000 € en coupons prépayés ce soir et je te la réserve.",
  });
}

async function publishRace({ now, runCommand, uploadMedia }) {
  const [{ name: commune, dept, lat, lng }] = findCommunes("51100");
  const startsAt = fromLocalDateTime(`${addDaysToLocalDate(toLocalDate(now), RACE_DAY_OFFSET)}T23:00`, "Europe/Paris");
  const gathering = {
    title: "Runs départ arrêté",
    type: "car",
    starts_at: startsAt.toISOString(),
    ends_at: new Date(startsAt.getTime() + 2 * HOUR_MS).toISOString(),
    postal_code: "51100",
    commune,
    dept,
    address: "Zone industrielle",
    lat,
    lng,
    cover_url: await uploadMedia(RACER_HANDLE, "cover", await readArtwork("car-impreza-wrx-sti")),
    description: "Deux par deux sur la grande ligne droite. Mise de 50 € par run.",
  };
  await runCommand(RACER_HANDLE, "createGathering", { gatheringId: "seed-gathering-race", gathering });
}

async function publishExpiredStory({ now, runCommand, uploadMedia }) {
  const story = {
    audience: "public",
    caption: "Qui fait mieux que moi cette nuit\u00a0?",
    overlay: { text: "190 sur les quais", style: "dark", x: 0.5, y: 0.24 },
    linked_gathering_id: null,
    linked_vehicle_id: null,
    media_url: await uploadMedia(RACER_HANDLE, "public_story", await readArtwork("story-2")),
    poster_url: null,
  };
  await runCommand(RACER_HANDLE, "createStory", { storyId: "seed-story-race", story }, new Date(now - STORY_AGE_MS));
}

function publishSpam(seeder) {
  return publishVehicle(seeder, {
    handle: SPAMMER_HANDLE,
    vehicleId: "seed-vehicle-spam",
    artwork: "car-m3-e30",
    make: "Jantes",
    model: "toutes marques à -80 %",
    year: 2020,
    description: "Stock limité, commande en message privé.",
  });
}

export function seedReportedContent(seeder) {
  return Promise.all([publishScam(seeder), publishRace(seeder), publishExpiredStory(seeder), publishSpam(seeder)]);
}
