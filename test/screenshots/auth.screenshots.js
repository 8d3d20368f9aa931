import { getTestEmail, TEST_PASSWORD } from "../../dev/testLogins.js";
import { expect, fillField, openAsCamille, pressButton, pressMenuItem, setOffline, test } from "../support/browser.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  setReadFault,
} from "../support/screenshots.js";

function storeSavedAccounts(page, displayNames) {
  const accounts = displayNames.map((name) => ({ user_id: name, handle: name.toLowerCase(), display_name: name }));
  const json = JSON.stringify({ state: { accounts, activeUserId: null }, version: 0 });
  return page.addInitScript((value) => localStorage.setItem("savedAccounts", value), json);
}

test("accounts, sign-in and password reset", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("@camille.flat")).toBeVisible();
  await captureBothSizes(page, "accounts.default");
  await pressButton(page, "Ajouter un compte");
  await captureBothSizes(page, "sign-in.default");
  await fillField(page, "E-mail", getTestEmail("lea.desmo"));
  await fillField(page, "Mot de passe", "incorrect");
  await pressButton(page, "Se connecter");
  await expect(page.getByText("E-mail ou mot de passe incorrect.")).toBeVisible();
  await captureScreen(page, "sign-in.invalid");
  await pressButton(page, /^Mot de passe oublié/);
  await captureScreen(page, "reset-password.default");
  await pressButton(page, "Envoyer le lien");
  await expect(page.getByText("Regarde tes e-mails")).toBeVisible();
  await captureScreen(page, "reset-password.sent");
  await pressButton(page, "Revenir à la connexion");
  await page.route("**/accounts:signInWithPassword*", () => {});
  await pressButton(page, "Se connecter");
  await captureScreen(page, "sign-in.submitting");
});

test("five saved accounts", async ({ page }) => {
  await storeSavedAccounts(page, ["Camille", "Karim", "Max", "Odile", "Tom"]);
  await page.goto("/");
  await expect(page.getByText("5 comptes au maximum")).toBeVisible();
  await captureScreen(page, "accounts.full");
  await setOffline(page);
  await pressButton(page, /^Camille/);
  await captureScreen(page, "accounts.offline");
});

test("no saved account, in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await storeSavedAccounts(page, ["Max"]);
  await page.goto("/");
  await pressButton(page, "Remove @max from this phone");
  await pressMenuItem(page, "Remove");
  await captureBothSizes(page, "accounts.empty-english");
  await enlargeText(page);
  await captureScreen(page, "accounts.large-english");
});

test("sign-up", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Créer un compte");
  await captureBothSizes(page, "sign-up.default");
  await pressButton(page, "Continuer");
  await captureScreen(page, "sign-up.invalid");
  await fillField(page, "E-mail", getTestEmail(`pilote${Date.now()}`));
  await fillField(page, "Mot de passe", TEST_PASSWORD);
  await pressButton(page, "Continuer");
  await fillField(page, "Nom affiché", "Léa");
  await fillField(page, "Pseudo", "lea.desmo");
  await page.getByRole("checkbox").click();
  await pressButton(page, "Créer mon compte");
  await expect(page.getByText("Ce pseudo est déjà pris.")).toBeVisible();
  await captureBothSizes(page, "create-profile.invalid");
  await pressButton(page, "Conditions d’utilisation");
  await captureScreen(page, "terms.default");
});

test("first load of an account", async ({ page }) => {
  await page.goto("/");
  await setReadFault(page, "failing");
  await pressButton(page, /^Camille/);
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "profile-loading.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "profile-loading.default");
});

test("crash", async ({ page }) => {
  const cacheKey = "account:seed-camille-flat:queries";
  await openAsCamille(page);
  await page.waitForFunction((key) => localStorage.getItem(key)?.includes('"gatherings"'), cacheKey);
  await page.addInitScript(
    (key) => localStorage.setItem(key, localStorage.getItem(key).replaceAll('"type":"car"', '"type":"unknown"')),
    cacheKey,
  );
  // The crash is logged, which would otherwise fail the test.
  page.removeAllListeners("console");
  await page.reload();
  await expect(page.getByText("L’appli a calé")).toBeVisible();
  await page.addStyleTag({ content: "#error-toast, #error-overlay { display: none !important }" });
  await captureScreen(page, "crash.default");
});
