import { expect, openAsCamille, pressButton, pressMenuItem, setOffline, signInAs, test } from "../support/browser.js";
import { setLongVehicle } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  selectTab,
  setReadFault,
  SMALL_PHONE,
} from "../support/screenshots.js";

test("garage", async ({ page }) => {
  await openAsCamille(page);
  await selectTab(page, "Garage");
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
  await selectTab(page, "Garage");
  await captureScreen(page, "garage.loading");
  await page.reload();
  await expect(page.getByRole("tab", { name: "Garage" })).toBeVisible();
  await setReadFault(page, "failing");
  await selectTab(page, "Garage");
  await expect(page.getByRole("heading", { name: "Chargement impossible" })).toBeVisible();
  await captureScreen(page, "garage.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await expect(page.getByText("Ajoute ton premier véhicule")).toBeVisible();
  await captureBothSizes(page, "garage.empty");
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

test("liked vehicles", async ({ page }) => {
  await openAsCamille(page, "/favourites");
  await selectTab(page, "Véhicules");
  await expect(page.getByText("Honda CB 750 Four")).toBeVisible();
  await captureScreen(page, "favourites.vehicles");
});

test("no liked vehicle", async ({ page }) => {
  await signInAs(page, "samuel.2cv", "/favourites");
  await selectTab(page, "Véhicules");
  await captureScreen(page, "favourites.vehicles-empty");
});

test("large phone, in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openAsCamille(page);
  await selectTab(page, "Garage");
  await expect(page.getByText("Peugeot 205 GTI 1.9")).toBeVisible();
  await captureScreen(page, "garage.english");
  await pressButton(page, /^Porsche 911/);
  await captureScreen(page, "vehicle-detail.english");
  await pressButton(page, "More options");
  await pressMenuItem(page, "Edit vehicle");
  await captureScreen(page, "vehicle-editor.english");
});

test("long content on a small phone", async ({ openPhone }) => {
  const page = await openPhone(SMALL_PHONE);
  await setLongVehicle();
  await signInAs(page, "lea.desmo");
  await selectTab(page, "Garage");
  await expect(page.getByText("Kawasaki Z650")).toBeVisible();
  await captureScreen(page, "garage.small");
  await enlargeText(page);
  await captureScreen(page, "garage.large-text");
  await pressButton(page, /^Mercedes/);
  await captureScreen(page, "vehicle-detail.small");
  await enlargeText(page);
  await page.getByText("Vitesse max").scrollIntoViewIfNeeded();
  await captureScreen(page, "vehicle-detail.large-text");
});
