import {
  expect,
  fillField,
  openAsCamille,
  pressButton,
  pressMenuItem,
  setOffline,
  signUp,
  test,
} from "../support/browser.js";
import { captureBothSizes, captureScreen, enlargeText, setReadFault } from "../support/screenshots.js";

function selectTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

test("profiles and friends", async ({ page }) => {
  await openAsCamille(page, "/users/seed-v10-max");
  await expect(page.getByText("@v10.max")).toBeVisible();
  await captureBothSizes(page, "profile.default");
  await selectTab(page, "Rassos");
  await captureBothSizes(page, "profile.gatherings");
  await pressButton(page, "Retour");
  await pressButton(page, "Mon profil");
  await captureBothSizes(page, "profile.own");
  await pressButton(page, /^Amis/);
  await captureBothSizes(page, "friends.requests");
  await pressButton(page, /@gti\.nico/);
  await captureBothSizes(page, "profile.request");
  await pressButton(page, "Retour");
  await selectTab(page, "Amis");
  await captureBothSizes(page, "friends.default");
  await fillField(page, "Rechercher un pseudo", "m");
  await captureBothSizes(page, "friends.search");
});

test("a new account", async ({ page }) => {
  await signUp(page, "Marie-Charlotte de La Tour-d’Auvergne");
  await pressButton(page, "Mon profil");
  await captureBothSizes(page, "profile.empty");
  await pressButton(page, "Amis");
  await captureScreen(page, "friends.empty");
  await pressButton(page, "Trouver des amis");
  await captureScreen(page, "friends.suggestions");
  await setReadFault(page, "pending");
  await fillField(page, "Rechercher un pseudo", "lea");
  await captureScreen(page, "friends.loading");
  await setOffline(page);
  await fillField(page, "Rechercher un pseudo", "");
  await captureScreen(page, "friends.offline");
});

test("blocking and settings", async ({ page }) => {
  await openAsCamille(page, "/users/seed-theo-m3");
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Bloquer @theo.m3");
  await captureScreen(page, "profile.block-confirmation");
  await pressMenuItem(page, "Bloquer");
  await expect(page.getByText("Tu as bloqué Théo")).toBeVisible();
  await captureScreen(page, "profile.blocked");
  await pressButton(page, "Retour");
  await pressButton(page, "Mon profil");
  await pressButton(page, "Réglages");
  await captureBothSizes(page, "settings.default");
  for (const [label, name] of [
    [/Modifier le profil/, "edit-profile.default"],
    ["Changer de mot de passe", "change-password.default"],
    ["Politique de confidentialité", "privacy-policy.default"],
    ["Crédits", "credits.default"],
    ["Changer de compte", "accounts.signed-in"],
  ]) {
    await pressButton(page, label);
    await captureScreen(page, name);
    await pressButton(page, /^(Retour|Fermer)$/);
  }
  await pressButton(page, "Comptes bloqués");
  await captureScreen(page, "blocked-accounts.default");
  await pressButton(page, "Débloquer Théo");
  await expect(page.getByText("Aucun compte bloqué")).toBeVisible();
  await captureScreen(page, "blocked-accounts.empty");
});

test("English with large text", async ({ openPhone }) => {
  const page = await openPhone({ locale: "en-GB", viewport: { width: 360, height: 740 } });
  await openAsCamille(page, "/users/removed");
  await expect(page.getByRole("button", { name: "Go back" })).toBeVisible();
  await captureScreen(page, "profile.removed-english");
  await pressButton(page, "Go back");
  // enlargeText also scales the screens under the visible one, so each screen is captured on the way back.
  await pressButton(page, "My profile");
  await pressButton(page, "Settings");
  await pressButton(page, "Notifications");
  await expect(page.getByText("Reminders")).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "notification-settings.large-english");
  await pressButton(page, "Back");
  await captureScreen(page, "settings.large-english");
  await pressButton(page, "Back");
  await captureScreen(page, "profile.large-english");
  await pressButton(page, /^Friends/);
  await expect(page.getByText("@gti.nico")).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "friends.large-english");
});
