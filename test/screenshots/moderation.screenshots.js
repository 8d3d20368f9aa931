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
import { captureScreen, setReadFault } from "../support/screenshots.js";

const VIEWPORTS_BY_SUFFIX = { "": { width: 390, height: 844 }, "-small": { width: 320, height: 568 } };

async function openQueue(page) {
  await page.goto("/moderation");
  await pressButton(page, /^Alex/);
  await expect(page.getByRole("button", { name: /^Annonce, Audi/ })).toBeVisible();
}

async function captureCase(page, rowName, screenshotName) {
  await pressButton(page, rowName);
  await expect(page.getByText(/copie conservée/)).toBeVisible();
  await captureScreen(page, screenshotName);
}

for (const [suffix, viewport] of Object.entries(VIEWPORTS_BY_SUFFIX)) {
  test(`the moderator queue, ${viewport.width} points wide`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    await openQueue(page);
    await captureScreen(page, `moderation.reports${suffix}`);
    await captureCase(page, /^Annonce, Audi/, `case.listing${suffix}`);
    await page.getByText("Une R8 à ce prix").scrollIntoViewIfNeeded();
    await captureScreen(page, `case.reports${suffix}`);
    await pressButton(page, "Suspendre");
    await pressButton(page, "Suspendre le compte");
    await captureScreen(page, `decision-reason.invalid${suffix}`);
    await pressButton(page, "Fermer");
    await pressButton(page, "Retour");
    await page.getByRole("tab", { name: "Certifications" }).click();
    await expect(page.getByText("Voir le justificatif")).toBeVisible();
    await captureScreen(page, `moderation.requests${suffix}`);
    await pressButton(page, "Journal des décisions");
    await expect(page.getByText("Compte suspendu")).toBeVisible();
    await captureScreen(page, `decision-log.default${suffix}`);
    await pressButton(page, "Retour");
    await pressButton(page, "Retour");
    await pressButton(page, "Mon profil");
    await captureScreen(page, `profile.moderator${suffix}`);
    await pressButton(page, "Demander la certification");
    await captureScreen(page, `certification.default${suffix}`);
    await pressButton(page, "Ajouter une photo");
    await pickFromLibrary(page, "dev/seed/media/car-ds.jpg");
    await captureScreen(page, `certification.proof${suffix}`);
  });

  test(`a report, ${viewport.width} points wide`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    await openAsCamille(page, "/vehicles/seed-vehicle-scam");
    await pressButton(page, "Plus d’options");
    await captureScreen(page, `report.menu${suffix}`);
    await pressMenuItem(page, "Signaler l’annonce");
    await page.getByRole("radio", { name: "Arnaque ou fraude" }).click();
    await captureScreen(page, `report.default${suffix}`);
    await fillField(page, "Précisions", "Le prix est dix fois trop bas.");
    await pressButton(page, "Envoyer le signalement");
    await expect(page.getByText("Merci pour ton signalement")).toBeVisible();
    await captureScreen(page, `report.sent${suffix}`);
    await pressButton(page, "Terminer");
    await expect(page.getByRole("button", { name: "Plus d’options" })).toBeVisible();
  });
}

test("the other states of the queue", async ({ page }) => {
  await openQueue(page);
  await captureCase(page, /^Story, 190/, "case.story");
  await pressButton(page, "Retour");
  await captureCase(page, /^Message, /, "case.message");
  await pressButton(page, "Classer");
  await captureScreen(page, "case.confirmation");
  await pressMenuItem(page, "Annuler");
  await pressButton(page, "Retour");
  await page.getByRole("radio", { name: "Masqués et suspendus" }).click();
  await expect(page.getByText("Promo Jantes")).toBeVisible();
  await captureScreen(page, "moderation.hidden");
  await captureCase(page, /^Profil, Promo/, "case.suspended");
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
