import { getTestEmail, TEST_PASSWORD } from "../../dev/testLogins.js";
import { expect, fillField, openAsCamille, pressButton, test } from "../support/browser.js";
import { captureBothSizes, captureScreen, setReadFault } from "../support/screenshots.js";

test("accounts, sign-in and password reset", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("@camille.flat")).toBeVisible();
  await captureBothSizes(page, "accounts.default");
  await pressButton(page, "Ajouter un compte");
  await fillField(page, "E-mail", getTestEmail("lea.desmo"));
  await fillField(page, "Mot de passe", "incorrect");
  await pressButton(page, "Se connecter");
  await captureScreen(page, "sign-in.invalid");
  await pressButton(page, /^Mot de passe oublié/);
  await captureScreen(page, "reset-password.default");
  await pressButton(page, "Envoyer le lien");
  await captureScreen(page, "reset-password.sent");
});

test("sign-up", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Créer un compte");
  await captureBothSizes(page, "sign-up.default");
  await fillField(page, "E-mail", getTestEmail(`pilote${Date.now()}`));
  await fillField(page, "Mot de passe", TEST_PASSWORD);
  await pressButton(page, "Continuer");
  await fillField(page, "Nom affiché", "Léa");
  await fillField(page, "Pseudo", "lea.desmo");
  await page.getByRole("checkbox").click();
  await pressButton(page, "Créer mon compte");
  await expect(page.getByText("Ce pseudo est déjà pris.")).toBeVisible();
  await captureScreen(page, "create-profile.invalid");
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
