import { renderPage } from "../../functions/share/renderPage";
import { buildGathering, buildUser, buildVehicle, NOW, PHOTO_URL, SAINT_PIERRE } from "../support/builders";
import { context, writeDocuments } from "../support/server";

const SETTINGS = {
  baseUrl: "https://links.example/",
  appUrlPrefix: "pleinsphares://",
  contactEmail: "contact@pleinsphares.example",
  appStoreUrl: "",
  playStoreUrl: "",
};
const MEDIUM_PHOTO_URL = "https://media.example/public/photo1/1QcSHQRnh493V4dIh4eXh1h4kJUI/medium.webp";

function fetchPage(path, { language = "fr", ...settings } = {}) {
  return renderPage({ ...context, settings: { ...SETTINGS, ...settings } }, { path, language });
}

async function fetchPreview(path) {
  const { body } = await fetchPage(path);
  const tags = [...body.matchAll(/property="og:(\w+)" content="([^"]*)"/g)];
  return Object.fromEntries(tags.map(([, property, content]) => [property, content.replaceAll("\u00a0", " ")]));
}

beforeEach(() =>
  writeDocuments({
    "users/lea": buildUser({ handle: "lea.desmo", display_name: "Léa", avatar_url: PHOTO_URL, role: "moderator" }),
    "gatherings/ride": buildGathering(),
    "vehicles/ducati": buildVehicle(),
  }),
);

test.each([
  [
    "gatherings/ride",
    {
      title: "Balade du Beaujolais",
      description: "Dimanche 11 avril 2027 · 9 h – 16 h 30 · Lyon 3e (69)",
      image: "https://links.example/assets/moto-2.jpg",
      url: "https://links.example/gatherings/ride",
    },
  ],
  ["users/lea", { title: "Léa (@lea.desmo)", image: MEDIUM_PHOTO_URL }],
  [
    "vehicles/ducati",
    { title: "Ducati SuperSport S", description: "2019 · 110 ch · Dans le garage de Léa", image: MEDIUM_PHOTO_URL },
  ],
])("%s has an Open Graph preview", async (path, expectedPreview) => {
  expect(await fetchPreview(path)).toMatchObject(expectedPreview);
});

test.each([
  [{ original_starts_at: new Date("2027-04-04T07:00:00Z") }, "Reporté · Dimanche 11 avril 2027"],
  [{ original_starts_at: new Date("2027-04-18T07:00:00Z") }, "Avancé · Dimanche 11 avril 2027"],
  [{ is_moved: true }, "Nouveau lieu · "],
  [{ status: "cancelled" }, "Annulé · "],
  [{ ends_at: new Date("2027-04-12T16:00:00Z") }, "Dimanche 11 avril – lundi 12 avril 2027"],
  [{ ...SAINT_PIERRE, time_zone: "Indian/Reunion" }, "11 h – 18 h 30 (heure de La Réunion)"],
])("the preview of a gathering with %j says %j", async (fields, expectedText) => {
  await writeDocuments({ "gatherings/ride": fields });

  expect((await fetchPreview("gatherings/ride")).description).toContain(expectedText);
});

test("a title with markup is shown as typed", async () => {
  await writeDocuments({ "gatherings/ride": { title: '<b>Rasso</b> & "café" 🏁' } });

  expect((await fetchPage("gatherings/ride")).body).toContain(
    "<h1>&lt;b&gt;Rasso&lt;/b&gt; &amp; &quot;café&quot; 🏁</h1>",
  );
});

test.each([
  ["gatherings/ride", { title: '"><script>', address: "<script>", commune: "<script>", description: "<script>" }],
  ["users/lea", { display_name: '"><script>', bio: "<script>" }],
  ["vehicles/ducati", { make: '"><script>', model: "<script>", description: "<script>" }],
])("%s escapes its user's text", async (path, fields) => {
  await writeDocuments({ [path]: fields });

  expect(await fetchPage(path)).toEqual({ status: 200, body: expect.not.stringContaining("<script") });
});

test("a count of one has a singular label", async () => {
  await writeDocuments({ "users/lea": { vehicle_count: 1 } });

  expect((await fetchPage("users/lea")).body).toContain("<small>véhicule</small>");
});

test("a vehicle without a photo has no cover", async () => {
  await writeDocuments({ "vehicles/ducati": { photo_urls: [] } });

  expect(await fetchPage("vehicles/ducati")).toEqual({
    status: 200,
    body: expect.not.stringContaining('class="cover"'),
  });
});

test("a profile does not show its role", async () => {
  expect((await fetchPage("users/lea")).body).not.toContain("moderator");
});

test.each([
  ["gatherings/ride", {}, 'href="pleinsphares://gatherings/ride"'],
  ["gatherings/ride", { language: "en" }, "Sunday 11 April 2027"],
  ["gatherings/ride", { playStoreUrl: "https://store.example/app" }, 'href="https://store.example/app"'],
  ["terms", {}, "<h1>Conditions"],
  ["privacy", {}, "<h1>Politique de confidentialité</h1>"],
  ["delete-account", {}, 'href="mailto:contact@pleinsphares.example?subject='],
])("%s with %j contains %s", async (path, options, expectedText) => {
  expect((await fetchPage(path, options)).body).toContain(expectedText);
});

test("no store is named while none is configured", async () => {
  expect((await fetchPage("gatherings/ride")).body).not.toMatch(/App Store|Google Play/);
});

describe("answers 404", () => {
  test("for the gathering of a deleted account", async () => {
    await writeDocuments({ "gatherings/ride": { organiser_id: null } });

    expect((await fetchPage("gatherings/ride")).status).toBe(404);
  });

  test.each(["gatherings/ride", "users/lea", "vehicles/ducati"])("for %s once hidden", async (path) => {
    await writeDocuments({ [path]: { is_hidden: true } });

    expect((await fetchPage(path)).status).toBe(404);
  });

  test.each([
    ["users/lea", { deleted_at: NOW }],
    ["gatherings/ride", { is_suspended: true }],
    ["vehicles/ducati", { is_hidden: true }],
  ])("for %s when its user has %j", async (path, fields) => {
    await writeDocuments({ "users/lea": fields });

    expect((await fetchPage(path)).status).toBe(404);
  });

  test.each([
    "gatherings/missing",
    "gatherings",
    "gatherings/__id__",
    "users/lea/private/settings",
    "handles/lea",
    "constructor",
  ])("for the path %s", async (path) => {
    expect((await fetchPage(path)).status).toBe(404);
  });
});
