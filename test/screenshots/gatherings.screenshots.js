import {
  expect,
  fillField,
  openAsCamille,
  pickDateTime,
  pickFromLibrary,
  pressButton,
  pressMenuItem,
  selectArea,
  setOffline,
  test,
} from "../support/browser.js";
import { captureScreen, setReadFault } from "../support/screenshots.js";

test("home", async ({ page }) => {
  await openAsCamille(page);
  await selectArea(page, "Rhône");
  await expect(page.getByText("Balade du Beaujolais")).toBeVisible();
  await captureScreen(page, "home.default");
  await pressButton(page, /^Zone/);
  await captureScreen(page, "home.area-picker");
  await pressButton(page, "Fermer");
  await pressButton(page, "Dates");
  await page.getByRole("radio", { name: "Choisir des dates" }).click();
  await captureScreen(page, "home.period-picker");
  await pressButton(page, "Fermer");
  await selectArea(page, "Lozère");
  await captureScreen(page, "home.empty");
  await setReadFault(page, "pending");
  await selectArea(page, "Gironde");
  await captureScreen(page, "home.loading");
  await setReadFault(page, "failing");
  await selectArea(page, "Nord");
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "home.error");
  await selectArea(page, "Rhône");
  await setOffline(page);
  await captureScreen(page, "home.offline");
});

test("map", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByText("Balade du Beaujolais")).toBeVisible();
  await setReadFault(page, "failing");
  await page.getByRole("tab", { name: "Carte" }).click();
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "map.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await selectArea(page, "Toute la France");
  await captureScreen(page, "map.default");
  await selectArea(page, "Hérault");
  await page.getByRole("checkbox", { name: "Moto" }).click();
  await pressButton(page, "Sunset de l’étang de Thau");
  await captureScreen(page, "map.preview");
  await page.getByRole("checkbox", { name: "Moto" }).click();
  await selectArea(page, "Lozère");
  await captureScreen(page, "map.empty");
  await selectArea(page, "Nord");
  await pressButton(page, "3 rassos");
  await captureScreen(page, "map.colocated");
  await pressButton(page, "Fermer");
  await setOffline(page);
  await captureScreen(page, "map.offline");
});

for (const [state, gatheringId] of [
  ["default", "1"],
  ["organiser", "4"],
  ["postponed", "5"],
  ["cancelled", "cancelled"],
  ["overseas", "17"],
  ["removed", "missing"],
]) {
  test(`gathering detail, ${state}`, async ({ page }) => {
    await openAsCamille(page, `/gatherings/seed-gathering-${gatheringId}`);
    await expect(page.getByRole("button", { name: "Retour" })).toBeVisible();
    await expect(page.getByText(/Organise ce rasso|plus disponible/)).toBeVisible();
    await captureScreen(page, `gathering-detail.${state}`);
  });
}

test("gathering form", async ({ page }) => {
  await openAsCamille(page);
  await pressButton(page, "Créer");
  await captureScreen(page, "gathering-form.default");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, "dev/seed/media/moto-cafe-racer.jpg");
  await fillField(page, "Titre", "Café-bécanes de la Part-Dieu");
  await page.getByRole("tab", { name: "Moto" }).click();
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
  await captureScreen(page, "gathering-form.manual-location");
  await pressButton(page, "Fermer");
  await captureScreen(page, "gathering-form.discard");
});

test("gathering cancellation", async ({ page }) => {
  await openAsCamille(page, "/gatherings/seed-gathering-4");
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Annuler le rasso");
  await pressButton(page, "Confirmer l’annulation");
  await captureScreen(page, "gathering-cancellation.invalid");
  await fillField(page, "Motif", "Orages annoncés toute la journée.");
  await setOffline(page);
  await pressButton(page, "Confirmer l’annulation");
  await captureScreen(page, "gathering-cancellation.offline");
});

test("favourites", async ({ page }) => {
  await openAsCamille(page, "/favourites");
  await expect(page.getByText("Annulé", { exact: true })).toBeVisible();
  await captureScreen(page, "favourites.default");
  await setReadFault(page, "failing");
  await page.getByRole("tab", { name: "Aimés" }).click();
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "favourites.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "favourites.loading");
  await page.getByRole("tab", { name: "Enregistrés" }).click();
  await setOffline(page);
  await captureScreen(page, "favourites.offline");
});

test("loading map and empty favourites", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, /@alex\.modo$/);
  await expect(page.getByText("Prochains rassos")).toBeVisible();
  await setReadFault(page, "pending");
  await page.getByRole("tab", { name: "Carte" }).click();
  await captureScreen(page, "map.loading");
  // Playwright dismisses the preview's permission prompt.
  await pressButton(page, "Centrer sur ma position");
  await captureScreen(page, "map.denied");
  await pressMenuItem(page, "Plus tard");
  await setReadFault(page, null);
  await page.getByRole("tab", { name: "Accueil" }).click();
  await pressButton(page, /^Mon profil/);
  await pressButton(page, "Favoris");
  await expect(page.getByText("Aucun rasso enregistré")).toBeVisible();
  await captureScreen(page, "favourites.empty");
});
