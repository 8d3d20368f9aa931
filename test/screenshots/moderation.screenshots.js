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
import { captureBothSizes, captureScreen, enlargeText, setReadFault } from "../support/screenshots.js";
import { deleteDocuments } from "../support/seededData.js";

async function openQueue(page) {
  await page.goto("/moderation");
  await pressButton(page, /^Alex/);
  await expect(page.getByRole("button", { name: /^Annonce.*Audi/ })).toBeVisible();
}

async function captureCase(page, rowName, screenshotName) {
  await pressButton(page, rowName);
  await expect(page.getByRole("button", { name: /^(Classer|Rétablir|Lever la suspension)$/ })).toBeVisible();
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
  await pressButton(page, "Envoyer le signalement");
  await captureScreen(page, "report.invalid");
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
  await setOffline(page);
  await captureScreen(page, "case.offline");
  await setOffline(page, false);
  await pressButton(page, "Retour");
  await page.getByRole("radio", { name: "Masqués et suspendus" }).click();
  await expect(page.getByText("Promo Jantes")).toBeVisible();
  await captureScreen(page, "moderation.hidden");
  await captureCase(page, /^Véhicule, /, "case.hidden");
  await pressButton(page, "Retour");
  await captureCase(page, /^Profil.*Promo/, "case.suspended");
  await pressButton(page, /@promo\.jantes/);
  await captureScreen(page, "profile.suspended");
  await pressButton(page, "Retour");
  await pressButton(page, "Retour");
  await setReadFault(page, "failing");
  await page.getByRole("tab", { name: "Certifications" }).click();
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "moderation.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "moderation.loading");
  await setOffline(page);
  await pressButton(page, "Journal des décisions");
  await captureScreen(page, "decision-log.offline");
});

test("an empty queue, then the removal of a certification", async ({ page }) => {
  await Promise.all(["moderation_cases", "certification_requests", "moderation_decisions"].map(deleteDocuments));
  await page.goto("/moderation");
  await pressButton(page, /^Alex/);
  await expect(page.getByText("La voie est libre")).toBeVisible();
  await captureScreen(page, "moderation.empty");
  await page.getByRole("tab", { name: "Certifications" }).click();
  await expect(page.getByText("Aucune demande en attente")).toBeVisible();
  await captureScreen(page, "moderation.requests-empty");
  await pressButton(page, "Journal des décisions");
  await expect(page.getByText("Aucune décision")).toBeVisible();
  await captureScreen(page, "decision-log.empty");
  await page.goto("/users/seed-v10-max");
  await pressButton(page, "Plus d’options");
  await captureScreen(page, "profile.moderator-menu");
  await pressMenuItem(page, "Retirer la certification");
  await captureScreen(page, "decision-reason.default");
});

test("the queue in English with large text", async ({ openPhone }) => {
  const page = await openPhone({ locale: "en-GB", viewport: { width: 360, height: 740 } });
  await page.goto("/moderation");
  await pressButton(page, /^Alex/);
  await expect(page.getByRole("button", { name: /^Listing.*Audi/ })).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "moderation.large-english");
});

test("a certification request that does not load", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByRole("button", { name: "Mon profil" })).toBeVisible();
  await setReadFault(page, "failing");
  await pressButton(page, "Mon profil");
  await pressButton(page, "Demander la certification");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "certification.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "certification.loading");
});

for (const [name, handle, path, expectedText] of [
  ["certification.pending", "azur.classic", "/certification", "Demande en cours d’examen"],
  ["certification.refused", "bastien44", "/certification", "Pas de badge pour l’instant"],
  ["certification.certified", "v10.max", "/certification", "Ton profil est certifié"],
  ["moderation.forbidden", "v10.max", "/moderation", "Réservé à la modération"],
  ["suspended.default", "promo.jantes", "/", "Publicité répétée"],
]) {
  test(name, async ({ page }) => {
    await signInAs(page, handle, path);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  });
}
