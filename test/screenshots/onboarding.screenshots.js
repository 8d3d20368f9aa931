import {
  expect,
  fillField,
  pressButton,
  pressMenuItem,
  submitSignUp,
  test,
  waitForOnboardingStep,
} from "../support/browser.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  selectTab,
  SMALL_PHONE,
} from "../support/screenshots.js";

async function captureEnglishStep(page, stepName) {
  await captureScreen(page, `onboarding.${stepName}-english`);
  await page.setViewportSize(SMALL_PHONE.viewport);
  await captureScreen(page, `onboarding.${stepName}-english-small`);
  await enlargeText(page);
  await captureScreen(page, `onboarding.${stepName}-large-text`);
  await page.setViewportSize(LARGE_ENGLISH_PHONE.viewport);
}

test("onboarding", async ({ page }) => {
  await submitSignUp(page, "Alex");
  await waitForOnboardingStep(page, 1);
  await captureBothSizes(page, "onboarding.department");
  await pressButton(page, "Continuer");
  await captureScreen(page, "onboarding.invalid");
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
  await pressMenuItem(page, "Plus tard");
  await pressButton(page, "Plus tard");
  await selectTab(page, "Croisements");
  await expect(page.getByText("Ouvre l’appli quand tu es de sortie")).toBeVisible();
  await captureBothSizes(page, "crossings.denied");
});

test("onboarding in English", async ({ page: signUpPage, openPhone }) => {
  await submitSignUp(signUpPage, "Alex");
  await waitForOnboardingStep(signUpPage, 1);
  const page = await openPhone({ ...LARGE_ENGLISH_PHONE, storageState: await signUpPage.context().storageState() });
  await page.goto("/");
  await expect(page.getByText("Find meets near you")).toBeVisible();
  await captureEnglishStep(page, "department");
  await pressButton(page, "Skip");
  await expect(page.getByRole("button", { name: /^Add / }).first()).toBeVisible();
  await captureEnglishStep(page, "friends");
  await pressButton(page, "Skip");
  await captureEnglishStep(page, "vehicle");
  await pressButton(page, "Skip");
  await captureEnglishStep(page, "crossings");
});
