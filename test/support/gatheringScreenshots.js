import { updateDocument } from "./seededData.js";

export const LARGE_ENGLISH_PHONE = { viewport: { width: 430, height: 932 }, locale: "en-GB" };
export const LONG_TITLE = "Grand rassemblement annuel des anciennes, youngtimers et sportives du lac du Der";

const LONG_FIELDS = {
  title: LONG_TITLE,
  address: "Parking de la base nautique, chemin départemental 57, derrière la salle des fêtes",
  commune: "Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson",
  cover_url: null,
  like_count: 23_456,
  save_count: 12_345,
  attendee_count: 10_234,
};

/** Gives a seeded gathering the longest texts, five-digit counts and no photo. */
export function setLongContent(gatheringId) {
  return updateDocument(`gatherings/${gatheringId}`, LONG_FIELDS);
}

export function grantLocation(page) {
  return page.addInitScript(() => localStorage.setItem("preview.locationPermission", "granted"));
}

export function selectTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}
