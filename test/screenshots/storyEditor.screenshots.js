import { expect, fillField, openAsCamille, pressButton, pressMenuItem, signInAs, test } from "../support/browser.js";
import { captureBothSizes, captureScreen, enlargeText, setPermission, SMALL_PHONE } from "../support/screenshots.js";

const LONG_CAPTION = "Départ à 9 h 30 de la place des Arts, retour par les cols. ".repeat(3);

async function pickMedia(page, file) {
  await pressButton(page, "Ajouter une story");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choisir dans la galerie");
  await (await fileChooser).setFiles(file);
}

test("story editor", async ({ page }) => {
  await openAsCamille(page);
  await pressButton(page, "Ajouter une story");
  await captureBothSizes(page, "story-editor.empty");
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
  await pressButton(page, /^Visible par/);
  await captureScreen(page, "story-editor.audience");
  await page.getByRole("radio", { name: "Mes amis" }).click();
  await fillField(page, "Légende", LONG_CAPTION.repeat(2));
  await captureScreen(page, "story-editor.invalid");
  await fillField(page, "Légende", "Qui vient dimanche ?");
  await captureScreen(page, "story-editor.default");
  const uploadRoute = new Promise((resolve) => page.route("**/uploads/*", resolve));
  await pressButton(page, "Publier");
  await captureScreen(page, "story-editor.submitting");
  await (await uploadRoute).abort();
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "story-editor.failed");
});

test("story editor with the camera and the photos denied", async ({ page }) => {
  await setPermission(page, "camera", "denied");
  await setPermission(page, "photos", "denied");
  await openAsCamille(page);
  await pressButton(page, "Ajouter une story");
  await pressButton(page, /^Filmer/);
  await expect(page.getByText("Appareil photo désactivé")).toBeVisible();
  await captureScreen(page, "story-editor.camera-denied");
  await pressMenuItem(page, "Plus tard");
  await pressButton(page, "Choisir dans la galerie");
  await expect(page.getByText("Accès aux photos désactivé")).toBeVisible();
  await captureScreen(page, "story-editor.photos-denied");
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
  await fillField(smallPhone, "Légende", LONG_CAPTION);
  await captureScreen(smallPhone, "story-editor.small");
  await enlargeText(smallPhone);
  await captureScreen(smallPhone, "story-editor.large-text");
  await pressButton(smallPhone, "Publier");
  await pressButton(smallPhone, /^Ta story/);
  await pressButton(smallPhone, "Mettre en pause");
  await expect(smallPhone.getByText("Ta story est publiée")).toBeHidden();
  await captureScreen(smallPhone, "story-viewer.small");
  await pressButton(smallPhone, /Stats$/);
  await expect(smallPhone.getByText("Aucune vue")).toBeVisible();
  await captureScreen(smallPhone, "story-stats.small");
  await pressButton(smallPhone, "Supprimer la story");
  await pressMenuItem(smallPhone, "Supprimer");
  await expect(smallPhone.getByText("Pas de story en ce moment")).toBeVisible();
  await captureScreen(smallPhone, "story-stats.empty");
});
