import {
  expect,
  fillField,
  openAsCamille,
  pickFromLibrary,
  pressButton,
  pressMenuItem,
  setOffline,
  signInAs,
  test,
} from "../support/browser.js";
import { captureBothSizes, captureScreen, setReadFault } from "../support/screenshots.js";

async function openQueue(page) {
  await page.goto("/moderation");
  await pressButton(page, /^Alex/);
  await expect(page.getByRole("button", { name: /^Annonce.*Audi/ })).toBeVisible();
}

async function captureCase(page, rowName, screenshotName) {
  await pressButton(page, rowName);
  await expect(page.getByText(/copie conservée/)).toBeVisible();
  await captureScreen(page, screenshotName);
}

test("the moderator queue", async ({ page }) => {
  await openQueue(page);
  await captureBothSizes(page, "moderation.reports");
  await captureCase(page, /^Annonce.*Audi/, "case.listing");
  await page.getByText("Une R8 à ce prix").scrollIntoViewIfNeeded();
  await captureBothSizes(page, "case.reports");
  await pressButton(page, "Suspendre");
  await pressButton(page, "Suspendre le compte");
  await captureBothSizes(page, "decision-reason.invalid");
  await pressButton(page, "Fermer");
  await pressButton(page, "Retour");
  await page.getByRole("tab", { name: "Certifications" }).click();
  await expect(page.getByText("Voir le justificatif")).toBeVisible();
  await captureBothSizes(page, "moderation.requests");
  await pressButton(page, "Journal des décisions");
  await expect(page.getByText("Compte suspendu")).toBeVisible();
  await captureBothSizes(page, "decision-log.default");
  await pressButton(page, "Retour");
  await pressButton(page, "Retour");
  await pressButton(page, "Mon profil");
  await captureScreen(page, "profile.moderator");
  await pressButton(page, "Demander la certification");
  await captureBothSizes(page, "certification.default");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, "dev/seed/media/car-ds.jpg");
  await captureScreen(page, "certification.proof");
});

test("a report", async ({ page }) => {
  await openAsCamille(page, "/vehicles/seed-vehicle-scam");
  await pressButton(page, "Plus d’options");
  await captureScreen(page, "report.menu");
  await pressMenuItem(page, "Signaler l’annonce");
  await page.getByRole("radio", { name: "Arnaque ou fraude" }).click();
  await captureBothSizes(page, "report.default");
  await fillField(page, "Précisions", "Le prix est dix fois trop bas.");
  await pressButton(page, "Envoyer le signalement");
  await expect(page.getByText("Merci pour ton signalement")).toBeVisible();
  await captureBothSizes(page, "report.sent");
  await pressButton(page, "Terminer");
  await expect(page.getByRole("button", { name: "Plus d’options" })).toBeVisible();
});

test("the other states of the queue", async ({ page }) => {
  await openQueue(page);
  await captureCase(page, /^Story.*190/, "case.story");
  await pressButton(page, "Retour");
  await captureCase(page, /^Message, /, "case.message");
  await pressButton(page, "Classer");
  await captureScreen(page, "case.confirmation");
  await pressMenuItem(page, "Annuler");
  await pressButton(page, "Retour");
  await page.getByRole("radio", { name: "Masqués et suspendus" }).click();
  await expect(page.getByText("Promo Jantes")).toBeVisible();
  await captureScreen(page, "moderation.hidden");
  await captureCase(page, /^Profil.*Promo/, "case.suspended");
  await pressButton(page, "Retour");
  await setReadFault(page, "pending");
  await page.getByRole("tab", { name: "Certifications" }).click();
  await captureScreen(page, "moderation.loading");
  await setOffline(page);
  await pressButton(page, "Journal des décisions");
  await captureScreen(page, "decision-log.offline");
});

for (const [name, handle, path, expectedText] of [
  ["certification.pending", "azur.classic", "/certification", "Demande en cours d’examen"],
  ["certification.refused", "bastien44", "/certification", "Demande refusée"],
  ["certification.certified", "v10.max", "/certification", "Ton profil est certifié"],
  ["suspended.default", "promo.jantes", "/", "Publicité répétée"],
]) {
  test(name, async ({ page }) => {
    await signInAs(page, handle, path);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  });
}
