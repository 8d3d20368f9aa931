import { getTestUserId } from "../../dev/testLogins.js";
import { expect, fillField, openAsCamille, pressButton, pressMenuItem, setOffline, test } from "../support/browser.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  setReadFault,
} from "../support/screenshots.js";
import { updateDocument } from "../support/seededData.js";

const CAMILLE_STORY_PATH = "stories/seed-story-1";
const KARIM_STORY_PATH = "stories/seed-story-6";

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
  await pressButton(page, /^Story de manon.gs/);
  await captureScreen(page, "story-viewer.loading");
});

test("story stats and grid", async ({ page }) => {
  await openAsCamille(page);
  await pressButton(page, /^Ta story/);
  await pressButton(page, "Mettre en pause");
  await captureScreen(page, "story-viewer.own");
  await setReadFault(page, "failing");
  await pressButton(page, /Stats$/);
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "story-stats.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await expect(page.getByText("Léa Desmo")).toBeVisible();
  await captureScreen(page, "story-stats.default");
  await page
    .getByRole("tab", { name: /^Story du/ })
    .last()
    .click();
  await captureScreen(page, "story-stats.expired");
  await setOffline(page);
  await captureScreen(page, "story-stats.offline");
  await setOffline(page, false);
  await pressButton(page, "Fermer");
  await pressButton(page, /camille.flat/);
  await page.getByRole("tab", { name: "Stories" }).click();
  await expect(page.getByText("Expirée")).toBeVisible();
  await captureScreen(page, "story-grid.own");
});

test("stories in English, with large text", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openAsCamille(page);
  await pressButton(page, /^Your story/);
  await pressButton(page, "Pause");
  await pressButton(page, /Stats$/);
  await expect(page.getByText("Seen by")).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "story-stats.large-text");
  await pressButton(page, "Close");
  await captureScreen(page, "story-viewer.large-text");
});

test("stories that cannot be played", async ({ page }) => {
  await updateDocument(KARIM_STORY_PATH, { is_hidden: true });
  await openAsCamille(page);
  await pressButton(page, /^Story de karim_sti/);
  await expect(page.getByText("Cette story n’est plus disponible")).toBeVisible();
  await captureScreen(page, "story-viewer.removed");
  await pressButton(page, "Fermer");
  await setOffline(page);
  await pressButton(page, /^Ta story/);
  await captureScreen(page, "story-viewer.offline");
});

test("stories with five-digit counts and long names", async ({ page }) => {
  await updateDocument(CAMILLE_STORY_PATH, { view_count: 48_250, like_count: 12_480 });
  await updateDocument(`users/${getTestUserId("v10.max")}`, {
    display_name: "Maximilien de La Rochefoucauld",
    avatar_url: null,
  });
  await openAsCamille(page);
  await pressButton(page, /^Ta story/);
  await pressButton(page, "Mettre en pause");
  await captureBothSizes(page, "story-viewer.long");
  await pressButton(page, "Plus d’options");
  await captureScreen(page, "story-viewer.menu");
  await pressMenuItem(page, "Annuler");
  await setReadFault(page, "pending");
  await pressButton(page, /Stats$/);
  await captureScreen(page, "story-stats.loading");
  await page.goto(`/${CAMILLE_STORY_PATH}/stats`);
  await expect(page.getByText(/^Maximilien/)).toBeVisible();
  await captureBothSizes(page, "story-stats.long");
});
