import { getTestUserId, MODERATOR_HANDLE } from "../testLogins.js";

export const SCAMMER_HANDLE = "deal.express";
export const RACER_HANDLE = "run.nocturne";
export const SPAMMER_HANDLE = "promo.jantes";
export const BUYER_HANDLE = "miata.zoe";

export const MODERATION_USERS = [
  { handle: MODERATOR_HANDLE, name: "Alex (modération)", dept: "69", bio: "Je veille sur la communauté." },
  { handle: SCAMMER_HANDLE, name: "Deal Express", dept: "75", bio: "Sportives à prix cassés." },
  { handle: RACER_HANDLE, name: "Run Nocturne", dept: "51", bio: "On roule quand la ville dort." },
  { handle: SPAMMER_HANDLE, name: "Promo Jantes", dept: "59", bio: "Jantes neuves à -80 %, écris-moi vite." },
];

function buildTarget(targetType, targetId, ownerHandle) {
  return { targetType, targetId, ownerId: getTestUserId(ownerHandle) };
}

// A report is [handle, reason, details]. The newest is `ageHours` old, and a case without `decision` stays open.
export const CASES = [
  {
    target: buildTarget("listing", "seed-listing-scam", SCAMMER_HANDLE),
    ageHours: 0.3,
    reports: [
      ["theo.m3", "scam", "Une R8 à ce prix, ça n’existe pas."],
      ["clara.r8", "impersonation", "C’est la photo de ma voiture, et elle n’est pas à vendre."],
      [BUYER_HANDLE, "scam", "Il réclame un acompte avant toute visite."],
    ],
  },
  {
    target: buildTarget("message", "seed-message-scam", SCAMMER_HANDLE),
    ageHours: 1,
    reports: [[BUYER_HANDLE, "scam", ""]],
  },
  {
    target: buildTarget("gathering", "seed-gathering-race", RACER_HANDLE),
    ageHours: 3,
    reports: [
      ["helene.ds", "illegal_racing", ""],
      ["cc.lyon", "illegal_racing", "Route ouverte à la circulation. C’est ce qui fait interdire nos rassos."],
    ],
  },
  {
    target: buildTarget("vehicle", "seed-vehicle-antoine-r5", "antoine.r5"),
    ageHours: 9,
    reports: [["yann.turbo", "other", "On dirait ma Turbo, photographiée au dernier rasso."]],
  },
  {
    target: buildTarget("user", getTestUserId(SCAMMER_HANDLE), SCAMMER_HANDLE),
    ageHours: 20,
    reports: [["gti.nico", "scam", "Le même faux vendeur sévit sur d’autres sites."]],
  },
  {
    target: buildTarget("story", "seed-story-race", RACER_HANDLE),
    ageHours: 26,
    reports: [["odile.deuche", "illegal_racing", "Photo prise au volant, en pleine ville."]],
  },
  {
    target: buildTarget("vehicle", "seed-vehicle-spam", SPAMMER_HANDLE),
    ageHours: 50,
    reports: [["lucie.z", "spam", ""]],
    decision: { action: "hide", reason: "Une fiche de véhicule n’est pas un espace publicitaire." },
  },
  {
    target: buildTarget("user", getTestUserId(SPAMMER_HANDLE), SPAMMER_HANDLE),
    ageHours: 30,
    reports: [
      ["hugo.racer", "spam", ""],
      ["manon.gs", "spam", "Troisième compte du même vendeur."],
    ],
    decision: { action: "hide", reason: "Publicité répétée malgré un premier contenu masqué." },
  },
  {
    target: buildTarget("vehicle", "seed-vehicle-odile-deuche", "odile.deuche"),
    ageHours: 6,
    reports: [["sofiane13", "other", "Vitesse max très optimiste."]],
    decision: { action: "dismiss" },
  },
];

const APPROVAL = { status: "approved" };

export const CERTIFICATION_REQUESTS = [
  { handle: "cc.lyon", ageHours: 400, reason: "Association déclarée depuis 2019.", decision: APPROVAL },
  { handle: "v10.max", ageHours: 300, reason: "J’organise le Cars & Coffee du lac.", decision: APPROVAL },
  { handle: "lea.desmo", ageHours: 100, reason: "J’encadre des balades pour les permis A2.", decision: APPROVAL },
  {
    handle: "bastien44",
    ageHours: 70,
    reason: "Le badge irait bien avec ma GTI.",
    decision: { status: "refused", reason: "Le badge est réservé aux clubs, aux organisateurs et aux pros." },
  },
  {
    handle: "azur.classic",
    ageHours: 28,
    proofArtwork: "car-911",
    reason: "Club de 140 membres, fondé à Nice en 1998. En photo, la voiture du club à notre dernier concours.",
  },
  {
    handle: "amelie.rally",
    ageHours: 4,
    reason: "Copilote licenciée depuis six saisons. Un faux compte utilise mon nom.",
  },
];
