import { expect, fillField, openAsCamille, pressButton, setOffline, signUp, test } from "../support/browser.js";
import { captureBothSizes, captureScreen, setReadFault } from "../support/screenshots.js";

test("friends and requests", async ({ page }) => {
  await openAsCamille(page, "/friends");
  await expect(page.getByText("@lea.desmo")).toBeVisible();
  await captureBothSizes(page, "friends.default");
  await page.getByRole("tab", { name: "Demandes" }).click();
  await captureBothSizes(page, "friends.requests");
  await pressButton(page, /@gti\.nico/);
  await captureBothSizes(page, "profile.request");
  await pressButton(page, "Retour");
  await fillField(page, "Rechercher un pseudo", "m");
  await pressButton(page, "Ajouter Manon");
  await expect(page.getByRole("button", { name: "Demande envoyée à Manon" })).toBeVisible();
  await captureBothSizes(page, "friends.search");
  await fillField(page, "Rechercher un pseudo", "zz");
  await expect(page.getByText("Aucun résultat")).toBeVisible();
  await captureScreen(page, "friends.search-empty");
});

test("a new account", async ({ page }) => {
  await signUp(page, "Marie-Charlotte de La Tour-d’Auvergne");
  await pressButton(page, "Mon profil");
  await captureBothSizes(page, "profile.empty");
  await pressButton(page, "Amis");
  await captureScreen(page, "friends.empty");
  await pressButton(page, "Trouver des amis");
  await expect(page.getByText("@v10.max")).toBeVisible();
  await captureScreen(page, "friends.suggestions");
  await setReadFault(page, "failing");
  await fillField(page, "Rechercher un pseudo", "lea");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "friends.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "friends.loading");
  await setOffline(page);
  await fillField(page, "Rechercher un pseudo", "");
  await captureScreen(page, "friends.offline");
});
