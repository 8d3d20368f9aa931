import {
  expect,
  fillField,
  openAsCamille,
  pressButton,
  pressMenuItem,
  selectArea,
  setOffline,
  test,
} from "../support/browser.js";
import { setLongGathering } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  scrollToText,
  selectTab,
  setPermission,
  setReadFault,
} from "../support/screenshots.js";

async function openGathering(page, idSuffix) {
  await openAsCamille(page, `/gatherings/seed-gathering-${idSuffix}`);
  await expect(page.getByText(/Organise ce rasso|Organises this meet|plus disponible/)).toBeVisible();
}

for (const [state, idSuffix] of [
  ["postponed", "5"],
  ["ongoing", "ongoing"],
  ["ended", "ended"],
  ["cancelled", "cancelled"],
  ["overseas", "17"],
  ["removed", "missing"],
]) {
  test(`gathering detail, ${state}`, async ({ page }) => {
    await openGathering(page, idSuffix);
    await captureScreen(page, `gathering-detail.${state}`);
  });
}

test("gathering detail for a member", async ({ page }) => {
  await setPermission(page, "location", "granted");
  await openGathering(page, "1");
  await expect(page.getByText(/dont \d+ amis/)).toBeVisible();
  await captureBothSizes(page, "gathering-detail.default");
  await pressButton(page, /dont \d+ amis/);
  await captureScreen(page, "attendees.friends");
  await pressButton(page, "Retour");
  await page.getByRole("checkbox", { name: "J’y vais" }).click();
  await scrollToText(page, "Stories du rasso");
  await captureBothSizes(page, "gathering-detail.attending");
  await setOffline(page);
  await captureScreen(page, "gathering-detail.offline");
});

test("gathering detail for its organiser", async ({ page }) => {
  await openGathering(page, "4");
  await captureScreen(page, "gathering-detail.organiser");
  await pressButton(page, "Plus d’options");
  await captureScreen(page, "gathering-detail.menu");
  await pressMenuItem(page, "Annuler le rasso");
  await pressButton(page, "Confirmer l’annulation");
  await captureScreen(page, "gathering-cancellation.invalid");
  await fillField(page, "Motif", "Orages annoncés toute la journée.");
  await setOffline(page);
  await pressButton(page, "Confirmer l’annulation");
  await captureScreen(page, "gathering-cancellation.offline");
});

test("gathering detail without data", async ({ page }) => {
  await openAsCamille(page);
  await selectTab(page, "Carte");
  await expect(page.getByRole("button", { name: /^\d+ rassos$/ }).first()).toBeVisible();
  await setReadFault(page, "failing");
  await selectArea(page, "Hérault");
  await pressButton(page, "Sunset de l’étang de Thau");
  await pressButton(page, "Voir le rasso");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "gathering-detail.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "gathering-detail.loading");
});

test("gathering detail with long content", async ({ page }) => {
  await setLongGathering("seed-gathering-1");
  await openGathering(page, "1");
  await captureBothSizes(page, "gathering-detail.long");
});

test("gathering detail in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openGathering(page, "0");
  await captureScreen(page, "gathering-detail.english");
  await enlargeText(page);
  await captureBothSizes(page, "gathering-detail.large-text");
});
