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
import { captureScreen } from "../support/screenshots.js";

const PHONES = [
  { suffix: "", viewport: { width: 390, height: 844 } },
  { suffix: "-small", viewport: { width: 320, height: 568 } },
];

function openTab(page) {
  return page.getByRole("tab", { name: "Croisements" }).click();
}

for (const { suffix, viewport } of PHONES) {
  test(`crossings at width ${viewport.width}`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    page.on("dialog", (permissionPrompt) => permissionPrompt.accept());
    await openAsCamille(page);
    await openTab(page);
    await expect(page.getByText(/· Lyon 2e/).first()).toBeVisible();
    await captureScreen(page, `crossings.permission${suffix}`);
    await pressButton(page, "Autoriser la position");
    await captureScreen(page, `crossings.default${suffix}`);
    await pressButton(page, /passionnés croisés/);
    await expect(page.getByText("Charger la suite")).toBeHidden();
    await captureScreen(page, `crossings.expanded${suffix}`);
    await pressButton(page, "Zone privée");
    await captureScreen(page, `exclusion-zone.empty${suffix}`);
    await pressButton(page, "Placer la zone sur ma position");
    await pressButton(page, "Enregistrer la zone");
    await pressButton(page, "Zone privée");
    await expect(page.getByText("Zone privée enregistrée")).toBeHidden();
    await captureScreen(page, `exclusion-zone.default${suffix}`);
  });

  test(`onboarding at width ${viewport.width}`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    await submitSignUp(page, "Alex");
    await waitForOnboardingStep(page, 1);
    await captureScreen(page, `onboarding.department${suffix}`);
    await pressButton(page, "Département");
    await fillField(page, "Nom ou numéro", "69");
    await page.getByRole("radio", { name: "Rhône" }).click();
    await pressButton(page, "Continuer");
    await pressButton(page, "Ajouter Karim");
    await expect(page.getByText("Envoyée", { exact: true })).toBeVisible();
    await captureScreen(page, `onboarding.friends${suffix}`);
    await pressButton(page, "Continuer");
    await captureScreen(page, `onboarding.vehicle${suffix}`);
    await pressButton(page, "Ajouter un véhicule");
    await fillField(page, "Marque", "Peugeot");
    await fillField(page, "Modèle", "106 Rallye");
    await fillField(page, "Année", "1996");
    await pressButton(page, "Ajouter au garage");
    await waitForOnboardingStep(page, 3);
    await expect(page.getByText("Ajouté à ton garage")).toBeHidden();
    await captureScreen(page, `onboarding.vehicle-added${suffix}`);
    await pressButton(page, "Continuer");
    await captureScreen(page, `onboarding.crossings${suffix}`);
    // Playwright dismisses the preview's permission dialog.
    await pressButton(page, "Activer les croisements");
    await captureScreen(page, `onboarding.denied${suffix}`);
    await pressMenuItem(page, "Annuler");
    await pressButton(page, "Plus tard");
    await openTab(page);
    await expect(page.getByText("Ouvre l’appli quand tu es de sortie")).toBeVisible();
    await captureScreen(page, `crossings.denied${suffix}`);
  });
}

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
