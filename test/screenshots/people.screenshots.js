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
import { captureScreen, setReadFault } from "../support/screenshots.js";

function selectTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

for (const [suffix, viewport] of [
  ["", { width: 390, height: 844 }],
  ["-small", { width: 320, height: 568 }],
]) {
  test(`profiles and friends, ${viewport.width} points wide`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    await openAsCamille(page, "/users/seed-v10-max");
    await expect(page.getByText("@v10.max")).toBeVisible();
    await captureScreen(page, `profile.default${suffix}`);
    await selectTab(page, "Rassos");
    await captureScreen(page, `profile.gatherings${suffix}`);
    await pressButton(page, "Retour");
    await pressButton(page, "Mon profil");
    await captureScreen(page, `profile.own${suffix}`);
    await pressButton(page, "Amis");
    await captureScreen(page, `friends.requests${suffix}`);
    await pressButton(page, /@gti\.nico/);
    await captureScreen(page, `profile.request${suffix}`);
    await pressButton(page, "Retour");
    await selectTab(page, "Amis");
    await captureScreen(page, `friends.default${suffix}`);
    await fillField(page, "Rechercher un pseudo", "m");
    await captureScreen(page, `friends.search${suffix}`);
  });
}

test("a new account", async ({ page }) => {
  await signUp(page, "Marie-Charlotte de La Tour-d’Auvergne");
  await pressButton(page, "Mon profil");
  await captureScreen(page, "profile.empty");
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
  await captureScreen(page, "settings.default");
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
