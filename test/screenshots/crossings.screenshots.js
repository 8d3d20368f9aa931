import {
  expect,
  fillField,
  openAsCamille,
  pressButton,
  pressMenuItem,
  setOffline,
  signUp,
  submitSignUp,
  test,
  waitForOnboardingStep,
} from "../support/browser.js";
import { captureBothSizes, captureScreen } from "../support/screenshots.js";

function openTab(page) {
  return page.getByRole("tab", { name: "Croisements" }).click();
}

test("crossings", async ({ page }) => {
  page.on("dialog", (permissionPrompt) => permissionPrompt.accept());
  await openAsCamille(page);
  await openTab(page);
  await expect(page.getByText(/· Lyon 2e/).first()).toBeVisible();
  await captureBothSizes(page, "crossings.permission");
  await pressButton(page, "Autoriser la position");
  await captureBothSizes(page, "crossings.default");
  await pressButton(page, /passionnés croisés/);
  await expect(page.getByText("Charger la suite")).toBeHidden();
  await captureBothSizes(page, "crossings.expanded");
  await pressButton(page, "Zone privée");
  await captureBothSizes(page, "exclusion-zone.empty");
  await pressButton(page, "Placer la zone sur ma position");
  await pressButton(page, "Enregistrer la zone");
  await pressButton(page, "Zone privée");
  await expect(page.getByText("Zone privée enregistrée")).toBeHidden();
  await captureBothSizes(page, "exclusion-zone.default");
});

test("onboarding", async ({ page }) => {
  await submitSignUp(page, "Alex");
  await waitForOnboardingStep(page, 1);
  await captureBothSizes(page, "onboarding.department");
  await pressButton(page, /^Département, /);
  await fillField(page, "Nom ou numéro", "69");
  await page.getByRole("radio", { name: "Rhône" }).click();
  await pressButton(page, "Continuer");
  await pressButton(page, "Ajouter Karim");
  await expect(page.getByText("Envoyée", { exact: true })).toBeVisible();
  await captureBothSizes(page, "onboarding.friends");
  await pressButton(page, "Continuer");
  await captureBothSizes(page, "onboarding.vehicle");
  await pressButton(page, "Ajouter un véhicule");
  await fillField(page, "Marque", "Peugeot");
  await fillField(page, "Modèle", "106 Rallye");
  await fillField(page, "Année", "1996");
  await pressButton(page, "Ajouter au garage");
  await waitForOnboardingStep(page, 3);
  await expect(page.getByText("Ajouté à ton garage")).toBeHidden();
  await captureBothSizes(page, "onboarding.vehicle-added");
  await pressButton(page, "Continuer");
  await captureBothSizes(page, "onboarding.crossings");
  // Playwright dismisses the preview's permission dialog.
  await pressButton(page, "Activer les croisements");
  await captureBothSizes(page, "onboarding.denied");
  await pressMenuItem(page, "Annuler");
  await pressButton(page, "Plus tard");
  await openTab(page);
  await expect(page.getByText("Ouvre l’appli quand tu es de sortie")).toBeVisible();
  await captureBothSizes(page, "crossings.denied");
});

test("crossings of a new account", async ({ page }) => {
  page.on("dialog", (permissionPrompt) => permissionPrompt.accept());
  await signUp(page, "Alex");
  // Nobody else pings in Aurillac.
  await page.evaluate(() => window.history.replaceState(null, "", "?position=44.926,2.44"));
  await openTab(page);
  await expect(page.getByText("Ouvre l’appli quand tu es de sortie")).toBeVisible();
  await captureScreen(page, "crossings.off");
  await page.getByRole("switch").click();
  await captureScreen(page, "crossing-consent.default");
  await pressButton(page, "Activer les croisements");
  await expect(page.getByText("Croisements activés")).toBeVisible();
  await captureScreen(page, "crossings.empty");
  await page.getByRole("tab", { name: "Accueil" }).click();
  await pressButton(page, "Mon profil");
  await pressButton(page, "Réglages");
  await pressButton(page, "Croisements");
  await captureScreen(page, "crossing-settings.default");
});

test("crossings without data", async ({ page }) => {
  function interceptList(handleRoute) {
    return page.route("**/runCommand", (route) =>
      route.request().postData()?.includes("listCrossings") ? handleRoute(route) : route.continue(),
    );
  }
  await interceptList((route) => route.abort());
  await openAsCamille(page);
  await openTab(page);
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "crossings.error");
  const pendingRoute = new Promise(interceptList);
  await pressButton(page, "Réessayer");
  await captureScreen(page, "crossings.loading");
  await (await pendingRoute).continue();
  await expect(page.getByText(/· Écully/)).toBeVisible();
  await setOffline(page);
  await captureScreen(page, "crossings.offline");
});
