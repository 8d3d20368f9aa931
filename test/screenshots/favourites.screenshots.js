import { expect, openAsCamille, pressButton, setOffline, test } from "../support/browser.js";
import { LONG_TITLE, setLongGathering } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  selectTab,
  setReadFault,
} from "../support/screenshots.js";
import { updateDocument } from "../support/seededData.js";

test("favourites", async ({ page }) => {
  await openAsCamille(page, "/favourites");
  await expect(page.getByText("Annulé", { exact: true })).toBeVisible();
  await captureBothSizes(page, "favourites.default");
  await setReadFault(page, "failing");
  await selectTab(page, "Aimés");
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "favourites.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "favourites.loading");
  await selectTab(page, "Enregistrés");
  await setOffline(page);
  await captureScreen(page, "favourites.offline");
});

test("empty favourites", async ({ page }) => {
  await updateDocument("users/seed-camille-flat/indexes/reactions", { saved_gathering_ids: [] });
  await openAsCamille(page, "/favourites");
  await expect(page.getByText("Aucun rasso enregistré")).toBeVisible();
  await captureScreen(page, "favourites.empty");
});

test("favourites in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await setLongGathering("seed-gathering-ongoing");
  await openAsCamille(page, "/favourites");
  await selectTab(page, "Liked");
  await expect(page.getByText(LONG_TITLE)).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "favourites.english-large-text");
});
