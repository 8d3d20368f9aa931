// Documents as the app reads them (timestamps in epoch milliseconds), and inputs as the commands receive them.
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations";

/** The clock of handler and screen tests: Thursday 8 April 2027, 10:00 in Paris. */
export const NOW = new Date("2027-04-08T08:00:00Z");

export const PHOTO_URL = "https://media.example/public/photo1/1QcSHQRnh493V4dIh4eXh1h4kJUI/full.webp";

export function buildUser(overrides) {
  return {
    handle: "camille.flat",
    display_name: "Camille",
    bio: "",
    avatar_url: null,
    avatar_is_gif: false,
    banner_url: null,
    home_dept: null,
    certified: false,
    role: "user",
    friend_count: 0,
    gathering_count: 0,
    vehicle_count: 0,
    main_vehicle: null,
    is_hidden: false,
    is_suspended: false,
    created_at: Date.parse("2027-01-10T12:00:00Z"),
    deleted_at: null,
    ...overrides,
  };
}

export function buildGatheringInput(overrides) {
  return {
    title: "Balade du Beaujolais",
    type: "moto",
    starts_at: "2027-04-11T07:00:00Z",
    ends_at: "2027-04-11T14:30:00Z",
    postal_code: "69003",
    commune: "Lyon 3e",
    dept: "69",
    address: "Place Guichard",
    lat: 45.761,
    lng: 4.852,
    cover_url: null,
    description: "Départ à 9 h 30, plein fait.",
    ...overrides,
  };
}

export function buildGathering(overrides) {
  const input = buildGatheringInput();
  return {
    ...input,
    starts_at: Date.parse(input.starts_at),
    ends_at: Date.parse(input.ends_at),
    region: "84",
    time_zone: "Europe/Paris",
    organiser_id: "lea",
    status: "published",
    like_count: 0,
    save_count: 0,
    attendee_count: 0,
    original_starts_at: null,
    is_moved: false,
    announcements: [],
    is_hidden: false,
    created_at: NOW.getTime(),
    ...overrides,
  };
}

export const BORDEAUX = { postal_code: "33000", commune: "Bordeaux", dept: "33", lat: 44.84, lng: -0.58 };
export const SAINT_PIERRE = { postal_code: "97410", commune: "Saint-Pierre", dept: "974", lat: -21.339, lng: 55.478 };
export const MARSEILLE = { postal_code: "13008", commune: "Marseille 8e", dept: "13", lat: 43.27, lng: 5.38 };

/** For tests on the real clock: a gathering that starts in 24 hours. */
export function buildUpcomingGatheringInput(overrides) {
  const startMs = Date.now() + DAY_MS;
  return buildGatheringInput({
    starts_at: new Date(startMs).toISOString(),
    ends_at: new Date(startMs + HOUR_MS).toISOString(),
    ...overrides,
  });
}

export function buildVehicleInput(overrides) {
  return {
    category: "moto",
    make: "Ducati",
    model: "SuperSport S",
    year: 2019,
    power_hp: 110,
    torque_nm: 93,
    zero_to_100_s: 3.4,
    top_speed_kmh: 240,
    description: "Deuxième main, carnet complet.",
    photo_urls: [],
    ...overrides,
  };
}

export function buildVehicle(overrides) {
  return {
    ...buildVehicleInput({ photo_urls: [PHOTO_URL] }),
    owner_id: "lea",
    active_listing_id: null,
    like_count: 0,
    is_hidden: false,
    created_at: NOW.getTime() - DAY_MS,
    ...overrides,
  };
}

export function buildListingInput(overrides) {
  return {
    price_eur: 9400,
    mileage_km: 18_200,
    condition: "excellent",
    dept: "69",
    description: "Pneus neufs, dort au garage.",
    extra_photo_urls: [],
    ...overrides,
  };
}

export function buildListing(overrides) {
  return {
    ...buildListingInput(),
    vehicle_id: "ducati",
    seller_id: "lea",
    region: "84",
    category: "moto",
    vehicle: { make: "Ducati", model: "SuperSport S", year: 2019, photo_url: PHOTO_URL },
    status: "active",
    is_hidden: false,
    created_at: NOW.getTime() - HOUR_MS,
    ...overrides,
  };
}
