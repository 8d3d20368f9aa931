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
import { captureBothSizes, captureScreen, LARGE_ENGLISH_PHONE, setReadFault } from "../support/screenshots.js";
import { updateDocument } from "../support/seededData.js";

const LONG_BIO = "Rallyes historiques, concours d’élégance et sorties entre amis, du Verdon à l’Ubaye. ".repeat(3);

test("another user's profile", async ({ page }) => {
  await openAsCamille(page, "/users/seed-v10-max");
  await expect(page.getByRole("button", { name: /Audi R8/ })).toBeVisible();
  await captureBothSizes(page, "profile.default");
  await page.getByRole("tab", { name: "Stories" }).click();
  await captureScreen(page, "profile.stories");
  await page.getByRole("tab", { name: "Rassos" }).click();
  await captureScreen(page, "profile.gatherings");
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Bloquer @v10.max");
  await captureScreen(page, "profile.block-confirmation");
  await pressMenuItem(page, "Bloquer");
  await expect(page.getByText("Tu as bloqué Max")).toBeVisible();
  await captureScreen(page, "profile.blocked");
  await pressButton(page, "Retour");
  await pressButton(page, "Mon profil");
  await pressButton(page, "Réglages");
  await pressButton(page, "Comptes bloqués");
  await captureScreen(page, "blocked-accounts.default");
  await pressButton(page, "Débloquer Max");
  await expect(page.getByText("Aucun compte bloqué")).toBeVisible();
  await captureScreen(page, "blocked-accounts.empty");
});

test("a profile with long content", async ({ page }) => {
  await updateDocument("users/seed-lea-desmo", {
    display_name: "Amicale des Mécaniques d’Autrefois du 04",
    handle: "mecaniques.autrefois",
    home_dept: "04",
    bio: LONG_BIO,
    friend_count: 12_480,
    vehicle_count: 48,
    gathering_count: 10_350,
  });
  await openAsCamille(page, "/users/seed-lea-desmo");
  await expect(page.getByText("@mecaniques.autrefois")).toBeVisible();
  await captureBothSizes(page, "profile.long");
  await setOffline(page);
  await captureScreen(page, "profile.offline");
});

test("a profile that does not load", async ({ page }) => {
  await openAsCamille(page);
  await page.waitForFunction(() => localStorage.getItem("account:seed-camille-flat:queries")?.includes("camille.flat"));
  await page.addInitScript(() => (window.readFault = "failing"));
  await page.goto("/users/seed-run-nocturne");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "profile.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "profile.loading");
});

test("the own profile and its form", async ({ page }) => {
  await openAsCamille(page, "/users/seed-camille-flat");
  await expect(page.getByRole("button", { name: /Porsche/ })).toBeVisible();
  await captureBothSizes(page, "profile.own");
  await pressButton(page, "Modifier");
  await captureBothSizes(page, "edit-profile.default");
  await page.route("**/processMedia", (route) => route.abort());
  await pressButton(page, "Bannière");
  await pickFromLibrary(page, "dev/seed/media/car-ds.jpg");
  await expect(page.getByText("Pas de connexion au serveur")).toBeVisible();
  await page.route("**/processMedia", () => {});
  await pressButton(page, /^Photo de profil/);
  await pickFromLibrary(page, "dev/seed/media/car-2cv.jpg");
  await captureScreen(page, "edit-profile.uploading");
  await fillField(page, "Nom affiché", "");
  await fillField(page, "Bio", LONG_BIO.repeat(2));
  await pressButton(page, "Enregistrer les modifications");
  await captureScreen(page, "edit-profile.invalid");
  await pressButton(page, "Fermer");
  await captureScreen(page, "edit-profile.discard");
  await pressMenuItem(page, "Abandonner");
  await page.setViewportSize(LARGE_ENGLISH_PHONE.viewport);
  await captureScreen(page, "profile.own-wide");
});
