import { expect, fillField, openAsCamille, pressButton, pressMenuItem, signInAs, test } from "../support/browser.js";
import { captureScreen, enlargeText, setReadFault } from "../support/screenshots.js";

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

async function pickMedia(page, file) {
  await pressButton(page, "Ajouter une story");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choisir dans la galerie");
  await (await fileChooser).setFiles(file);
}

test("story viewer", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByRole("button", { name: /^Story de lea.desmo/ })).toBeVisible();
  await captureScreen(page, "story-strip.default");
  await pressButton(page, /^Story de lea.desmo/);
  await expect(page.getByText("Repérage terminé")).toBeVisible();
  await captureScreen(page, "story-viewer.default");
  await pressButton(page, "Story suivante");
  await captureScreen(page, "story-viewer.landscape");
  await pressButton(page, "Story suivante");
  await fillField(page, "Répondre à la story", "Elle est superbe");
  await captureScreen(page, "story-viewer.reply");
  await pressButton(page, "Fermer");
  await page.route("**/full.webp", (route) => route.abort());
  await pressButton(page, /^Story de v10.max/);
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "story-viewer.error");
  await pressButton(page, "Fermer");
  await setReadFault(page, "pending");
  await pressButton(page, /^Story de paul.thruxton/);
  await captureScreen(page, "story-viewer.loading");
});

test("story stats and grid", async ({ page }) => {
  await openAsCamille(page);
  await pressButton(page, /^Ta story/);
  await pressButton(page, "Mettre en pause");
  await captureScreen(page, "story-viewer.own");
  await pressButton(page, /Voir les stats/);
  await expect(page.getByText("Léa Desmo")).toBeVisible();
  await captureScreen(page, "story-stats.default");
  await page
    .getByRole("tab", { name: /^Story du/ })
    .last()
    .click();
  await captureScreen(page, "story-stats.expired");
  await pressButton(page, "Fermer");
  await pressButton(page, /camille.flat/);
  await page.getByRole("tab", { name: "Stories" }).click();
  await expect(page.getByText("Expirée")).toBeVisible();
  await captureScreen(page, "story-grid.own");
});

test("stories in English, with large text", async ({ openPhone }) => {
  const page = await openPhone({ locale: "en-GB" });
  await openAsCamille(page);
  await pressButton(page, /^Your story/);
  await pressButton(page, "Pause");
  await pressButton(page, /stats/);
  await expect(page.getByText("Seen by")).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "story-stats.large-text");
  await pressButton(page, "Close");
  await captureScreen(page, "story-viewer.large-text");
});

test("story editor", async ({ page }) => {
  await openAsCamille(page);
  await pressButton(page, "Ajouter une story");
  await captureScreen(page, "story-editor.empty");
  await pressButton(page, "Fermer");
  await pickMedia(page, "dev/seed/media/story-3.jpg");
  await pressButton(page, "Texte sur l’image");
  await fillField(page, "Texte", "Capote baissée");
  await captureScreen(page, "story-editor.text");
  await pressButton(page, "Valider");
  await pressButton(page, "Lier un rasso ou un véhicule");
  const gathering = page.getByRole("dialog").getByText("Balade du Beaujolais");
  await expect(gathering).toBeVisible();
  await captureScreen(page, "story-editor.link");
  await gathering.click();
  await fillField(page, "Légende", "Qui vient dimanche ?");
  await captureScreen(page, "story-editor.default");
  await page.route("**/uploads/*", (route) => route.abort());
  await pressButton(page, "Publier");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "story-editor.failed");
});

test("a tall screenshot with long texts, on a small phone", async ({ page, openPhone }) => {
  await openAsCamille(page, "/gatherings/seed-gathering-1");
  await expect(page.getByText("Place des Arts")).toBeVisible();
  const screenshot = { name: "screenshot.png", mimeType: "image/png", buffer: await page.screenshot() };
  const smallPhone = await openPhone(SMALL_PHONE);
  await signInAs(smallPhone, "nina.roadster");
  await pickMedia(smallPhone, screenshot);
  await pressButton(smallPhone, "Texte sur l’image");
  await fillField(smallPhone, "Texte", "Rendez-vous dimanche matin, avec le plein fait et les pneus chauds");
  await pressButton(smallPhone, "Valider");
  await fillField(smallPhone, "Légende", "Départ à 9 h 30 de la place des Arts, retour par les cols. ".repeat(3));
  await captureScreen(smallPhone, "story-editor.small");
  await pressButton(smallPhone, "Publier");
  await pressButton(smallPhone, /^Ta story/);
  await pressButton(smallPhone, "Mettre en pause");
  await expect(smallPhone.getByText("Ta story est publiée")).toBeHidden();
  await captureScreen(smallPhone, "story-viewer.small");
  await pressButton(smallPhone, /Voir les stats/);
  await expect(smallPhone.getByText("Aucune vue")).toBeVisible();
  await captureScreen(smallPhone, "story-stats.small");
  await pressButton(smallPhone, "Supprimer la story");
  await pressMenuItem(smallPhone, "Supprimer");
  await expect(smallPhone.getByText("Pas de story en ce moment")).toBeVisible();
  await captureScreen(smallPhone, "story-stats.empty");
});
