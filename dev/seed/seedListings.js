import { HOUR_MS } from "../../functions/domain/durations.js";
import { getVehicleId, uploadPhotos } from "./seedVehicles.js";
import { USERS } from "./users.js";

const PUBLICATION_INTERVAL_MS = 7 * HOUR_MS;
const CLOSE_UP_REGIONS = [
  { left: 560, top: 330, width: 600, height: 450 },
  { left: 40, top: 330, width: 600, height: 450 },
];

// Newest first. Each listing sells the first vehicle of its seller.
const LISTINGS = [
  {
    handle: "lea.desmo",
    price_eur: 9400,
    mileage_km: 18_200,
    condition: "excellent",
    description: "Deuxième main, carnet complet, pneus neufs. Dort au garage.",
    hasCloseUps: true,
  },
  {
    handle: "e30.julien",
    price_eur: 78_000,
    mileage_km: 164_000,
    condition: "excellent",
    description:
      "Origine France, dossier de factures depuis 1994. Moteur refait il y a 12 000 km, aucune corrosion. Expertise à disposition.",
    hasCloseUps: true,
  },
  {
    handle: "petru.corsa",
    price_eur: 89_000,
    mileage_km: 91_000,
    condition: "excellent",
    description: "Entretien chez un spécialiste Alpine, jamais de circuit. Je peux la livrer à Marseille ou à Toulon.",
  },
  {
    handle: "lucie.z",
    price_eur: 5900,
    mileage_km: 24_500,
    condition: "good",
    description: "Kit chaîne et plaquettes changés cet automne. Une rayure sur le carter, sans gravité.",
  },
  {
    handle: "bastien44",
    price_eur: 17_500,
    mileage_km: 189_000,
    condition: "good",
    description: "Distribution et train arrière refaits. Sellerie d’origine, contrôle technique vierge.",
  },
  {
    handle: "manon.gs",
    price_eur: 4900,
    mileage_km: 101_300,
    condition: "good",
    description: "Vendue avec trois valises, pare-carters et poignées chauffantes. Prête à repartir.",
  },
  {
    handle: "nina.roadster",
    price_eur: 8900,
    mileage_km: 152_000,
    condition: "fair",
    description: "Mécanique saine et capote neuve. Prévoir les bas de caisse d’ici deux ans.",
  },
  {
    handle: "clara.r8",
    price_eur: 58_500,
    mileage_km: 82_300,
    condition: "excellent",
    description: "Suivi complet en concession, film de protection à l’avant, quatre pneus récents.",
  },
  {
    handle: "hugo.racer",
    price_eur: 12_800,
    mileage_km: 54_000,
    condition: "excellent",
    description: "Tout juste sortie de l’atelier, rodage à terminer. Pièces d’origine fournies.",
  },
  {
    handle: "gerard.ds",
    price_eur: 7500,
    mileage_km: 213_000,
    condition: "project",
    description: "Elle démarre et elle monte. Planchers à reprendre, carte grise de collection à mon nom.",
  },
];

async function seedListing(seeder, { handle, hasCloseUps, ...fields }, index) {
  const seller = USERS.find((user) => user.handle === handle);
  const listing = {
    ...fields,
    dept: seller.dept,
    extra_photo_urls: hasCloseUps ? await uploadPhotos(seeder, seller, CLOSE_UP_REGIONS) : [],
  };
  await seeder.runCommand(
    handle,
    "createListing",
    { listingId: `seed-listing-${handle.replaceAll(".", "-")}`, vehicleId: getVehicleId(handle), listing },
    new Date(seeder.now - (index + 1) * PUBLICATION_INTERVAL_MS),
  );
}

export async function seedListings(seeder) {
  await Promise.all(LISTINGS.map((listing, index) => seedListing(seeder, listing, index)));
}
