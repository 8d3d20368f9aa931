import { expect, openAsCamille, pressButton, selectArea, setOffline, test } from "../support/browser.js";
import { LONG_TITLE, setLongGathering } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  selectTab,
  setPermission,
  setReadFault,
} from "../support/screenshots.js";

test("map", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByText("Balade du Beaujolais")).toBeVisible();
  await setReadFault(page, "failing");
  await selectTab(page, "Carte");
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "map.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await captureScreen(page, "map.department");
  await selectArea(page, "Toute la France");
  await captureScreen(page, "map.default");
  await selectArea(page, "Hérault");
  await page.getByRole("checkbox", { name: "Moto" }).click();
  await pressButton(page, "Sunset de l’étang de Thau");
  await captureBothSizes(page, "map.preview");
  await page.getByRole("checkbox", { name: "Moto" }).click();
  await selectArea(page, "Lozère");
  await captureBothSizes(page, "map.empty");
  await selectArea(page, "Nord");
  await pressButton(page, "3 rassos");
  await captureBothSizes(page, "map.colocated");
  await pressButton(page, "Fermer");
  await setOffline(page);
  await captureScreen(page, "map.offline");
});

test("map without pins or location", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByText("Prochains rassos")).toBeVisible();
  await setReadFault(page, "pending");
  await selectTab(page, "Carte");
  await captureScreen(page, "map.loading");
  // Playwright dismisses the preview's permission prompt.
  await pressButton(page, "Centrer sur ma position");
  await captureScreen(page, "map.denied");
});

test("map in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await setLongGathering("seed-gathering-5");
  await setPermission(page, "location", "granted");
  await openAsCamille(page);
  await selectTab(page, "Map");
  await pressButton(page, "Les anciennes du col des Sauvages");
  await expect(page.getByText(LONG_TITLE).last()).toBeVisible();
  await captureScreen(page, "map.english-long");
  await enlargeText(page);
  await captureBothSizes(page, "map.large-text");
});
