import {
  expect,
  fillField,
  openAsCamille,
  pickFromLibrary,
  pressButton,
  pressMenuItem,
  setOffline,
  test,
} from "../support/browser.js";
import { captureScreen, enlargeText, selectTab, setPermission, SMALL_PHONE } from "../support/screenshots.js";

async function dragPointer(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 20 });
  await page.mouse.up();
}

function waitForUploads(page) {
  return expect(page.getByRole("progressbar")).toHaveCount(0);
}

async function openEditor(page) {
  await openAsCamille(page);
  await selectTab(page, "Garage");
  await pressButton(page, "Ajouter");
}

async function fillFromPlate(page, plate) {
  await fillField(page, "Plaque d’immatriculation", plate);
  await pressButton(page, "Remplir avec la plaque");
}

test("invalid vehicle", async ({ page }) => {
  await openEditor(page);
  await captureScreen(page, "vehicle-editor.empty");
  await fillFromPlate(page, "1234ab69");
  await captureScreen(page, "vehicle-editor.old-plate");
  await pressButton(page, "Ajouter au garage");
  await page.getByLabel("Description").scrollIntoViewIfNeeded();
  await captureScreen(page, "vehicle-editor.invalid");
  await fillFromPlate(page, "xy456zt");
  await expect(page.getByText("Plaque introuvable")).toBeVisible();
  await captureScreen(page, "vehicle-editor.plate-not-found");
});

test("new vehicle", async ({ page }) => {
  await openEditor(page);
  await fillFromPlate(page, "aa123aa");
  await expect(page.getByText("Véhicule trouvé")).toBeVisible();
  await expect(page.getByText("Véhicule trouvé")).toBeHidden();
  const interceptedRoute = new Promise((resolve) => page.route("**/processMedia", resolve, { times: 1 }));
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, ["dev/seed/media/car-impreza-wrx-sti.jpg"]);
  const route = await interceptedRoute;
  await captureScreen(page, "vehicle-editor.uploading");
  await route.continue();
  await waitForUploads(page);
  await captureScreen(page, "vehicle-editor.filled");
  await setOffline(page);
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, ["dev/seed/media/story-1.jpg"]);
  await captureScreen(page, "vehicle-editor.upload-failed");
  await setOffline(page, false);
  await page.route("**/runCommand", () => {});
  await pressButton(page, "Ajouter au garage");
  await page.getByLabel("Description").scrollIntoViewIfNeeded();
  await captureScreen(page, "vehicle-editor.submitting");
});

test("denied permissions", async ({ page }) => {
  await setPermission(page, "camera", "denied");
  await setPermission(page, "photos", "denied");
  await openEditor(page);
  await pressButton(page, "Ajouter une photo");
  await pressMenuItem(page, "Prendre une photo");
  await expect(page.getByText("Appareil photo désactivé")).toBeVisible();
  await captureScreen(page, "vehicle-editor.camera-denied");
  await pressMenuItem(page, "Plus tard");
  await pressButton(page, "Ajouter une photo");
  await pressMenuItem(page, "Choisir dans la galerie");
  await expect(page.getByText("Accès aux photos désactivé")).toBeVisible();
  await captureScreen(page, "vehicle-editor.photos-denied");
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
  const page = await openPhone(SMALL_PHONE);
  await openAsCamille(page, "/vehicles/seed-vehicle-camille-flat-2");
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Modifier le véhicule");
  await captureScreen(page, "vehicle-editor.small");
  await pressButton(page, "Masquer la plaque");
  await captureScreen(page, "plate-mask.small");
  await pressButton(page, "Annuler");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, { name: "page.jpg", mimeType: "image/jpeg", buffer: Buffer.from("<html></html>") });
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await captureScreen(page, "vehicle-editor.photo-refused");
  await enlargeText(page);
  await fillField(page, "Couple", "54");
  await captureScreen(page, "vehicle-editor.large-text");
});
