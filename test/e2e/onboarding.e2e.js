import {
  expect,
  fillField,
  pressButton,
  skipOnboarding,
  submitSignUp,
  test,
  waitForOnboardingStep,
} from "../support/browser.js";

test("a new user goes from sign-up through the four onboarding steps", async ({ page }) => {
  page.on("dialog", (permissionPrompt) => permissionPrompt.accept());
  await submitSignUp(page, "Noémie");

  await pressButton(page, /^Département, /);
  await fillField(page, "Nom ou numéro", "974");
  await page.getByRole("radio", { name: "La Réunion" }).click();
  await pressButton(page, "Continuer");

  await pressButton(page, "Ajouter Maëva");
  await expect(page.getByText("Envoyée", { exact: true })).toBeVisible();
  await pressButton(page, "Continuer");

  await pressButton(page, "Ajouter un véhicule");
  await fillField(page, "Marque", "Peugeot");
  await fillField(page, "Modèle", "106 Rallye");
  await fillField(page, "Année", "1996");
  await pressButton(page, "Ajouter au garage");
  await pressButton(page, "Continuer");

  await waitForOnboardingStep(page, 4);
  await pressButton(page, "Activer les croisements");

  await expect(page.getByRole("button", { name: /^Zone\s: 974 La Réunion/ })).toBeVisible();
  await page.getByRole("tab", { name: "Garage" }).click();
  await expect(page.getByText("Peugeot 106 Rallye")).toBeVisible();
  await page.getByRole("tab", { name: "Croisements" }).click();
  await expect(page.getByText("Croisements activés")).toBeVisible();
});

test("a new user who skips every step reaches Home with crossings off", async ({ page }) => {
  await submitSignUp(page, "Sacha");

  await skipOnboarding(page);

  await expect(page.getByRole("button", { name: /^Zone\s: Toute la France/ })).toBeVisible();
  await page.getByRole("tab", { name: "Croisements" }).click();
  await expect(page.getByText("Croisements désactivés")).toBeVisible();
});
