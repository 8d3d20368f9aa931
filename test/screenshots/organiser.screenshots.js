import { expect, openAsCamille, pressButton, pressMenuItem, setOffline, test } from "../support/browser.js";
import { setLongGathering } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  scrollToText,
  selectTab,
  setReadFault,
} from "../support/screenshots.js";
import { deleteDocuments } from "../support/seededData.js";

async function selectAction(page, name) {
  await page.getByRole("button", { name: "Plus d’options" }).first().click();
  await pressMenuItem(page, name);
}

test("organiser tools", async ({ page }) => {
  await openAsCamille(page, "/my-gatherings");
  await expect(page.getByText("Participants").first()).toBeVisible();
  await captureBothSizes(page, "my-gatherings.default");
  await selectAction(page, "Voir les participants");
  await expect(page.getByText("@lea.desmo")).toBeVisible();
  await captureBothSizes(page, "attendees.default");
  await pressButton(page, "Retour");
  await selectAction(page, "Publier une info");
  await captureBothSizes(page, "announcement-form.default");
  await pressButton(page, "Publier");
  await captureScreen(page, "announcement-form.invalid");
  await pressButton(page, "Fermer");
  await selectAction(page, "Dupliquer le rasso");
  await selectTab(page, "Mensuel");
  await scrollToText(page, "6 dates");
  await captureBothSizes(page, "gathering-form.series");
});

test("organiser tools without data", async ({ page }) => {
  await setLongGathering("seed-gathering-4");
  await deleteDocuments("gatherings/seed-gathering-4/attendees");
  await openAsCamille(page, "/my-gatherings");
  await selectAction(page, "Voir les participants");
  await expect(page.getByText("Aucun participant")).toBeVisible();
  await captureScreen(page, "attendees.empty");
  await pressButton(page, "Retour");
  await captureBothSizes(page, "my-gatherings.long");
  await setReadFault(page, "failing");
  await selectTab(page, "Passés");
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "my-gatherings.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await expect(page.getByText("Aucun rasso passé")).toBeVisible();
  await captureScreen(page, "my-gatherings.empty");
  await selectTab(page, "À venir");
  await setOffline(page);
  await captureScreen(page, "my-gatherings.offline");
});

test("attendees without a connection", async ({ page }) => {
  await openAsCamille(page, "/my-gatherings");
  await expect(page.getByText("Participants").first()).toBeVisible();
  await setOffline(page);
  await selectAction(page, "Voir les participants");
  await captureScreen(page, "attendees.offline-uncached");
  await setReadFault(page, "failing");
  await setOffline(page, false);
  await expect(page.getByRole("heading", { name: "Chargement impossible" })).toBeVisible();
  await captureScreen(page, "attendees.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await expect(page.getByText("@lea.desmo")).toBeVisible();
  await setOffline(page);
  await captureScreen(page, "attendees.offline");
});

test("organiser tools in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openAsCamille(page, "/my-gatherings");
  await expect(page.getByText("Attendees").first()).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "my-gatherings.english-large-text");
  await setReadFault(page, "pending");
  await page.getByRole("button", { name: "More options" }).first().click();
  await pressMenuItem(page, "See attendees");
  await captureScreen(page, "attendees.loading");
  await pressButton(page, "Back");
  await selectTab(page, "Past");
  await captureScreen(page, "my-gatherings.loading");
});
