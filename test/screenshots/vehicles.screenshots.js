import {
  expect,
  fillField,
  openAsCamille,
  pickFromLibrary,
  pressButton,
  pressMenuItem,
  setOffline,
  signInAs,
  test,
} from "../support/browser.js";
import { captureScreen, enlargeText, setReadFault } from "../support/screenshots.js";

function openTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

async function dragPointer(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 20 });
  await page.mouse.up();
}

function waitForUploads(page) {
  return expect(page.getByRole("progressbar")).toHaveCount(0);
}

test("garage", async ({ page }) => {
  await openAsCamille(page);
  await openTab(page, "Garage");
  await expect(page.getByText("Peugeot 205 GTI 1.9")).toBeVisible();
  await captureScreen(page, "garage.default");
  await pressButton(page, /^Porsche 911/);
  await captureScreen(page, "vehicle-detail.own");
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Supprimer le véhicule");
  await captureScreen(page, "vehicle-detail.delete");
  await pressMenuItem(page, "Annuler");
  await pressButton(page, "Retour");
  await setOffline(page);
  await pressButton(page, "Ajouter");
  await captureScreen(page, "garage.offline");
});

test("empty garage", async ({ page }) => {
  await signInAs(page, "samuel.2cv");
  await expect(page.getByRole("tab", { name: "Garage" })).toBeVisible();
  await setReadFault(page, "pending");
  await openTab(page, "Garage");
  await captureScreen(page, "garage.loading");
  await page.reload();
  await expect(page.getByRole("tab", { name: "Garage" })).toBeVisible();
  await setReadFault(page, "failing");
  await openTab(page, "Garage");
  await expect(page.getByRole("heading", { name: "Chargement impossible" })).toBeVisible();
  await captureScreen(page, "garage.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await expect(page.getByText("Ajoute ton premier véhicule")).toBeVisible();
  await captureScreen(page, "garage.empty");
});

test("vehicle detail", async ({ page }) => {
  await openAsCamille(page, "/vehicles/seed-vehicle-lea-desmo");
  await expect(page.getByText("Kawasaki Z650")).toBeVisible();
  await captureScreen(page, "vehicle-detail.default");
  await pressButton(page, "Photo 1 sur 3");
  await pressButton(page, "Photo suivante");
  await captureScreen(page, "photo-viewer.default");
  await page.mouse.dblclick(280, 420, { delay: 40 });
  await expect(page.getByRole("button", { name: "Dézoomer" })).toBeVisible();
  await captureScreen(page, "photo-viewer.zoomed");
  await pressButton(page, "Fermer");
  await pressButton(page, /^Kawasaki Z650/);
  await page.getByRole("button", { name: /^Ducati/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "vehicle-detail.scrolled");
  await page.goto("/vehicles/deleted");
  await expect(page.getByText("Ce véhicule n’est plus là")).toBeVisible();
  await captureScreen(page, "vehicle-detail.removed");
});

test("liked vehicles", async ({ page }) => {
  await openAsCamille(page, "/favourites");
  await openTab(page, "Véhicules");
  await expect(page.getByText("Honda CB 750 Four")).toBeVisible();
  await captureScreen(page, "favourites.vehicles");
});

test("vehicle editor", async ({ page }) => {
  await openAsCamille(page);
  await openTab(page, "Garage");
  await pressButton(page, "Ajouter");
  await captureScreen(page, "vehicle-editor.empty");
  await pressButton(page, "Ajouter au garage");
  await fillField(page, "Plaque d’immatriculation", "1234ab69");
  await pressButton(page, "Remplir avec la plaque");
  await captureScreen(page, "vehicle-editor.invalid");
  await fillField(page, "Plaque d’immatriculation", "aa123aa");
  await pressButton(page, "Remplir avec la plaque");
  await expect(page.getByLabel("Marque")).toHaveValue("Subaru");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, ["dev/seed/media/car-impreza-wrx-sti.jpg"]);
  await captureScreen(page, "vehicle-editor.uploading");
  await waitForUploads(page);
  await captureScreen(page, "vehicle-editor.filled");
  await setOffline(page);
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, ["dev/seed/media/story-1.jpg"]);
  await captureScreen(page, "vehicle-editor.upload-failed");
});

test("plate mask", async ({ page }) => {
  await openAsCamille(page, "/vehicles/seed-vehicle-camille-flat");
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Modifier le véhicule");
  await expect(page.getByLabel("Marque")).toHaveValue("Porsche");
  await pressButton(page, "Photo 1 sur 3");
  await captureScreen(page, "vehicle-editor.photo-menu");
  await pressMenuItem(page, "Masquer la plaque");
  await captureScreen(page, "plate-mask.default");
  const { x, y, width, height } = await page.getByRole("dialog").locator("img").last().boundingBox();
  await dragPointer(page, { x: x + width * 0.65, y: y + height * 0.72 }, { x: -40, y: 20 });
  await dragPointer(page, { x: x + width * 0.4, y: y + height * 0.65 }, { x: 95, y: -20 });
  await pressButton(page, "Ajuster avec les boutons");
  await captureScreen(page, "plate-mask.controls");
  await pressButton(page, "Appliquer");
  await waitForUploads(page);
  await captureScreen(page, "vehicle-editor.masked");
});

test("small phone", async ({ openPhone }) => {
  const page = await openPhone({ viewport: { width: 320, height: 568 } });
  await signInAs(page, "gerard.ds");
  await openTab(page, "Garage");
  await pressButton(page, "Ajouter");
  await captureScreen(page, "vehicle-editor.small");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, ["dev/seed/media/story-1.jpg"]);
  await pressButton(page, "Masquer la plaque");
  await captureScreen(page, "plate-mask.small");
  await pressButton(page, "Annuler");
  await pressButton(page, "Photo 1 sur 1");
  await pressMenuItem(page, "Retirer la photo");
  await fillField(page, "Marque", "Bugatti");
  await fillField(page, "Modèle", "Veyron 16.4 Grand Sport Vitesse World Record Car Edition");
  await fillField(page, "Année", "2013");
  await fillField(page, "Puissance", "1 200");
  await fillField(page, "Couple", "1500");
  await fillField(page, "0 à 100 km/h", "2,6");
  await fillField(page, "Vitesse max", "410");
  await enlargeText(page);
  await captureScreen(page, "vehicle-editor.large-text");
  await pressButton(page, "Ajouter au garage");
  await expect(page.getByRole("button", { name: /^Bugatti Veyron/ })).toBeVisible();
  await expect(page.getByText("Ajouté à ton garage")).toBeHidden();
  await captureScreen(page, "garage.small");
  await pressButton(page, /^Bugatti Veyron/);
  await enlargeText(page);
  await page.getByText("Vitesse max").scrollIntoViewIfNeeded();
  await captureScreen(page, "vehicle-detail.large-text");
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Supprimer le véhicule");
  await pressMenuItem(page, "Supprimer");
  await expect(page.getByText("Véhicule supprimé")).toBeVisible();
});

test("vehicle detail before it loads", async ({ page }) => {
  await openAsCamille(page);
  await page.waitForFunction(() => localStorage.getItem("account:seed-camille-flat:queries")?.includes('"users"'));
  await page.addInitScript(() => (window.readFault = "failing"));
  await page.goto("/vehicles/seed-vehicle-v10-max");
  await expect(page.getByText("Chargement impossible").last()).toBeVisible();
  await captureScreen(page, "vehicle-detail.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "vehicle-detail.loading");
});
