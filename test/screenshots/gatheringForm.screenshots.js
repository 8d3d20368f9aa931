import {
  expect,
  fillField,
  openAsCamille,
  pickDateTime,
  pickFromLibrary,
  pressButton,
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
} from "../support/screenshots.js";

test("gathering form", async ({ page }) => {
  await openAsCamille(page);
  await pressButton(page, "Créer");
  await captureBothSizes(page, "gathering-form.default");
  await pressButton(page, "Publier");
  await captureScreen(page, "gathering-form.incomplete");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, "dev/seed/media/moto-cafe-racer.jpg");
  await fillField(page, "Titre", "Café-bécanes de la Part-Dieu");
  await selectTab(page, "Moto");
  await fillField(page, "Code postal", "51300");
  await captureScreen(page, "gathering-form.commune-picker");
  await page.getByRole("radio").first().click();
  await fillField(page, "Code postal", "69003");
  await pickDateTime(page, "Fin", "2027-01-01T09:00");
  await captureScreen(page, "gathering-form.invalid");
  await fillField(page, "Code postal", "69399");
  await pressButton(page, /^Département, /);
  await page.getByRole("radio").getByText("Ain", { exact: true }).click();
  await page.getByLabel("Description").scrollIntoViewIfNeeded();
  await captureBothSizes(page, "gathering-form.manual-location");
  await pressButton(page, "Fermer");
  await captureScreen(page, "gathering-form.discard");
});

test("gathering form for an edit", async ({ page }) => {
  await setLongGathering("seed-gathering-4");
  await openAsCamille(page, "/gatherings/seed-gathering-4");
  await pressButton(page, "Modifier");
  await captureScreen(page, "gathering-form.edit-long");
  await setOffline(page);
  await pressButton(page, "Enregistrer les modifications");
  await captureScreen(page, "gathering-form.offline");
  await setOffline(page, false);
  await expect(page.getByText("Pas de connexion")).toBeHidden();
  await page.route("**/uploads/*", (route) => route.abort());
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, "dev/seed/media/car-ds.jpg");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "gathering-form.upload-error");
  await page.route("**/uploads/*", () => {});
  await pressButton(page, "Enregistrer les modifications");
  await captureScreen(page, "gathering-form.submitting");
});

test("gathering form in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openAsCamille(page);
  await pressButton(page, "Create");
  await fillField(page, "Postal code", "97410");
  await selectTab(page, "Weekly");
  await scrollToText(page, "6 dates");
  await captureScreen(page, "gathering-form.english");
  await enlargeText(page);
  await captureBothSizes(page, "gathering-form.large-text");
});
